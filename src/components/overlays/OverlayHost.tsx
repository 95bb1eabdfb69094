import { createContext, useEffect, useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '../../core/useRequiredContext';

const OverlayCountContext = createContext<((increment: number) => void) | null>(null);

/** Renders dialogs and sheets, and hides the screen behind them from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayCount, addToCount] = useReducer((count, increment: number) => count + increment, 0);
  return (
    <OverlayCountContext value={addToCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

export function useOverlayRegistration(): void {
  const addToCount = useRequiredContext(OverlayCountContext, 'OverlayCountContext');
  useEffect(() => {
    addToCount(1);
    return () => addToCount(-1);
  }, [addToCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
