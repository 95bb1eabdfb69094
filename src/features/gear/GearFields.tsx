import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChoiceChips } from '../../components/Chips';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { createSearch } from '../../core/text';
import { SPACE } from '../../core/theme/metrics';
import { useCurrentDate } from '../../stores/clockStore';
import { useTable } from '../../sync/workspaceHooks';
import type { GearInput, GearValues } from './gearFormSchemas';
import { listKits } from './gearScopes';
import { findSerialDuplicate } from './serials';
import { useGearEntries } from './GearEntriesProvider';

const MAX_KIT_SUGGESTION_COUNT = 6;

interface GearFieldProps {
  control: Control<GearInput, unknown, GearValues>;
}

export function FieldGroupHeading({ title }: { title: string }): ReactNode {
  return (
    <AppText variant="smallTitle" role="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

/** A repeated serial is only a warning, because makers mark some items with a batch number. */
export function SerialField({ control, gearId }: GearFieldProps & { gearId: string }): ReactNode {
  const serial = useWatch({ control, name: 'serial' });
  const duplicate = findSerialDuplicate(useTable('gearItem'), { id: gearId, serial });
  return (
    <>
      <TextField control={control} name="serial" label="Serial number" kind="code" isOptional />
      {duplicate && (
        <Notice
          tone="warning"
          message={`${duplicate.name} already has this serial number. Check that it isn’t the same item.`}
        />
      )}
    </>
  );
}

const searchKits = createSearch<{ name: string }>(({ name }) => [name]);

/** Takes a new kit's name as text, and suggests the kits that exist. */
export function KitField({ control }: GearFieldProps): ReactNode {
  const { value, onChange } = useController({ control, name: 'kitName' }).field;
  const kits = listKits(useGearEntries());
  const kitName = value ?? '';
  const suggestedKits = kits.length <= MAX_KIT_SUGGESTION_COUNT ? kits : searchKits(kits, kitName);
  const options = suggestedKits
    .slice(0, MAX_KIT_SUGGESTION_COUNT)
    .map(({ name }) => ({ value: name, label: name }));
  return (
    <>
      <TextField
        control={control}
        name="kitName"
        label="Kit"
        placeholder="Name the kit that it belongs to"
        isOptional
      />
      {options.length > 0 && (
        <ChoiceChips
          accessibilityLabel="Your kits"
          options={options}
          value={kitName}
          onChange={onChange}
        />
      )}
    </>
  );
}

export function ScheduleFields({ control }: GearFieldProps): ReactNode {
  const currentDate = useCurrentDate();
  const dateProps = { control, mode: 'date', isOptional: true } as const;
  const intervalProps = { control, kind: 'integer', suffix: 'days' } as const;
  return (
    <>
      <DateField {...dateProps} name="purchaseDate" label="Bought" maximumDate={currentDate} />
      <DateField {...dateProps} name="firstUseDate" label="First used" maximumDate={currentDate} />
      <TextField
        {...intervalProps}
        name="inspectionIntervalDays"
        label="Inspect every"
        hint="Counted from the last inspection, or else from first use or purchase. With no dates, it’s due straight away."
      />
      <TextField {...intervalProps} name="serviceIntervalDays" label="Service every" isOptional />
      <DateField
        {...dateProps}
        name="retireByDate"
        label="Retire by"
        hint="The end of its life, from the maker’s instructions. After this date it never shows OK."
      />
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACE.lg, marginBottom: -SPACE.xs } });
