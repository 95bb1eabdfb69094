import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAppTheme } from '../../core/theme/appTheme';
import { useManualSync } from '../useManualSync';

/** Returns the pull-to-refresh control for a `Screen` or a `GroupedList`. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { palette } = useAppTheme();
  const { isSyncing, syncRecords } = useManualSync();

  return (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={syncRecords}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.surface}
    />
  );
}
