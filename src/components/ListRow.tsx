import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH_TARGET } from '../core/theme/metrics';
import type { Tone } from '../core/theme/palette';
import { AppText } from './AppText';
import { Icon } from './icons/Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleTone?: Tone;
  /** Text, or `AppText` elements for mixed colours. */
  subtitle?: ReactNode;
  subtitleTone?: Tone;
  /** Usually an `IconTile` or an `Avatar`. */
  leading?: ReactNode;
  /** Replaces the chevron of a row with `onPress`, in which case it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  subtitleTone,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="rowTitle" tone={titleTone} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" tone={subtitleTone} numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing === undefined && onPress ? <Icon glyph={ChevronRight} size={20} /> : trailing}
    </>
  );
  if (onPress === undefined) return <View style={rowStyles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={rowStyles.row}>
      {content}
    </Touchable>
  );
}

/** The frame that every kind of row in a `RowGroup` shares. */
export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TOUCH_TARGET.large,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
});

const styles = StyleSheet.create({ texts: { flex: 1 } });
