import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { RowGroup } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { FieldFrame } from '../../components/form/FieldFrame';
import { TextField } from '../../components/form/TextField';
import { listSuggestedControls } from './hazardLibrary';
import type { HazardForm } from './useHazardForm';

export function ControlFields({ form: { control } }: { form: HazardForm }): ReactNode {
  const [category, description] = useWatch({ control, name: ['category', 'description'] });
  const { value: selectedControls, onChange } = useController({
    control,
    name: 'selectedControls',
  }).field;
  // A selected control stays listed when a new category or description changes the suggestions.
  const labels = [
    ...new Set([...listSuggestedControls(category, description ?? ''), ...selectedControls]),
  ];

  function setSelected(label: string, isSelected: boolean): void {
    const otherControls = selectedControls.filter((otherLabel) => otherLabel !== label);
    onChange(isSelected ? [...otherControls, label] : otherControls);
  }

  return (
    <>
      {labels.length > 0 && (
        <FieldFrame label="Control measures">
          <RowGroup>
            {labels.map((label) => (
              <CheckRow
                key={label}
                label={label}
                isChecked={selectedControls.includes(label)}
                onChange={(isChecked) => setSelected(label, isChecked)}
              />
            ))}
          </RowGroup>
        </FieldFrame>
      )}
      <TextField
        control={control}
        name="customControls"
        label="Your own controls"
        kind="note"
        placeholder="One on each line"
        isOptional
      />
    </>
  );
}
