import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';

import { useConfirmation } from '../../components/overlays/confirmation';
import { useFormatter } from '../../components/useFormatter';
import type { Job } from '../../domain/records/job';
import { useServices } from '../../services/servicesContext';
import { describeConsentProblem, type WorkDateRange } from './consent';

type ConfirmConsent = (
  job: Job,
  dateRange: WorkDateRange,
  confirmLabel: string,
) => Promise<boolean>;

/**
 * Returns a function that resolves with whether to proceed with work in `dateRange`. It asks the
 * user only when the job's trees are protected and the consent does not cover those dates.
 */
export function useConsentConfirmation(): ConfirmConsent {
  const { haptics } = useServices();
  const formatter = useFormatter();
  const requestConfirmation = useConfirmation();

  return async ({ treeProtection }, dateRange, confirmLabel) => {
    const problem = treeProtection && describeConsentProblem(treeProtection, dateRange, formatter);
    if (problem === null) return true;

    haptics.playWarning();
    return requestConfirmation({
      title: 'These trees are protected',
      message: `${problem} Working on protected trees without consent can be an offence.`,
      confirmLabel,
      cancelLabel: 'Not now',
      glyph: TreeDeciduous,
    });
  };
}
