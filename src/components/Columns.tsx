import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '../core/theme/metrics';

interface ColumnsProps {
  /** At the default text size. */
  minColumnWidth?: number;
  children: ReactNode;
}

/** Sets buttons or fields side by side, and wraps them on a narrow phone or with large text. */
export function Columns({ minColumnWidth = 132, children }: ColumnsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minColumnWidth * fontScale };
  if (Children.toArray(children).length === 0) return null;
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => (child ? <View style={columnStyle}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
