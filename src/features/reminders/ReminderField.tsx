import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { ChoiceChips, type ChipOption } from '../../components/Chips';
import { listEnumOptions } from '../../components/form/chipOptions';
import { FieldFrame } from '../../components/form/FieldFrame';
import type { FieldProps } from '../../components/form/fieldProps';
import { useConfirmation, type Confirmation } from '../../components/overlays/confirmation';
import { REMINDER_OFFSET_LABELS } from '../../core/labels';
import { REMINDER_OFFSETS_MINUTES, type ReminderMinutes } from '../../domain/records/job';
import { AlertsOffNotice } from './AlertsOffNotice';
import { useAlertPermission } from './useAlertPermission';

const OFFSET_OPTIONS: ChipOption<ReminderMinutes | null>[] = [
  { value: null, label: 'None' },
  ...listEnumOptions(REMINDER_OFFSETS_MINUTES, REMINDER_OFFSET_LABELS),
];

const PERMISSION_RATIONALE: Confirmation = {
  title: 'Get an alert for this?',
  message: 'Throwline needs to send notifications to remind you while the app is closed.',
  confirmLabel: 'Turn on alerts',
  cancelLabel: 'Not now',
  tone: 'ok',
  glyph: Bell,
};

/** The value is a `ReminderMinutes` or null. It is kept whatever the answer to the permission. */
export function ReminderField<Input extends FieldValues, Output>({
  control,
  name,
}: Pick<FieldProps<Input, Output>, 'control' | 'name'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  const { permissionStatus, requestPermission } = useAlertPermission();
  const requestConfirmation = useConfirmation();

  async function offerAlerts(): Promise<void> {
    if (await requestConfirmation(PERMISSION_RATIONALE)) await requestPermission();
  }

  function selectOffset(reminderMinutes: ReminderMinutes | null): void {
    const isTurningOn = value === null && reminderMinutes !== null;
    onChange(reminderMinutes);
    if (isTurningOn && permissionStatus === 'undetermined') void offerAlerts();
  }

  return (
    <>
      <FieldFrame
        name={name}
        label="Reminder"
        labelDetail="How long before"
        errorMessage={fieldState.error?.message}
      >
        <ChoiceChips
          accessibilityLabel="Reminder"
          options={OFFSET_OPTIONS}
          value={value}
          onChange={selectOffset}
        />
      </FieldFrame>
      {value !== null && <AlertsOffNotice />}
    </>
  );
}
