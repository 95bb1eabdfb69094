import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { describeErrorCode } from '../../core/errorMessages';
import { joinDetails } from '../../core/text';
import { SPACE } from '../../core/theme/metrics';
import { MAX_SITE_PHOTO_COUNT } from '../../domain/limits';
import { useServices } from '../../services/servicesContext';
import { useSitePhotos } from './photoHooks';
import { SitePhotoThumbnail } from './SitePhotoThumbnail';
import { usePhotoPicker } from './usePhotoPicker';

export function SitePhotosSection({ jobId }: { jobId: string }): ReactNode {
  const { clock, generateId } = useServices();
  const enqueueMutations = useEnqueueMutations();
  const sitePhotos = useSitePhotos(jobId);
  const photoCount = sitePhotos.length;
  const { openPicker, isPicking, pickerElement } = usePhotoPicker((photoId) => {
    const takenAt = clock.getCurrentTime().toISOString();
    const payload = { id: generateId(), jobId, photoId, takenAt };
    return enqueueMutations([{ type: 'saveSitePhoto', payload }]);
  });

  return (
    <Section title={joinDetails('Site photos', photoCount > 0 && String(photoCount))}>
      {photoCount > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.thumbnails}
        >
          {sitePhotos.map((sitePhoto) => (
            <SitePhotoThumbnail key={sitePhoto.id} sitePhoto={sitePhoto} />
          ))}
        </ScrollView>
      )}
      {photoCount < MAX_SITE_PHOTO_COUNT ? (
        <Button
          label="Add photo"
          glyph={Camera}
          variant="card"
          size="standard"
          isBusy={isPicking}
          onPress={openPicker}
        />
      ) : (
        <AppText variant="secondary">{describeErrorCode('photo_limit_reached')}</AppText>
      )}
      {pickerElement}
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  thumbnails: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
