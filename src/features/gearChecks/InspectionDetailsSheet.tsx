import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { FormSheet } from '../../components/form/FormSheet';
import { useAppForm } from '../../components/form/useAppForm';
import { useCurrentDate } from '../../stores/clockStore';
import {
  createInspectionDetailsSchema,
  InspectionDetailsFields,
  type InspectionDetails,
} from '../gear';

interface InspectionDetailsSheetProps {
  title: string;
  saveLabel: string;
  initialDetails: InspectionDetails;
  onSave: (details: InspectionDetails) => Promise<boolean>;
  onClose: () => void;
  children?: ReactNode;
}

export function InspectionDetailsSheet({
  initialDetails: { date, inspectorId, inspectorName },
  children,
  ...sheetProps
}: InspectionDetailsSheetProps): ReactNode {
  const schema = createInspectionDetailsSchema(useCurrentDate());
  const form = useAppForm(schema, { date, inspectorId, inspectorName: inspectorName ?? '' });
  return (
    <FormSheet {...sheetProps} form={form}>
      <FormProvider {...form}>
        <InspectionDetailsFields />
      </FormProvider>
      {children}
    </FormSheet>
  );
}
