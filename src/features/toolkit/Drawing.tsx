import type { ReactNode } from 'react';
import Svg, { Text } from 'react-native-svg';

import { useAppTheme } from '../../core/theme/appTheme';
import { ICON_STROKE_WIDTH } from '../../core/theme/metrics';
import { FONT_FAMILY } from '../../core/theme/textStyles';

interface DrawingProps {
  viewBox: string;
  /** False draws a muted outline, for a shape that is partly assumed. */
  isMeasured: boolean;
  children: ReactNode;
}

export function Drawing({ viewBox, isMeasured, children }: DrawingProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={viewBox}
      fill="none"
      stroke={isMeasured ? palette.primary : palette.outline}
      strokeWidth={ICON_STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {children}
    </Svg>
  );
}

interface DrawingLabelProps {
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
  text: string | undefined;
}

export function DrawingLabel({ x, y, anchor, text = '?' }: DrawingLabelProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Text
      x={x}
      y={y + 5}
      textAnchor={anchor}
      fontFamily={FONT_FAMILY.medium}
      fontSize={15}
      fill={palette.secondaryText}
      stroke="none"
    >
      {text}
    </Text>
  );
}
