import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useWatch } from 'react-hook-form';

import { RowGroup } from '../../components/Card';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useFormRecord } from '../../components/form/useFormRecord';
import { useRecordId } from '../../components/form/useRecordId';
import { useSaveInput } from '../../components/form/useSaveInput';
import { Notice } from '../../components/Notice';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { useFormatter } from '../../components/useFormatter';
import type { GearItem } from '../../domain/records/gear';
import { useServices } from '../../services/servicesContext';
import { useCurrentDate } from '../../stores/clockStore';
import { useCurrentMember } from '../../sync/workspaceHooks';
import { GearSummaryRow } from './GearItemRow';
import { InspectionDetailsFields } from './InspectionDetailsFields';
import { createInspectionFormSchema, type InspectionValues } from './inspectionFormSchemas';
import { planQuarantineRelease } from './quarantineRelease';
import { ResultButtons } from './ResultButtons';
import { useGearEntry } from './useGearEntry';

function InspectionEditForm({ gearItem }: { gearItem: GearItem }): ReactNode {
  const entry = useGearEntry(gearItem);
  const { status, unresolvedFailures } = entry;
  const id = useRecordId();
  const { haptics } = useServices();
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const saveInput = useSaveInput();
  // A failure that syncs in while the form is open could be missed, so it is never resolved here.
  const [seenFailures] = useState(unresolvedFailures);
  const form = useAppForm(createInspectionFormSchema(currentDate), {
    result: null,
    notes: '',
    date: currentDate,
    inspectorId: useCurrentMember().id,
    inspectorName: '',
  });
  const { control } = form;
  const { field, fieldState } = useController({
    control,
    name: 'result',
    rules: { deps: 'notes' },
  });
  const { value: result, onChange: setResult } = field;
  const date = useWatch({ control, name: 'date' });
  const release = planQuarantineRelease(
    unresolvedFailures,
    { kind: 'periodic', date, seenFailures },
    formatter,
  );

  function saveInspection(values: InspectionValues): Promise<boolean> {
    const resolvedFailureIds = values.result === 'pass' ? release.resolvedFailureIds : [];
    const payload = { ...values, id, gearId: gearItem.id, resolvedFailureIds };
    return saveInput([{ type: 'addGearInspection', payload }], () => {
      if (values.result === 'fail') haptics.playWarning();
    });
  }

  return (
    <FormScreen
      title="New inspection"
      form={form}
      saveLabel="Save inspection"
      onSave={saveInspection}
    >
      <RowGroup>
        <GearSummaryRow entry={entry} />
      </RowGroup>
      <FieldFrame name="result" label="Result" errorMessage={fieldState.error?.message}>
        <ResultButtons value={result} onPress={setResult} />
      </FieldFrame>
      {result === 'pass' && status === 'quarantined' && (
        <Notice
          tone={release.isReleased ? 'warning' : 'danger'}
          title={release.isReleased ? 'Releases it from quarantine' : 'It stays quarantined'}
          message={release.message}
        />
      )}
      {result === 'fail' && (
        <Notice
          tone="danger"
          message="A fail quarantines this item for the whole team until it passes a later inspection."
        />
      )}
      <TextField
        control={control}
        name="notes"
        label="Notes"
        kind="note"
        placeholder="What you found, and where"
        isOptional={result === 'pass'}
      />
      <FormProvider {...form}>
        <InspectionDetailsFields />
      </FormProvider>
    </FormScreen>
  );
}

export function InspectionEditScreen(): ReactNode {
  const { gearId } = useLocalSearchParams<{ gearId: string }>();
  const gearItem = useFormRecord('gearItem', gearId);
  return gearItem ? (
    <InspectionEditForm gearItem={gearItem} />
  ) : (
    <DeletedRecordScreen title="Gear" />
  );
}
