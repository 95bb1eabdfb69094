import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../../nativeViews';
import { logError } from '../errorLog';

/** Resolves to null when the user cancels. */
function openDialog(options: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError(error) {
        logError(error);
        resolve(null);
      },
    });
  });
}

async function pickValue({
  mode,
  initialValue,
  maximumDate,
}: DateTimePickerProps): Promise<Date | null> {
  const date = await openDialog({ mode: 'date', value: initialValue, maximumDate });
  if (date === null || mode === 'date') return date;

  const dateTime = await openDialog({ mode: 'time', value: date });
  // The time dialog does not support `maximumDate`.
  return dateTime && maximumDate && dateTime > maximumDate ? maximumDate : dateTime;
}

/** Android has no combined picker, so `datetime` opens the date dialog and then the time dialog. */
export function DateTimeDialogs(props: DateTimePickerProps): null {
  // Effect events, because reopening a dialog on each render would reset the user's selection.
  const openDialogs = useEffectEvent(() => pickValue(props));
  const reportResult = useEffectEvent((value: Date | null) => {
    if (value === null) props.onCancel();
    else props.onConfirm(value);
  });

  useEffect(() => {
    let isOpen = true;
    openDialogs()
      .then((value) => {
        if (!isOpen) return;
        isOpen = false;
        reportResult(value);
      })
      .catch(logError);

    return () => {
      if (!isOpen) return;
      isOpen = false;
      DateTimePickerAndroid.dismiss('date').catch(logError);
      DateTimePickerAndroid.dismiss('time').catch(logError);
    };
  }, []);

  return null;
}
