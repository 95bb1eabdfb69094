import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/icons/Icon';
import { useAppTheme } from '../../core/theme/appTheme';
import { usePhotoFile } from './photoHooks';

const MISSING_PHOTO_TITLE = 'Not on this phone yet';

interface PhotoImageProps {
  photoId: string;
  accessibilityLabel: string;
  /** Sets the size and the corners. */
  style?: StyleProp<ViewStyle>;
  /** Shows the photo uncropped, and explains a missing one in words. */
  isFullSize?: boolean;
}

export function PhotoImage({
  photoId,
  accessibilityLabel,
  style,
  isFullSize = false,
}: PhotoImageProps): ReactNode {
  const { palette } = useAppTheme();
  const { isStored, uri } = usePhotoFile(photoId);
  const missingState = isFullSize ? (
    <EmptyState
      drawing={<Icon glyph={CloudDownload} size={48} />}
      title={MISSING_PHOTO_TITLE}
      message="It will appear once this phone and the one that took it have had signal."
    />
  ) : (
    <Icon glyph={CloudDownload} />
  );

  return (
    <View
      accessible
      role="img"
      aria-label={isStored ? accessibilityLabel : `${accessibilityLabel}. ${MISSING_PHOTO_TITLE}`}
      style={[styles.frame, { backgroundColor: palette.recessed }, style]}
    >
      {isStored ? (
        <Image
          source={uri}
          recyclingKey={photoId}
          accessibilityLabel={accessibilityLabel}
          contentFit={isFullSize ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        missingState
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
