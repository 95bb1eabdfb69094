import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';
import { FONT_FAMILY } from './textStyles';

export type AppTheme = MD3Theme & { palette: Palette };

function createAppTheme(baseTheme: MD3Theme, palette: Palette): AppTheme {
  const { surface, tones } = palette;
  return {
    ...baseTheme,
    palette,
    roundness: 2,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILY.regular, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: tones.ok.fill,
      onPrimaryContainer: tones.ok.text,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: tones.ok.fill,
      onSecondaryContainer: tones.ok.text,
      background: palette.page,
      onBackground: palette.text,
      surface,
      onSurface: palette.text,
      surfaceVariant: palette.recessed,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.outline,
      outlineVariant: palette.border,
      error: tones.danger.text,
      errorContainer: tones.danger.fill,
      backdrop: palette.backdrop,
      shadow: 'transparent',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = createAppTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = createAppTheme(MD3DarkTheme, DARK_PALETTE);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
