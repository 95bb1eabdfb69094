import { useState } from 'react';

import { createFieldRegistry, focusNextInput } from '../../components/form/fieldRegistry';
import type { InputBoxProps } from '../../components/form/InputBox';

interface CalculatorInputs<Name extends string> {
  texts: Record<Name, string>;
  getInputProps: (name: Name, unit?: string) => InputBoxProps;
}

/** Holds a calculator's typed text. Nothing is submitted, so there is no form. */
export function useCalculatorInputs<Name extends string>(
  initialTexts: Record<Name, string>,
): CalculatorInputs<Name> {
  const [texts, setTexts] = useState(initialTexts);
  const [registry] = useState(createFieldRegistry);

  return {
    texts,
    getInputProps: (name, unit) => ({
      ref: (input) => {
        registry.inputs.set(name, input);
      },
      value: texts[name],
      suffix: unit,
      onChangeText: (text) => setTexts((currentTexts) => ({ ...currentTexts, [name]: text })),
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => focusNextInput(registry, name),
    }),
  };
}
