import type { ReactNode } from 'react';

import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { emergencyNumberFormSchema } from './emergencyNumberSchema';

interface EmergencyNumberSheetProps {
  initialNumber: string;
  onClose: () => void;
}

export function EmergencyNumberSheet({
  initialNumber,
  onClose,
}: EmergencyNumberSheetProps): ReactNode {
  const form = useAppForm(emergencyNumberFormSchema, { emergencyNumber: initialNumber });
  const enqueueMutations = useEnqueueMutations();
  return (
    <FormSheet
      title="Emergency number"
      form={form}
      saveLabel="Save number"
      onSave={(payload) => enqueueMutations([{ type: 'saveTeam', payload }])}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="emergencyNumber"
        label="Number to call"
        kind="phone"
        hint="The emergency card dials this on everyone’s phone. Check that it’s right for where you work."
      />
    </FormSheet>
  );
}
