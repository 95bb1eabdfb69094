import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { showToast } from '../../components/overlays/toast';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { formatCount } from '../../core/text';
import { useServices } from '../../services/servicesContext';
import { useCurrentDate } from '../../stores/clockStore';
import { useActiveMembers } from '../../sync/workspaceHooks';
import { buildImportMutations } from './importMutations';
import type { GearRow } from './parser/gearRow';

/** `saveRows` adds all the rows or none, then opens the gear list. */
export function useSaveRows(): { isSaving: boolean; saveRows: (rows: GearRow[]) => Promise<void> } {
  const { generateId } = useServices();
  const enqueueMutations = useEnqueueMutations();
  const activeMembers = useActiveMembers();
  const currentDate = useCurrentDate();
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before `isSaving` has rendered.
  const hasStarted = useRef(false);

  async function saveRows(rows: GearRow[]): Promise<void> {
    if (hasStarted.current) return;
    hasStarted.current = true;
    setIsSaving(true);
    const mutations = buildImportMutations(rows, { activeMembers, currentDate, generateId });
    if (await enqueueMutations(mutations)) {
      router.dismissTo('/gear');
      showToast(`${formatCount(rows.length, 'item')} added`);
      return;
    }
    hasStarted.current = false;
    setIsSaving(false);
  }

  return { isSaving, saveRows };
}
