import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SPACE } from '../../core/theme/metrics';
import type { TextVariant } from '../../core/theme/textStyles';

interface LargeDetailProps {
  label: string;
  value: string | undefined;
  variant: TextVariant;
}

export function LargeDetail({ label, value, variant }: LargeDetailProps): ReactNode {
  return (
    <View accessible style={styles.detail}>
      <AppText variant="section">{label}</AppText>
      {value ? (
        <AppText variant={variant} selectable isTabular>
          {value}
        </AppText>
      ) : (
        <AppText tone="neutral">Not recorded</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: SPACE.xs },
});
