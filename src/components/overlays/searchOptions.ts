import { createSearch } from '../../core/text';

export const searchOptions = createSearch<{ label: string; description?: string }>(
  ({ label, description }) => [label, description],
);
