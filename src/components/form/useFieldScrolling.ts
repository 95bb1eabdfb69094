import { useRef, useState, type RefObject } from 'react';
import { get, type FieldErrors } from 'react-hook-form';
import type { ScrollView, View } from 'react-native';

import { useServices } from '../../services/servicesContext';
import { createFieldRegistry, type FieldRegistry } from './fieldRegistry';

interface FieldScrolling {
  registry: FieldRegistry;
  /** For the view that contains the fields, at the top of the scroll view. */
  fieldsRef: RefObject<View | null>;
  scrollToFirstError: (errors: FieldErrors) => void;
  scrollToFocusedField: () => void;
}

export function useFieldScrolling(scrollViewRef: RefObject<ScrollView | null>): FieldScrolling {
  const { haptics } = useServices();
  const [registry] = useState(createFieldRegistry);
  const fieldsRef = useRef<View>(null);

  function scrollToField(isTarget: (name: string) => unknown, animated: boolean): void {
    const [, frame] = [...registry.frames].find(([name, view]) => view && isTarget(name)) ?? [];
    if (fieldsRef.current === null) return;
    frame?.measureLayout(fieldsRef.current, (_x, y) => {
      scrollViewRef.current?.scrollTo({ y, animated });
    });
  }

  function scrollToFirstError(errors: FieldErrors): void {
    haptics.playWarning();
    scrollToField((name) => get(errors, name), true);
  }

  function scrollToFocusedField(): void {
    scrollToField((name) => registry.inputs.get(name)?.isFocused(), false);
  }

  return { registry, fieldsRef, scrollToFirstError, scrollToFocusedField };
}
