import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type Glyph } from './icons/Icon';

interface IconTextProps {
  glyph: Glyph;
  text: string;
  color?: string;
}

/** A small icon followed by secondary text. */
export function IconText({ glyph, text, color }: IconTextProps): ReactNode {
  return (
    <View style={styles.line}>
      <Icon glyph={glyph} size={16} color={color} />
      <AppText variant="secondary" color={color} numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  text: { flexShrink: 1, minWidth: 0 },
});
