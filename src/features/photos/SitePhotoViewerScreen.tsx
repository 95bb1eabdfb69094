import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DeleteMenu } from '../../components/DeleteMenu';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { useFormatter } from '../../components/useFormatter';
import { joinDetails } from '../../core/text';
import { SPACE } from '../../core/theme/metrics';
import type { SitePhoto } from '../../domain/records/job';
import { canEditSitePhoto } from '../../domain/rules/permissions';
import { useCurrentDate } from '../../stores/clockStore';
import { useCurrentMember, useRecord } from '../../sync/workspaceHooks';
import { CaptionSheet } from './CaptionSheet';
import { useSitePhotos } from './photoHooks';
import { PhotoPager } from './PhotoPager';
import { PhotoSyncLabel } from './PhotoSyncLabel';

function SitePhotoDetails({ sitePhoto }: { sitePhoto: SitePhoto }): ReactNode {
  const { id, photoId, caption, takenAt, addedBy } = sitePhoto;
  const { formatDayAndTime } = useFormatter();
  const currentDate = useCurrentDate();
  const author = useRecord('member', addedBy);

  return (
    <View style={styles.details}>
      {caption !== '' && <AppText variant="rowTitle">{caption}</AppText>}
      <AppText variant="secondary" numberOfLines={2}>
        {joinDetails(formatDayAndTime(takenAt, currentDate), author?.displayName)}
      </AppText>
      <PhotoSyncLabel recordId={id} photoId={photoId} />
    </View>
  );
}

function SitePhotoViewer({
  onEditCaption,
}: {
  onEditCaption: (photo: SitePhoto) => void;
}): ReactNode {
  const params = useLocalSearchParams<{ jobId: string; id: string }>();
  const member = useCurrentMember();
  const sitePhotos = useSitePhotos(params.jobId);
  const [visibleId, setVisibleId] = useState(params.id);

  const pageIndex = sitePhotos.findIndex(({ id }) => id === visibleId);
  const sitePhoto = sitePhotos[pageIndex];
  if (sitePhoto === undefined) return <DeletedRecordScreen title="Photo" />;

  const canEdit = canEditSitePhoto(member, sitePhoto);
  const headerActions = canEdit && (
    <DeleteMenu
      title="Site photo"
      noun="photo"
      message="The photo and its caption will be deleted for the whole team."
      mutation={{ type: 'deleteSitePhoto', payload: { id: sitePhoto.id } }}
    />
  );
  const footer = canEdit && (
    <Button
      label={sitePhoto.caption === '' ? 'Add caption' : 'Edit caption'}
      glyph={Pencil}
      onPress={() => onEditCaption(sitePhoto)}
    />
  );

  return (
    <Screen
      title={`Photo ${pageIndex + 1} of ${sitePhotos.length}`}
      variant="modal"
      isScrollable={false}
      headerActions={headerActions}
      footer={footer}
    >
      <PhotoPager
        // Remounts on the visible photo when a teammate adds or deletes another.
        key={sitePhotos.map(({ id }) => id).join()}
        sitePhotos={sitePhotos}
        pageIndex={pageIndex}
        onPageChange={setVisibleId}
      />
      <SitePhotoDetails sitePhoto={sitePhoto} />
    </Screen>
  );
}

export function SitePhotoViewerScreen(): ReactNode {
  // Held here, so that the sheet keeps its input when another phone deletes the photo.
  const [editedPhoto, setEditedPhoto] = useState<SitePhoto | null>(null);
  return (
    <>
      <SitePhotoViewer onEditCaption={setEditedPhoto} />
      {editedPhoto && <CaptionSheet sitePhoto={editedPhoto} onClose={() => setEditedPhoto(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  details: { justifyContent: 'center', minHeight: 80, padding: SPACE.lg, gap: SPACE.xs },
});
