import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../core/theme/appTheme';
import { RADIUS } from '../../core/theme/metrics';
import type { Tone } from '../../core/theme/palette';
import { Icon, type Glyph } from './Icon';

interface IconTileProps {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

export function IconTile({ glyph, tone = 'ok', size = 42 }: IconTileProps): ReactNode {
  const { text, fill } = useAppTheme().palette.tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: fill }]}>
      <Icon glyph={glyph} size={Math.round(size * 0.52)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.control, alignItems: 'center', justifyContent: 'center' },
});
