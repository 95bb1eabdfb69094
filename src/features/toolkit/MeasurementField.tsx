import { useState, type ReactNode } from 'react';

import { Columns } from '../../components/Columns';
import { FieldFrame } from '../../components/form/FieldFrame';
import { InputBox, type InputBoxProps } from '../../components/form/InputBox';
import type { Measurement } from './measurements';

interface MeasurementFieldProps {
  label: string;
  labelDetail?: string;
  measurement: Measurement;
  /** One input, or two for feet and inches. */
  inputs: InputBoxProps[];
}

export function MeasurementField({
  label,
  labelDetail,
  measurement,
  inputs,
}: MeasurementFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  // A focused value below the range can be incomplete ("1" of "1000"), so it gets only a hint.
  const isIncomplete = isFocused && measurement.isBelowRange;
  const errorMessage = isIncomplete ? undefined : measurement.errorMessage;

  return (
    <FieldFrame {...{ label, labelDetail, errorMessage }} hint={measurement.errorMessage}>
      <Columns>
        {inputs.map((inputProps, index) => (
          <InputBox
            key={index}
            aria-label={label}
            inputMode="decimal"
            selectTextOnFocus
            hasError={errorMessage !== undefined}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            {...inputProps}
          />
        ))}
      </Columns>
    </FieldFrame>
  );
}
