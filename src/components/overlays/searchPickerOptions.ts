import { createSearch } from '../../core/text';

export const searchPickerOptions = createSearch<{ label: string; description?: string }>(
  ({ label, description }) => [label, description],
);
