import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { usePhotoUri } from '../../components/usePhotoUri';
import { useShareSheet } from '../../components/useShareSheet';
import { RADIUS } from '../../core/theme/metrics';

export function UnsavedPhoto({ photoId }: { photoId: string }): ReactNode {
  const uri = usePhotoUri(photoId);
  const openShareSheet = useShareSheet();
  if (uri === null) return null;
  return (
    <>
      <Image
        accessible
        accessibilityLabel="The photo that goes with this change"
        source={uri}
        recyclingKey={photoId}
        style={styles.photo}
      />
      <Button
        label="Share photo"
        variant="card"
        size="standard"
        glyph={ImageIcon}
        onPress={() => openShareSheet((sharer) => sharer.shareFile(uri, 'image/jpeg'))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.control },
});
