import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useAppTheme } from '../../core/theme/appTheme';
import { Drawing, DrawingLabel } from './Drawing';
import { calculateStemRadius } from './drawingGeometry';
import type { Measurement } from './measurements';

const RING_SPACING = 9;

interface StemDrawingProps {
  circumference: Measurement;
  hasLabels: boolean;
}

/** A stem's cross-section, with the tape around it and the diameter across it. */
export function StemDrawing({ circumference, hasLabels }: StemDrawingProps): ReactNode {
  const { palette } = useAppTheme();
  const radius = calculateStemRadius(circumference.value ?? 200);
  const tapeRadius = radius + 5;
  const ringRadii = Array.from(
    { length: Math.floor((radius - 3) / RING_SPACING) },
    (_, index) => radius - (index + 1) * RING_SPACING,
  );

  return (
    <Drawing
      viewBox={hasLabels ? '-158 -54 316 108' : '-54 -54 108 108'}
      isMeasured={circumference.value !== null}
    >
      <Circle r={tapeRadius} stroke={palette.accent} strokeWidth={2.5} strokeDasharray="4 5" />
      <Circle r={radius} fill={palette.recessed} />
      {ringRadii.map((ringRadius) => (
        <Circle key={ringRadius} r={ringRadius} opacity={0.25} />
      ))}
      <Path d={`M${6 - radius} -4l-5 4l5 4m-5 -4H${radius - 1}m-5 -4l5 4l-5 4`} />
      {hasLabels && circumference.label !== undefined && (
        <G>
          <Path d={`M${-tapeRadius} 0h-14`} stroke={palette.accent} />
          <DrawingLabel x={-tapeRadius - 20} y={-9} anchor="end" text={circumference.label} />
          <DrawingLabel x={-tapeRadius - 20} y={9} anchor="end" text="around" />
        </G>
      )}
    </Drawing>
  );
}
