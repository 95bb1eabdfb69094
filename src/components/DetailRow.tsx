import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../core/theme/appTheme';
import type { Tone } from '../core/theme/palette';
import { AppText } from './AppText';
import { rowStyles } from './ListRow';

interface DetailRowProps {
  label: string;
  value: string;
  valueTone?: Tone;
}

/** A label with its whole value: beside it when it fits, and otherwise below it. */
export function DetailRow({ label, value, valueTone }: DetailRowProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View accessible style={[rowStyles.row, styles.row]}>
      <AppText color={palette.secondaryText}>{label}</AppText>
      <AppText tone={valueTone} selectable style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    alignContent: 'center',
    justifyContent: 'space-between',
    rowGap: 2,
    minHeight: 48,
  },
  value: { maxWidth: '100%' },
});
