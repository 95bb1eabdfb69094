import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../core/theme/appTheme';
import { SPACE } from '../../core/theme/metrics';
import { AppText } from '../AppText';

/** A heading and its explanation, short enough to leave the fields in view on a small phone. */
export function FormIntro({ title, message }: { title: string; message: string }): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View style={styles.intro}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color={palette.secondaryText}>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: SPACE.sm, paddingVertical: SPACE.sm } });
