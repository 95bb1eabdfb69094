import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { Formatter } from '../../core/formatter';
import { createSingleFlight } from '../../core/singleFlight';
import { useRequiredContext } from '../../core/useRequiredContext';
import type { AppServices } from '../../services/appServices';
import type { PermissionStatus, Unsubscribe } from '../../services/deviceServices';
import { findMemberOfUser } from '../../stores/replayMutations';
import type { Workspace } from '../../sync/openSession';
import { listExpectedReminders } from './expectedReminders';
import { reconcileNotifications } from './reconcileNotifications';
import type { Reminder } from './reminder';

// Longer than a form's closing animation, so that reconciling never competes with a save.
const RECONCILE_DEBOUNCE_MS = 300;

interface ReminderState {
  /** The expected set at the last reconciliation, soonest first, whatever the permission. */
  reminders: readonly Reminder[];
  /** Null until the system has answered. */
  permissionStatus: PermissionStatus | null;
  requestPermission: () => Promise<void>;
  /** Reconciles now, after each change of records and of app state. Null cancels everything. */
  startScheduling: (workspace: Workspace | null) => Unsubscribe;
}

type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore(
  services: Pick<AppServices, 'notificationScheduler' | 'appStateMonitor' | 'clock' | 'logError'>,
  formatter: Formatter,
): ReminderStore {
  const { notificationScheduler, appStateMonitor, clock, logError } = services;
  let activeWorkspace: Workspace | null = null;
  let hasEnteredForeground = false;

  function listReminders(): Reminder[] {
    if (activeWorkspace === null) return [];
    const { records } = activeWorkspace.teamStore.getState();
    const member = findMemberOfUser(records, activeWorkspace.scope.userId);
    const currentTime = clock.getCurrentTime().toISOString();
    return member ? listExpectedReminders({ records, member, currentTime, formatter }) : [];
  }

  async function reconcileReminders(): Promise<void> {
    // Android makes an alarm exact only if it is scheduled after "Alarms & reminders" is allowed.
    const isFullReschedule =
      hasEnteredForeground && notificationScheduler.openExactAlarmSettings !== null;
    hasEnteredForeground = false;

    const permissionStatus = await notificationScheduler.getPermissionStatus();
    const reminders = listReminders();
    store.setState({ permissionStatus, reminders });
    const expectedNotifications = permissionStatus === 'granted' ? reminders : [];
    await reconcileNotifications(services, expectedNotifications, isFullReschedule);
  }

  const requestReconciliation = createSingleFlight(() => reconcileReminders().catch(logError));

  function handleAppState(isForeground: boolean): void {
    hasEnteredForeground ||= isForeground;
    void requestReconciliation();
  }

  const store: ReminderStore = createStore<ReminderState>(() => ({
    reminders: [],
    permissionStatus: null,
    async requestPermission() {
      store.setState({ permissionStatus: await notificationScheduler.requestPermission() });
      void requestReconciliation();
    },
    startScheduling(workspace) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribeFromRecords = workspace?.teamStore.subscribe(() => {
        clearTimeout(timer);
        timer = setTimeout(requestReconciliation, RECONCILE_DEBOUNCE_MS);
      });
      // Leaving the foreground reconciles too, because the system then suspends `timer`.
      const unsubscribeFromAppState = appStateMonitor.subscribeToForeground(handleAppState);
      activeWorkspace = workspace;
      handleAppState(true);

      return () => {
        clearTimeout(timer);
        unsubscribeFromRecords?.();
        unsubscribeFromAppState();
      };
    },
  }));
  return store;
}

export const ReminderStoreContext = createContext<ReminderStore | null>(null);

export function useReminderState<Value>(selector: (state: ReminderState) => Value): Value {
  return useStore(useRequiredContext(ReminderStoreContext, 'ReminderStoreContext'), selector);
}

/** Returns this phone's reminders, soonest first. The first may have fired since the last edit. */
export function useReminders(): readonly Reminder[] {
  return useReminderState((state) => state.reminders);
}
