import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAppTheme } from '../../core/theme/appTheme';
import { useWorkspace } from '../../sync/workspaceHooks';

/** Returns the pull-to-refresh control for a `Screen` or a `GroupedList`. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { palette } = useAppTheme();
  const { syncEngine } = useWorkspace();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await syncEngine.syncRecords();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.surface}
    />
  );
}
