import type { Formatter } from '../../core/formatter';
import type { GearInspection } from '../../domain/records/gear';
import { canResolveFailure } from '../../domain/rules/gearStatus';
import { describeFailures } from './gearDescriptions';

/** The effect of a pass on a quarantined item. `message` lists every failure that it resolves. */
export interface QuarantineRelease {
  resolvedFailureIds: string[];
  isReleased: boolean;
  message: string;
}

interface PlannedPass extends Pick<GearInspection, 'kind' | 'date'> {
  /** The failures that the inspector saw before deciding. No other failure is resolved. */
  seenFailures: readonly GearInspection[];
}

function describeReleaseLimit({ kind, date }: PlannedPass, failures: GearInspection[]): string {
  if (kind === 'pre_use') return 'Only a full inspection can release it.';
  return failures.some((failure) => failure.date > date)
    ? 'A pass can’t clear a fail that is dated after it.'
    : 'A new fail came in after you started. Check it, then add another inspection.';
}

export function planQuarantineRelease(
  unresolvedFailures: readonly GearInspection[],
  pass: PlannedPass,
  formatter: Formatter,
): QuarantineRelease {
  const resolvedFailures = unresolvedFailures.filter(
    (failure) =>
      pass.seenFailures.some(({ id }) => id === failure.id) &&
      canResolveFailure({ ...pass, gearId: failure.gearId, result: 'pass' }, failure),
  );
  const remainingFailures = unresolvedFailures.filter(
    (failure) => !resolvedFailures.includes(failure),
  );

  const paragraphs: string[] = [];
  if (resolvedFailures.length > 0) {
    paragraphs.push(`This pass clears:\n${describeFailures(resolvedFailures, formatter)}`);
  }
  if (remainingFailures.length > 0) {
    paragraphs.push(
      describeReleaseLimit(pass, remainingFailures),
      describeFailures(remainingFailures, formatter),
    );
  }
  return {
    resolvedFailureIds: resolvedFailures.map(({ id }) => id),
    isReleased: remainingFailures.length === 0,
    message: paragraphs.join('\n\n'),
  };
}
