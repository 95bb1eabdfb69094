import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, TextInput, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';

import { isCalendarDate, toLocalDate } from '../../src/domain/dates';
import type { DateTimePickerProps } from '../../src/services/nativeViews';

interface PickerInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

function PickerInput({ label, value, onChangeText }: PickerInputProps): ReactElement {
  const { colors, fonts } = useTheme();
  return (
    <View style={styles.column}>
      <Text variant="labelLarge">{label}</Text>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        style={[
          styles.input,
          fonts.bodyLarge,
          { color: colors.onSurface, borderColor: colors.outline },
        ]}
      />
    </View>
  );
}

/** Returns why a native picker could not produce this input, or null when it could. */
function findInputError(dateText: string, timeText: string, maximumDate?: Date): string | null {
  if (!isCalendarDate(dateText)) return 'Enter the date as YYYY-MM-DD';
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(timeText)) return 'Enter the time as HH:mm';
  if (maximumDate !== undefined && dateText > toLocalDate(maximumDate)) {
    return `Enter ${toLocalDate(maximumDate)} or earlier`;
  }
  return null;
}

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { title, mode, initialValue, maximumDate, onConfirm, onCancel } = props;
  const { colors } = useTheme();
  const [dateText, setDateText] = useState(toLocalDate(initialValue));
  const [timeText, setTimeText] = useState(format(initialValue, 'HH:mm'));
  const inputError = findInputError(dateText, timeText, maximumDate);

  return (
    <Modal transparent aria-label="Picker" onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View testID="date-time-picker" style={[styles.sheet, { backgroundColor: colors.surface }]}>
          <Text variant="titleLarge">{title}</Text>
          <View style={styles.row}>
            <PickerInput label="Date" value={dateText} onChangeText={setDateText} />
            {mode === 'datetime' && (
              <PickerInput label="Time" value={timeText} onChangeText={setTimeText} />
            )}
          </View>
          {inputError !== null && <Text style={{ color: colors.error }}>{inputError}</Text>}
          <View style={styles.row}>
            <Button style={styles.column} contentStyle={styles.button} onPress={onCancel}>
              Cancel
            </Button>
            <Button
              mode="contained"
              style={styles.column}
              contentStyle={styles.button}
              disabled={inputError !== null}
              onPress={() => onConfirm(new Date(`${dateText}T${timeText}`))}
            >
              Done
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    gap: 16,
    padding: 20,
    paddingBottom: 34,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  row: { flexDirection: 'row', gap: 12 },
  column: { flex: 1, gap: 6 },
  input: { minHeight: 48, paddingHorizontal: 12, borderWidth: 1, borderRadius: 12 },
  button: { minHeight: 48 },
});
