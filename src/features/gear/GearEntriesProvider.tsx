import { createContext, type ReactNode } from 'react';

import { useRequiredContext } from '../../core/useRequiredContext';
import { useCurrentDate } from '../../stores/clockStore';
import { useTable } from '../../sync/workspaceHooks';
import { listGearEntries, needsAttention, type GearEntry } from './gearEntries';

const GearEntriesContext = createContext<GearEntry[] | null>(null);

/** Derives the register from its whole history once, for Home and every gear screen. */
export function GearEntriesProvider({ children }: { children: ReactNode }): ReactNode {
  const gearItem = useTable('gearItem');
  const gearInspection = useTable('gearInspection');
  const gearService = useTable('gearService');
  const currentDate = useCurrentDate();
  const entries = listGearEntries({ gearItem, gearInspection, gearService }, currentDate);
  return <GearEntriesContext value={entries}>{children}</GearEntriesContext>;
}

/** Returns the whole register, most urgent first. */
export function useGearEntries(): GearEntry[] {
  return useRequiredContext(GearEntriesContext, 'GearEntriesContext');
}

/** Returns the gear that is quarantined, overdue, due soon or due a service, most urgent first. */
export function useGearNeedingAttention(): GearEntry[] {
  return useGearEntries().filter(needsAttention);
}
