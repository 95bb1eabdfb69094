import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GEAR_GLYPHS } from '../../components/icons/gearGlyphs';
import { IconTile } from '../../components/icons/IconTile';
import { Sheet } from '../../components/overlays/Sheet';
import { GearStatusBadge } from '../../components/statusBadges';
import { Touchable } from '../../components/Touchable';
import { GEAR_CATEGORY_LABELS } from '../../core/labels';
import { joinDetails, preventHyphenBreaks } from '../../core/text';
import { RADIUS, SPACE } from '../../core/theme/metrics';
import { PhotoImage, PhotoSyncLabel } from '../photos';
import { isOutOfUse, type GearEntry } from './gearEntries';

const THUMBNAIL_SIZE = 76;

function GearPhoto({ photoId, name }: { photoId: string; name: string }): ReactNode {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const imageProps = { photoId, accessibilityLabel: `Photo of ${name}` };
  return (
    <>
      <Touchable
        aria-label="Enlarge photo"
        onPress={() => setIsEnlarged(true)}
        style={styles.thumbnail}
      >
        <PhotoImage {...imageProps} style={styles.thumbnail} />
      </Touchable>
      {isEnlarged && (
        <Sheet title={name} onDismiss={() => setIsEnlarged(false)}>
          <PhotoImage {...imageProps} style={styles.enlargedPhoto} isFullSize />
        </Sheet>
      )}
    </>
  );
}

export function GearIdentity({ entry }: { entry: GearEntry }): ReactNode {
  const { id, name, category, serial, photoId } = entry.gearItem;
  const serialText = serial && `Serial ${preventHyphenBreaks(serial)}`;
  return (
    <View style={styles.identity}>
      {photoId === null ? (
        <IconTile glyph={GEAR_GLYPHS[category]} tone="neutral" size={THUMBNAIL_SIZE} />
      ) : (
        <GearPhoto photoId={photoId} name={name} />
      )}
      <View style={styles.texts}>
        <AppText variant="title" role="heading">
          {name}
        </AppText>
        <AppText variant="secondary" selectable>
          {joinDetails(GEAR_CATEGORY_LABELS[category].singular, serialText)}
        </AppText>
        {isOutOfUse(entry) && (
          <View style={styles.badge}>
            <GearStatusBadge status={entry.status} />
          </View>
        )}
        <PhotoSyncLabel recordId={id} photoId={photoId} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', gap: SPACE.md },
  texts: { flex: 1, justifyContent: 'center' },
  badge: { alignSelf: 'flex-start', marginVertical: SPACE.xs },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.control },
  enlargedPhoto: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.card },
});
