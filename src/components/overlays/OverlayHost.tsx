import {
  createContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '../../core/useRequiredContext';

interface OverlayStack {
  /** In order of opening, so the last one is on top. */
  overlayIds: readonly string[];
  setOverlayIds: Dispatch<SetStateAction<readonly string[]>>;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Renders dialogs and sheets, and hides the screen behind them from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayIds, setOverlayIds] = useState<readonly string[]>([]);
  return (
    <OverlayStackContext value={{ overlayIds, setOverlayIds }}>
      <Portal.Host>
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

/** Adds the caller to the stack while it is mounted. `isCovered` is true under a later overlay. */
export function useOverlayRegistration(): { isCovered: boolean } {
  const { overlayIds, setOverlayIds } = useRequiredContext(
    OverlayStackContext,
    'OverlayStackContext',
  );
  const overlayId = useId();
  useEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);
  return { isCovered: overlayIds.slice(0, -1).includes(overlayId) };
}

const styles = StyleSheet.create({ content: { flex: 1 } });
