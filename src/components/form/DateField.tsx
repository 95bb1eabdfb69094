import { addHours } from 'date-fns/addHours';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { startOfHour } from 'date-fns/startOfHour';
import { useIsFocused } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { toLocalDate, type IsoDate } from '../../domain/dates';
import { useServices } from '../../services/servicesContext';
import { useCurrentDate } from '../../stores/clockStore';
import { useFormatter } from '../useFormatter';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { SelectBox } from './SelectBox';

interface DateFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  /** The value is an `IsoDate` for `date` and an `IsoInstant` for `datetime`, or null. */
  mode: 'date' | 'datetime';
  maximumDate?: IsoDate;
  /** Called before the field takes the new value. */
  onPick?: (value: string) => void;
}

export function DateField<Input extends FieldValues, Output>({
  control,
  mode,
  maximumDate,
  onPick,
  ...frameProps
}: DateFieldProps<Input, Output>): ReactNode {
  const { clock, nativeViews } = useServices();
  const { formatDate, formatDayAndTime } = useFormatter();
  const currentDate = useCurrentDate();
  const { field, fieldState } = useController({ control, name: frameProps.name });
  const { value, onChange } = field;
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const isScreenFocused = useIsFocused();
  const isDateOnly = mode === 'date';

  function formatValue(): string {
    return isDateOnly ? formatDate(value) : formatDayAndTime(value, currentDate);
  }

  function openPicker(): void {
    const currentTime = clock.getCurrentTime();
    const suggestedValue = isDateOnly ? currentTime : addHours(startOfHour(currentTime), 1);
    setPickerValue(value === null ? suggestedValue : parseISO(value));
  }

  function confirmPicker(pickedTime: Date): void {
    const pickedValue = isDateOnly ? toLocalDate(pickedTime) : pickedTime.toISOString();
    setPickerValue(null);
    onPick?.(pickedValue);
    onChange(pickedValue);
  }

  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <SelectBox
        label={frameProps.label}
        valueText={value === null ? undefined : formatValue()}
        placeholder={isDateOnly ? 'Choose a date' : 'Choose a date and time'}
        glyph={Calendar}
        hasError={fieldState.invalid}
        onPress={openPicker}
        onClear={frameProps.isOptional ? () => onChange(null) : undefined}
      />
      {pickerValue && isScreenFocused && (
        <nativeViews.DateTimePicker
          title={frameProps.label}
          mode={mode}
          initialValue={pickerValue}
          maximumDate={maximumDate ? endOfDay(parseISO(maximumDate)) : undefined}
          onConfirm={confirmPicker}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </FieldFrame>
  );
}
