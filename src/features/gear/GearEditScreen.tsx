import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { DeferredContent } from '../../components/DeferredContent';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useFormRecord } from '../../components/form/useFormRecord';
import { useRecordId } from '../../components/form/useRecordId';
import { useSaveInput } from '../../components/form/useSaveInput';
import { showErrorToast, showToast } from '../../components/overlays/toast';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { goBack } from '../../components/screen/goBack';
import { OwnerOnly } from '../../components/screen/OwnerOnly';
import { GEAR_CATEGORY_LABELS } from '../../core/labels';
import { joinDetails } from '../../core/text';
import { GEAR_CATEGORIES, type GearItem } from '../../domain/records/gear';
import { useServices } from '../../services/servicesContext';
import { useCurrentDate } from '../../stores/clockStore';
import { useRecord } from '../../sync/workspaceHooks';
import { PhotoPickerField, usePhotoPicker } from '../photos';
import { FieldGroupHeading, KitField, ScheduleFields, SerialField } from './GearFields';
import {
  createGearInput,
  createGearInputFromTemplate,
  createGearFormSchema,
  type GearValues,
} from './gearFormSchemas';
import { MemberField } from './MemberField';

const CATEGORY_OPTIONS = GEAR_CATEGORIES.map((value) => ({
  value,
  label: GEAR_CATEGORY_LABELS[value].singular,
}));

interface GearEditFormProps {
  gearItem: GearItem | undefined;
  /** The item from which a new one copies its details. */
  template: GearItem | undefined;
  /** Shown under the serial number. */
  repeatOption: ReactNode;
  onSaved: (gearId: string) => void;
}

function GearEditForm({ gearItem, template, repeatOption, onSaved }: GearEditFormProps): ReactNode {
  const id = useRecordId(gearItem?.id);
  const saveInput = useSaveInput();
  const form = useAppForm(
    createGearFormSchema(useServices().locale, useCurrentDate()),
    gearItem ? createGearInput(gearItem) : createGearInputFromTemplate(template),
  );
  const { control, setValue } = form;
  const photoPicker = usePhotoPicker((photoId) =>
    setValue('photoId', photoId, { shouldDirty: true }),
  );

  async function saveGear(values: GearValues): Promise<boolean> {
    if (photoPicker.isPicking) {
      showErrorToast('The photo isn’t ready yet. Save again once it shows.');
      return false;
    }
    return saveInput([{ type: 'saveGearItem', payload: { id, ...values } }], () => {
      if (!gearItem) showToast(`Added ${joinDetails(values.name, values.serial)}`);
    });
  }

  return (
    <FormScreen
      title={gearItem ? 'Edit gear' : 'New gear'}
      form={form}
      saveLabel="Save gear"
      onSave={saveGear}
      onSaved={() => onSaved(id)}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Climbing line 45 m"
      />
      <ChoiceField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <SerialField control={control} gearId={id} />
      {repeatOption}
      <TextField
        control={control}
        name="manufacturer"
        label="Manufacturer"
        kind="name"
        isOptional
      />
      <TextField
        control={control}
        name="workingLoadLimit"
        label="Working load limit"
        placeholder="As marked, such as 800 kg"
        autoCapitalize="none"
        isOptional
      />
      <PhotoPickerField control={control} name="photoId" picker={photoPicker} />
      <DeferredContent>
        <FieldGroupHeading title="Inspection and service" />
        <ScheduleFields control={control} />
        <TextField control={control} name="notes" label="Service notes" kind="note" isOptional />
        <FieldGroupHeading title="Who uses it" />
        <KitField control={control} />
        <MemberField control={control} name="issuedToId" label="Issued to" nullLabel="Nobody" />
      </DeferredContent>
    </FormScreen>
  );
}

export function GearEditScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; templateId?: string }>();
  const [templateId, setTemplateId] = useState(params.templateId);
  const [isRepeating, setIsRepeating] = useState(false);
  const gearItem = useFormRecord('gearItem', params.id);
  const template = useRecord('gearItem', templateId);
  if (params.id !== undefined && gearItem === undefined) {
    return <DeletedRecordScreen title="Gear" />;
  }

  const repeatOption = templateId !== undefined && (
    <RowGroup>
      <CheckRow
        label="Add another after this one"
        isChecked={isRepeating}
        onChange={setIsRepeating}
      />
    </RowGroup>
  );
  return (
    <OwnerOnly>
      <GearEditForm
        key={templateId}
        {...{ gearItem, template, repeatOption }}
        onSaved={isRepeating ? setTemplateId : goBack}
      />
    </OwnerOnly>
  );
}
