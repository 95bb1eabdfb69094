import { createContext } from 'react';
import type { TextInput, View } from 'react-native';

/** The fields of one form by name, in the order in which they first mounted. */
export interface FieldRegistry {
  frames: Map<string, View | null>;
  inputs: Map<string, TextInput | null>;
}

export const FieldRegistryContext = createContext<FieldRegistry | null>(null);

export function createFieldRegistry(): FieldRegistry {
  return { frames: new Map(), inputs: new Map() };
}

/** Moves the keyboard to the next text input, or closes it after the last. */
export function focusNextInput({ inputs }: FieldRegistry, name: string): void {
  const laterInputs = [...inputs.values()].slice([...inputs.keys()].indexOf(name) + 1);
  const nextInput = laterInputs.find((input) => input !== null);
  if (nextInput) nextInput.focus();
  else inputs.get(name)?.blur();
}
