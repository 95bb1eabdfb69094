import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '../../core/theme/appTheme';
import { ICON_STROKE_WIDTH } from '../../core/theme/metrics';

export interface GlyphProps {
  size: number;
  color: string;
  strokeWidth: number;
}

/** A Lucide icon, imported by its own path, or one of ours in the same line style. */
export type Glyph = ComponentType<GlyphProps>;

export function Icon({
  glyph: GlyphComponent,
  size = 22,
  color,
  strokeWidth = ICON_STROKE_WIDTH,
}: Partial<GlyphProps> & { glyph: Glyph }): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View aria-hidden>
      <GlyphComponent
        size={size}
        color={color ?? palette.secondaryText}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
