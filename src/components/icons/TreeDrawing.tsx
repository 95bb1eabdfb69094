import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '../../core/theme/appTheme';

/** A tree with a throw bag in flight, as on the app icon. */
export function TreeDrawing({ width = 210 }: { width?: number }): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * 190) / 240}
        viewBox="0 0 240 190"
        fill="none"
        stroke={palette.primary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d="M84 112c-22 2-34-22-20-37-8-19 10-38 29-33 6-22 38-28 53-10 20-8 41 8 37 29 17 9 14 37-6 41-5 12-22 15-32 8z"
          fill={palette.tones.ok.fill}
        />
        <Path d="M108 178c6-20 7-46 5-68L96 86m17 24 5-52m14 120c-7-22-8-48-6-70l30-28m-38 0 16-16" />
        <Path d="M40 178h160M58 178l-3-7m8 7 2-9m118 9 3-7" />
        <Path d="M146 172c62-10 86-76 56-128" stroke={palette.accent} strokeDasharray="1 5" />
        <Path
          d="M198 38c-1-9-3-17-10-17a7 7 0 0 0-4 12c4 3 9 4 14 5z"
          fill={palette.accent}
          stroke={palette.accent}
        />
      </Svg>
    </View>
  );
}
