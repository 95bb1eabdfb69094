import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../components/useFormatter';
import { RADIUS, SPACE } from '../../core/theme/metrics';
import type { SitePhoto } from '../../domain/records/job';
import { useCurrentDate } from '../../stores/clockStore';
import { useIsUploadPending } from './photoHooks';
import { PhotoImage } from './PhotoImage';
import { PENDING_UPLOAD_LABEL } from './PhotoSyncLabel';

export function SitePhotoThumbnail({ sitePhoto }: { sitePhoto: SitePhoto }): ReactNode {
  const { id, jobId, photoId, caption, takenAt } = sitePhoto;
  const { formatDayAndTime } = useFormatter();
  const currentDate = useCurrentDate();
  const isUploadPending = useIsUploadPending(photoId);
  const label = caption || formatDayAndTime(takenAt, currentDate);

  return (
    <Touchable
      onPress={() => router.navigate({ pathname: '/site-photos', params: { jobId, id } })}
      style={styles.thumbnail}
    >
      <PhotoImage photoId={photoId} accessibilityLabel="Site photo" style={styles.image} />
      {isUploadPending && (
        <View style={styles.badge}>
          <Badge label={PENDING_UPLOAD_LABEL} tone="warning" />
        </View>
      )}
      <AppText variant="caption" numberOfLines={2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 132, gap: SPACE.xs },
  image: { height: 104, borderRadius: RADIUS.control },
  badge: { position: 'absolute', top: SPACE.xs, left: SPACE.xs, marginRight: SPACE.xs },
});
