import { useEffect, useState, type ReactNode } from 'react';

import { useFormatter } from '../../components/useFormatter';
import { useServices } from '../../services/servicesContext';
import { useSessionState } from '../../sync/sessionHooks';
import { createReminderStore, ReminderStoreContext } from './reminderStore';

/** Keeps the system's notifications current. It outlives a session, to cancel them at its end. */
export function ReminderScheduler({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const formatter = useFormatter();
  const [reminderStore] = useState(() => createReminderStore(services, formatter));
  const isSessionKnown = useSessionState((state) => state.storageStatus === 'ready');
  const workspace = useSessionState((state) => state.activeSession?.workspace ?? null);

  useEffect(() => {
    return isSessionKnown ? reminderStore.getState().startScheduling(workspace) : undefined;
  }, [reminderStore, isSessionKnown, workspace]);

  return <ReminderStoreContext value={reminderStore}>{children}</ReminderStoreContext>;
}
