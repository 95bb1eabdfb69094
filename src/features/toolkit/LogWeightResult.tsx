import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { useFormatter } from '../../components/useFormatter';
import { LogDrawing } from './LogDrawing';
import { describeInputProblem, describeLogEstimate, type LogDimensions } from './logEstimate';
import type { Measurement } from './measurements';
import { ResultCard } from './ResultCard';

interface LogWeightResultProps {
  dimensions: LogDimensions;
  density: Measurement;
  isImperial: boolean;
}

export function LogWeightResult({
  dimensions,
  density,
  isImperial,
}: LogWeightResultProps): ReactNode {
  const estimate = describeLogEstimate(dimensions, density.value, useFormatter());
  return (
    <ResultCard
      label="Weight at rest"
      badge={<Badge label="Estimate" tone="warning" />}
      result={estimate?.kilograms}
      unit="kg"
      convertedResult={isImperial ? estimate?.pounds : undefined}
      details={estimate ? `Volume ${estimate.volume}` : describeInputProblem(dimensions, density)}
      renderDrawing={(hasLabels) => <LogDrawing {...dimensions} hasLabels={hasLabels} />}
    />
  );
}
