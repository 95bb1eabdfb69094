import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceChips } from '../../components/Chips';
import { listEnumOptions, useMemberOptions } from '../../components/form/chipOptions';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FieldFrame } from '../../components/form/FieldFrame';
import type { AppForm } from '../../components/form/useAppForm';
import { APPOINTMENT_TYPE_LABELS } from '../../core/labels';
import type { IsoInstant } from '../../domain/dates';
import { APPOINTMENT_TYPES, type AppointmentType } from '../../domain/records/job';
import {
  DEFAULT_TYPE_BY_JOB_STATUS,
  type AppointmentInput,
  type AppointmentValues,
} from './appointmentForm';
import { getDefaultEnd, shiftEnd } from './appointmentTimes';
import { OpenJobField } from './OpenJobField';

const TYPE_OPTIONS = listEnumOptions(APPOINTMENT_TYPES, APPOINTMENT_TYPE_LABELS);

interface AppointmentFieldsProps {
  form: AppForm<AppointmentInput, AppointmentValues>;
  hasJobField: boolean;
}

/** The job, type, times and crew of an appointment. */
export function AppointmentFields({ form, hasJobField }: AppointmentFieldsProps): ReactNode {
  const { control, setValue, clearErrors } = form;
  const memberOptions = useMemberOptions();
  const [type, start, end] = useWatch({ control, name: ['type', 'start', 'end'] });

  function selectType(newType: AppointmentType): void {
    const hasDefaultDuration = end === getDefaultEnd(type, start);
    if (hasDefaultDuration) setValue('end', getDefaultEnd(newType, start));
    setValue('type', newType, { shouldDirty: true });
  }

  function updateEnd(newStart: IsoInstant): void {
    setValue('end', shiftEnd({ type, start, end }, newStart));
    clearErrors('end');
  }

  return (
    <>
      {hasJobField && (
        <OpenJobField
          control={control}
          onSelect={(job) => selectType(DEFAULT_TYPE_BY_JOB_STATUS[job.status])}
        />
      )}
      <FieldFrame label="Type">
        <ChoiceChips
          accessibilityLabel="Type"
          options={TYPE_OPTIONS}
          value={type}
          onChange={selectType}
        />
      </FieldFrame>
      <DateField control={control} name="start" label="Start" mode="datetime" onPick={updateEnd} />
      <DateField control={control} name="end" label="End" mode="datetime" />
      <ChoiceField
        control={control}
        name="crewMemberIds"
        label="Crew"
        options={memberOptions}
        isMultiple
        isOptional
      />
    </>
  );
}
