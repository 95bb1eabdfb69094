import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import type { GearCategory } from '../../domain/records/gear';
import type { Glyph, GlyphProps } from './Icon';

function createGlyph(shapes: ReactNode): Glyph {
  return function GearGlyph({ size, color, strokeWidth }: GlyphProps): ReactNode {
    return (
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {shapes}
      </Svg>
    );
  };
}

export const GEAR_GLYPHS: Record<GearCategory, Glyph> = {
  rope: createGlyph(
    <Path d="M13.5 11a2 2 0 1 0-2 2 4.2 4.2 0 0 0 4.6-4.2A5.3 5.3 0 0 0 10.6 4 7 7 0 0 0 4 11.2 8.5 8.5 0 0 0 12.5 19.5H21" />,
  ),
  harness: createGlyph(
    <>
      <Rect x={3.5} y={4} width={17} height={4} rx={2} />
      <Path d="m10 8-2.5 6M14 8l2.5 6" />
      <Ellipse cx={7} cy={17} rx={3.7} ry={3} />
      <Ellipse cx={17} cy={17} rx={3.7} ry={3} />
    </>,
  ),
  carabiner: createGlyph(
    <>
      <Path d="M17.6 9.9c.9-2.7.2-5.3-2.6-6.5C10.5 1.5 6 2.6 6 7v11a3.6 3.6 0 0 0 6.9 1.5l1.2-2.4" />
      <Rect x={13.9} y={9.5} width={3.9} height={8} rx={1.3} transform="rotate(26 15.85 13.5)" />
    </>,
  ),
  pulley: createGlyph(
    <>
      <Path d="M8.3 5.4a3.8 3.8 0 0 1 7.4 0l2.5 8.1a6.5 6.5 0 1 1-12.4 0z" />
      <Circle cx={12} cy={6.5} r={1.4} />
      <Circle cx={12} cy={15.4} r={3} />
    </>,
  ),
  friction_device: createGlyph(
    <>
      <Circle cx={12} cy={8.2} r={5.7} />
      <Circle cx={12} cy={18.7} r={2.8} />
      <Path d="M9 13.1c1 1 1.2 2.3.8 3.8M15 13.1c-1 1-1.2 2.3-.8 3.8" />
    </>,
  ),
  helmet: createGlyph(
    <Path d="M4 13.5V12a8 8 0 0 1 16 0l1.5 1.5zM7.5 13.5l4.5 7 4.5-7M10 7.5v2.5M14 7.5v2.5" />,
  ),
  chainsaw: createGlyph(
    <>
      <Path d="M4.5 11h7v7h-7zM4.5 12.5h-1a2 2 0 0 0-2 2V18h3M6.5 11V9a2.5 2.5 0 0 1 2.5-2.5h1.5" />
      <Path d="M11.5 12.5h9a2 2 0 0 1 0 4h-9M14.5 12.5V11M17.5 12.5V11M20.5 12.5V11M14.5 16.5V18M17.5 16.5V18M20.5 16.5V18" />
    </>,
  ),
  other: Wrench,
};
