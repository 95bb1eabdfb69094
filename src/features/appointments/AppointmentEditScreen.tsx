import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormRecord } from '../../components/form/useFormRecord';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { OwnerOnly } from '../../components/screen/OwnerOnly';
import { useCurrentTime } from '../../stores/clockStore';
import { AppointmentEditForm } from './AppointmentEditForm';
import { createAppointmentInput } from './appointmentForm';

type AppointmentEditParams = { id?: string; jobId?: string; date?: string; type?: string };

export function AppointmentEditScreen(): ReactNode {
  const { id, jobId, ...params } = useLocalSearchParams<AppointmentEditParams>();
  const currentTime = useCurrentTime();
  const appointment = useFormRecord('appointment', id);
  const job = useFormRecord('job', jobId);
  if (id !== undefined && appointment === undefined)
    return <DeletedRecordScreen title="Appointment" />;
  if (jobId !== undefined && job === undefined) return <DeletedRecordScreen title="Job" />;

  return (
    <OwnerOnly>
      <AppointmentEditForm
        appointment={appointment}
        initialInput={appointment ?? createAppointmentInput(job, params, currentTime)}
      />
    </OwnerOnly>
  );
}
