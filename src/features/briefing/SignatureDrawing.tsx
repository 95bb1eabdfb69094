import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '../../core/theme/appTheme';
import { SIGNATURE_VIEW_BOX } from '../../domain/records/assessment';

const { width, height } = SIGNATURE_VIEW_BOX;

export const SIGNATURE_ASPECT_RATIO = width / height;

interface SignatureDrawingProps {
  path: string;
  /** In view box units. */
  strokeWidth: number;
}

/** Fills its parent, which must have `SIGNATURE_ASPECT_RATIO`. */
export function SignatureDrawing({ path, strokeWidth }: SignatureDrawingProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Path
        d={path}
        fill="none"
        stroke={palette.text}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
