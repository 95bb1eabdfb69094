import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { Button } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../../core/theme/appTheme';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../core/theme/metrics';
import { TEXT_STYLES } from '../../../core/theme/textStyles';
import type { DateTimePickerProps } from '../../nativeViews';

/** The iOS picker has no dialog of its own, so it is presented in a bottom sheet. */
export function DateTimeSheet({
  title,
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { dark, palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [value, setValue] = useState(initialValue);
  const buttonStyles = {
    style: styles.button,
    contentStyle: styles.buttonContent,
    labelStyle: TEXT_STYLES.button,
  };

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.fill, { backgroundColor: palette.backdrop, paddingTop: insets.top }]}>
        <Pressable accessible={false} style={styles.fill} onPress={onCancel} />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onCancel}
          style={[
            styles.sheet,
            { backgroundColor: palette.surface, paddingBottom: insets.bottom + SPACE.lg },
          ]}
        >
          <Text role="heading" style={[styles.title, { color: palette.text }]}>
            {title}
          </Text>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.picker}>
            <NativeDateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={value}
              maximumDate={maximumDate}
              accentColor={palette.primary}
              themeVariant={dark ? 'dark' : 'light'}
              onValueChange={(_event, selectedValue) => setValue(selectedValue)}
            />
          </ScrollView>
          <View style={styles.buttonRow}>
            <Button {...buttonStyles} mode="outlined" onPress={() => onCancel()}>
              Cancel
            </Button>
            <Button {...buttonStyles} mode="contained" onPress={() => onConfirm(value)}>
              Done
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    gap: SPACE.md,
    paddingTop: SPACE.xl,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  title: { ...TEXT_STYLES.smallTitle, paddingHorizontal: SPACE.lg },
  picker: { alignItems: 'center' },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md, paddingHorizontal: SPACE.lg },
  button: { flexGrow: 1, minWidth: '45%', borderRadius: RADIUS.control },
  buttonContent: { minHeight: TOUCH_TARGET.large },
});
