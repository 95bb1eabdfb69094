import { createContext } from 'react';

import type { Formatter } from '../core/formatter';
import { useRequiredContext } from '../core/useRequiredContext';

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
