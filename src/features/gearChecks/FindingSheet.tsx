import type { ReactNode } from 'react';
import * as v from 'valibot';

import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { Notice } from '../../components/Notice';
import { createRequiredSchema } from '../../core/formSchemas';
import { INSPECTION_RESULT_LABELS } from '../../core/labels';
import { joinDetails } from '../../core/text';
import { noteSchema } from '../../domain/fieldSchemas';
import type { DraftResult } from '../../domain/rules/inspectionDraft';
import { MISSING_FINDING_MESSAGE } from '../gear';
import type { ChecklistEntry } from './checklistEntries';

const findingSchema = v.object({
  notes: createRequiredSchema(noteSchema, MISSING_FINDING_MESSAGE),
});

export interface NoteRequest {
  entry: ChecklistEntry;
  result: 'monitor' | 'fail';
}

interface FindingSheetProps extends NoteRequest {
  onSave: (finding: DraftResult) => Promise<boolean>;
  onClear: () => void;
  onClose: () => void;
}

/** Takes the note that a Monitor or a Fail needs. */
export function FindingSheet({
  entry,
  result,
  onSave,
  onClear,
  onClose,
}: FindingSheetProps): ReactNode {
  const { gearItem, inspectionId, finding } = entry;
  const form = useAppForm(findingSchema, { notes: finding?.notes ?? '' });

  function clearResult(): void {
    onClear();
    onClose();
  }

  return (
    <FormSheet
      title={`${INSPECTION_RESULT_LABELS[result]}: ${joinDetails(gearItem.name, gearItem.serial)}`}
      form={form}
      saveLabel={result === 'fail' ? 'Fail and quarantine' : 'Save note'}
      saveVariant={result === 'fail' ? 'danger' : 'primary'}
      onSave={({ notes }) => onSave({ id: inspectionId, result, notes, resolvedFailureIds: [] })}
      onClose={onClose}
    >
      <TextField control={form.control} name="notes" label="What did you find?" kind="note" />
      {result === 'fail' && (
        <Notice
          tone="danger"
          message="A fail is recorded straight away. Only a later inspection can release the item."
        />
      )}
      {finding?.result === result && (
        <Button label="Clear this result" variant="text" size="standard" onPress={clearResult} />
      )}
    </FormSheet>
  );
}
