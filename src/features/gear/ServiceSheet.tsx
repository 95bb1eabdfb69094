import type { ReactNode } from 'react';
import * as v from 'valibot';

import { DateField } from '../../components/form/DateField';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useRecordId } from '../../components/form/useRecordId';
import { useSaveInput } from '../../components/form/useSaveInput';
import { showToast } from '../../components/overlays/toast';
import { createRequiredSchema } from '../../core/formSchemas';
import { gearServiceFields, type GearService } from '../../domain/records/gear';
import { useCurrentDate } from '../../stores/clockStore';
import { useCurrentMember } from '../../sync/workspaceHooks';
import { createPastDateSchema } from './gearFormSchemas';

interface ServiceSheetProps {
  gearId: string;
  onClose: () => void;
}

export function ServiceSheet({ gearId, onClose }: ServiceSheetProps): ReactNode {
  const id = useRecordId();
  const currentDate = useCurrentDate();
  const saveInput = useSaveInput();
  const schema = v.object({
    date: createPastDateSchema(currentDate),
    servicedBy: createRequiredSchema(gearServiceFields.servicedBy, 'Enter a person or a workshop'),
    notes: createRequiredSchema(gearServiceFields.notes, 'Say what was done'),
  });
  const form = useAppForm(schema, {
    date: currentDate,
    servicedBy: useCurrentMember().displayName,
    notes: '',
  });
  const { control } = form;

  function saveService(values: Omit<GearService, 'id' | 'gearId'>): Promise<boolean> {
    const payload = { id, gearId, ...values };
    return saveInput([{ type: 'addGearService', payload }], () => showToast('Service logged'));
  }

  return (
    <FormSheet
      title="Log a service"
      form={form}
      saveLabel="Save service"
      onSave={saveService}
      onClose={onClose}
    >
      <DateField
        control={control}
        name="date"
        label="Service date"
        mode="date"
        maximumDate={currentDate}
      />
      <TextField control={control} name="servicedBy" label="Serviced by" kind="name" />
      <TextField
        control={control}
        name="notes"
        label="What was done"
        kind="note"
        hint="A service doesn’t count as an inspection or release a quarantine."
      />
    </FormSheet>
  );
}
