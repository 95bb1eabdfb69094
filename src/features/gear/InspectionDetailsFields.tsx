import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { useCurrentDate } from '../../stores/clockStore';
import type { InspectionDetailsInput } from './inspectionFormSchemas';
import { MemberField } from './MemberField';

/** The date and inspector fields. Forms of different shapes share them through `FormProvider`. */
export function InspectionDetailsFields(): ReactNode {
  const { control } = useFormContext<InspectionDetailsInput>();
  const inspectorId = useWatch({ control, name: 'inspectorId' });
  const currentDate = useCurrentDate();
  return (
    <>
      <DateField
        control={control}
        name="date"
        label="Inspection date"
        mode="date"
        maximumDate={currentDate}
      />
      <MemberField
        control={control}
        name="inspectorId"
        label="Inspector"
        nullLabel="Outside examiner"
      />
      {inspectorId === null && (
        <TextField control={control} name="inspectorName" label="Examiner’s name" kind="name" />
      )}
    </>
  );
}
