import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { useFormatter } from '../../components/useFormatter';
import { LogDrawing } from './LogDrawing';
import { describeLogEstimate, type LogDimensions } from './logEstimate';
import { ResultCard } from './ResultCard';

interface LogWeightResultProps {
  dimensions: LogDimensions;
  densityKgM3: number | null;
  isImperial: boolean;
}

function describeMissingInput({ length }: LogDimensions, densityKgM3: number | null): string {
  if (densityKgM3 === null) return 'Needs a species or density';
  return length.value === null ? 'Needs the length' : 'Needs both ends';
}

export function LogWeightResult({
  dimensions,
  densityKgM3,
  isImperial,
}: LogWeightResultProps): ReactNode {
  const estimate = describeLogEstimate(dimensions, densityKgM3, useFormatter());
  return (
    <ResultCard
      label="Weight at rest"
      badge={<Badge label="Estimate" tone="warning" />}
      result={estimate?.kilograms}
      unit="kg"
      convertedResult={isImperial ? estimate?.pounds : undefined}
      details={
        estimate ? `Volume ${estimate.volume}` : describeMissingInput(dimensions, densityKgM3)
      }
      renderDrawing={(hasLabels) => <LogDrawing {...dimensions} hasLabels={hasLabels} />}
    />
  );
}
