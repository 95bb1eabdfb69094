import type { ReactNode } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { useAppTheme } from '../../core/theme/appTheme';
import { Drawing, DrawingLabel } from './Drawing';
import { calculateLogShape } from './drawingGeometry';
import type { LogDimensions } from './logEstimate';

/** An end's width as a fraction of its height, seen at an angle. */
const END_ASPECT_RATIO = 0.42;
const RING_SCALES = [0.62, 0.26];

export function LogDrawing({
  length,
  smallEnd,
  largeEnd,
  hasLabels,
}: LogDimensions & { hasLabels: boolean }): ReactNode {
  const { palette } = useAppTheme();
  const { halfLength, smallEndRadius, largeEndRadius } = calculateLogShape({
    lengthM: length.value ?? 1.4,
    smallDiameterCm: smallEnd.value ?? largeEnd.value ?? 40,
    largeDiameterCm: largeEnd.value ?? smallEnd.value ?? 50,
  });
  const smallEndDepth = smallEndRadius * END_ASPECT_RATIO;
  const largeEndDepth = largeEndRadius * END_ASPECT_RATIO;
  const dimensionY = Math.max(smallEndRadius, largeEndRadius) + 10;
  const barkY = Math.min(smallEndRadius, largeEndRadius) / 2;

  const outlinePath = [
    `M${halfLength} ${-largeEndRadius}L${-halfLength} ${-smallEndRadius}`,
    `A${smallEndDepth} ${smallEndRadius} 0 0 0 ${-halfLength} ${smallEndRadius}`,
    `L${halfLength} ${largeEndRadius}`,
  ].join('');
  const barkPath = [
    `M${-0.75 * halfLength} ${-barkY}h${halfLength / 2}`,
    `M0 0h${halfLength / 2}`,
    `M${-0.55 * halfLength} ${barkY}h${0.6 * halfLength}`,
  ].join('');

  return (
    <Drawing
      viewBox={hasLabels ? '-158 -40 316 108' : '-90 -40 180 80'}
      isMeasured={[length, smallEnd, largeEnd].every(({ value }) => value !== null)}
    >
      <Path d={outlinePath} fill={palette.recessed} />
      <Path d={barkPath} opacity={0.45} />
      <Ellipse cx={halfLength} rx={largeEndDepth} ry={largeEndRadius} fill={palette.page} />
      {RING_SCALES.map((scale) => (
        <Ellipse
          key={scale}
          cx={halfLength}
          rx={largeEndDepth * scale}
          ry={largeEndRadius * scale}
          opacity={0.45}
        />
      ))}
      {hasLabels && (
        <G>
          <Path
            d={`M${-halfLength} ${dimensionY - 4}v8m0 -4H${halfLength}m0 -4v8`}
            stroke={palette.outline}
            strokeWidth={1}
          />
          <DrawingLabel x={0} y={dimensionY + 12} anchor="middle" text={length.label} />
          <DrawingLabel
            x={-halfLength - smallEndDepth - 6}
            y={0}
            anchor="end"
            text={smallEnd.label}
          />
          <DrawingLabel
            x={halfLength + largeEndDepth + 6}
            y={0}
            anchor="start"
            text={largeEnd.label}
          />
        </G>
      )}
    </Drawing>
  );
}
