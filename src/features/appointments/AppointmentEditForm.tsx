import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { DeleteMenu } from '../../components/DeleteMenu';
import { FormScreen } from '../../components/form/FormScreen';
import { useAppForm } from '../../components/form/useAppForm';
import { useRecordId } from '../../components/form/useRecordId';
import { useSaveInput } from '../../components/form/useSaveInput';
import { Notice } from '../../components/Notice';
import { useConfirmation } from '../../components/overlays/confirmation';
import { JOB_STATUS_LABELS } from '../../core/labels';
import type { Mutation } from '../../domain/mutations/mutation';
import type { Appointment } from '../../domain/records/job';
import { useRecord } from '../../sync/workspaceHooks';
import { ReminderField } from '../reminders';
import { useConsentConfirmation } from '../treeProtection';
import { AppointmentFields } from './AppointmentFields';
import {
  appointmentFormSchema,
  isNewWorkBooking,
  listStatusesAfterBooking,
  type AppointmentInput,
  type AppointmentValues,
} from './appointmentForm';
import { getDateRange } from './appointmentTimes';
import { useCrewConflictMessage } from './useCrewConflictMessage';

interface AppointmentEditFormProps {
  appointment: Appointment | undefined;
  initialInput: AppointmentInput;
}

export function AppointmentEditForm({
  appointment,
  initialInput,
}: AppointmentEditFormProps): ReactNode {
  const id = useRecordId(appointment?.id);
  const saveInput = useSaveInput();
  const requestConfirmation = useConfirmation();
  const confirmConsent = useConsentConfirmation();
  const form = useAppForm(appointmentFormSchema, initialInput);
  const [jobId, type, start, end, crewMemberIds] = useWatch({
    control: form.control,
    name: ['jobId', 'type', 'start', 'end', 'crewMemberIds'],
  });
  const job = useRecord('job', jobId);
  const conflictMessage = useCrewConflictMessage({
    id,
    start,
    end,
    crewMemberIds: crewMemberIds ?? [],
  });
  const [isStatusChangeEnabled, setIsStatusChangeEnabled] = useState(true);

  const hasJobField = initialInput.jobId === null;
  const nextStatuses = job && !appointment ? listStatusesAfterBooking(job.status, type) : [];
  const finalStatus = nextStatuses.at(-1);

  async function confirmCrew(): Promise<boolean> {
    if (conflictMessage === null) return true;
    return requestConfirmation({
      title: 'Book them twice?',
      message: conflictMessage,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
  }

  async function confirmWorkDates(values: AppointmentValues): Promise<boolean> {
    if (job === undefined || !isNewWorkBooking(values, appointment)) return true;
    return confirmConsent(job, getDateRange(values), 'Book anyway');
  }

  async function saveAppointment(values: AppointmentValues): Promise<boolean> {
    if (!(await confirmCrew()) || !(await confirmWorkDates(values))) return false;
    const mutations: Mutation[] = [{ type: 'saveAppointment', payload: { id, ...values } }];
    for (const status of isStatusChangeEnabled ? nextStatuses : []) {
      mutations.push({ type: 'setJobStatus', payload: { id: values.jobId, status } });
    }
    return saveInput(mutations);
  }

  const deleteMenu = appointment && (
    <DeleteMenu
      title="Appointment"
      noun="appointment"
      message="The appointment and its reminder will be deleted for the whole team. The job is kept."
      mutation={{ type: 'deleteAppointment', payload: { id } }}
    />
  );

  return (
    <FormScreen
      title={appointment ? 'Edit appointment' : 'New appointment'}
      form={form}
      saveLabel="Save appointment"
      onSave={saveAppointment}
      headerActions={deleteMenu}
    >
      {!hasJobField && job && (
        <AppText variant="smallTitle" numberOfLines={2}>
          {job.title}
        </AppText>
      )}
      <AppointmentFields form={form} hasJobField={hasJobField} />
      {conflictMessage !== null && <Notice tone="warning" message={conflictMessage} />}
      <ReminderField control={form.control} name="reminderMinutes" />
      {finalStatus !== undefined && (
        <RowGroup>
          <CheckRow
            label={`Move the job to ${JOB_STATUS_LABELS[finalStatus]}`}
            isChecked={isStatusChangeEnabled}
            onChange={setIsStatusChangeEnabled}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
