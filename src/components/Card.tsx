import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { useAppTheme } from '../core/theme/appTheme';
import { RADIUS, SPACE } from '../core/theme/metrics';
import { Touchable } from './Touchable';

interface CardProps {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, style, children }: CardProps): ReactNode {
  const { palette } = useAppTheme();
  const colors = { backgroundColor: palette.surface, borderColor: palette.border };
  if (onPress === undefined) return <View style={[styles.card, colors, style]}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.card, colors, style]}>
      {children}
    </Touchable>
  );
}

/** A card of a few ruled rows. For a list that can grow, use `GroupedList` or `CappedRows`. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card style={styles.rowGroup}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, gap: SPACE.sm, borderRadius: RADIUS.card, borderWidth: 1 },
  rowGroup: { padding: 0, gap: 0, overflow: 'hidden' },
});
