import { Tabs } from 'expo-router/js-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { GEAR_GLYPHS } from '../components/icons/gearGlyphs';
import { Icon } from '../components/icons/Icon';
import { useAppTheme } from '../core/theme/appTheme';

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: 'index', title: 'Home', glyph: House },
  { name: 'jobs', title: 'Jobs', glyph: TreeDeciduous },
  { name: 'gear', title: 'Gear', glyph: GEAR_GLYPHS.carabiner },
  { name: 'safety', title: 'Safety', glyph: ShieldCheck },
  { name: 'toolkit', title: 'Toolkit', glyph: Calculator },
];

export function TabsLayout(): ReactNode {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();

  function getColor(isFocused: boolean): string {
    return isFocused ? palette.primary : palette.mutedText;
  }

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopWidth: 1, elevation: 0 },
      }}
    >
      {TABS.map(({ name, title, glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                glyph={glyph}
                size={24}
                color={getColor(focused)}
                strokeWidth={focused ? 2.2 : undefined}
              />
            ),
            tabBarLabel: ({ focused }) => (
              <AppText
                variant={focused ? 'badge' : 'caption'}
                color={getColor(focused)}
                maxFontSizeMultiplier={1.2}
              >
                {title}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
