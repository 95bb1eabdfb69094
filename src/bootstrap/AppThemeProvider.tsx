import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { useFonts } from 'expo-font';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DARK_THEME, LIGHT_THEME } from '../core/theme/appTheme';
import { FONT_FAMILY } from '../core/theme/textStyles';
import { useServices } from '../services/servicesContext';
import { usePreference } from '../stores/preferenceStore';

const FONT_ASSETS = {
  [FONT_FAMILY.regular]: Inter_400Regular,
  [FONT_FAMILY.medium]: Inter_500Medium,
  [FONT_FAMILY.semibold]: Inter_600SemiBold,
  [FONT_FAMILY.serif]: SourceSerif4_600SemiBold,
};

/** Renders `children` once the fonts have loaded, or have failed and left the system's. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { setSystemAppearance } = useServices();
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  const appearance = usePreference('appearance');
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;
  const { page, surface, text, border, primary } = theme.palette;

  useEffect(() => {
    setSystemAppearance(appearance, page);
  }, [setSystemAppearance, appearance, page]);

  if (!hasLoadedFonts && fontError === null) return null;

  const colors = { ...DefaultTheme.colors, background: page, card: surface, text, border, primary };
  return (
    <PaperProvider theme={theme}>
      <ThemeProvider value={{ ...DefaultTheme, dark: isDark, colors }}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}
