import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { ChoiceChips, type ChipOption } from '../../components/Chips';
import { formatCount } from '../../core/text';
import type { DateOrder } from './parser/dateCells';
import type { ImportError } from './parser/importErrors';
import type { GearCsvOptions } from './parser/parseGearCsv';

interface QuestionProps {
  errors: readonly ImportError[];
  options: GearCsvOptions;
  onChange: (options: GearCsvOptions) => void;
}

const DATE_ORDER_OPTIONS: ChipOption<DateOrder | undefined>[] = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
];

// Each question stays after it is answered, so that the answer can be changed.

export function DateOrderQuestion({ errors, options, onChange }: QuestionProps): ReactNode {
  const error = errors.find(({ code }) => code === 'ambiguous_date');
  if (error === undefined && options.dateOrder === undefined) return null;
  return (
    <Card>
      <AppText variant="rowTitle" role="heading">
        Which comes first in your dates?
      </AppText>
      <AppText variant="secondary" tone={error && 'warning'}>
        {error ? `In row ${error.row}, ${error.message}` : 'Check that the dates below look right.'}
      </AppText>
      <ChoiceChips
        accessibilityLabel="Date order"
        options={DATE_ORDER_OPTIONS}
        value={options.dateOrder}
        onChange={(dateOrder) => onChange({ ...options, dateOrder })}
      />
    </Card>
  );
}

export function CategoryQuestion({ errors, options, onChange }: QuestionProps): ReactNode {
  const rowCount = errors.filter(({ code }) => code === 'unknown_category').length;
  const hasFallback = options.fallbackCategory !== undefined;
  if (rowCount === 0 && !hasFallback) return null;
  return (
    <RowGroup>
      <CheckRow
        label="Put unknown categories under Other"
        description={
          hasFallback
            ? 'You can change each one later'
            : `Fixes ${formatCount(rowCount, 'problem')}`
        }
        isChecked={hasFallback}
        onChange={(isChecked) =>
          onChange({ ...options, fallbackCategory: isChecked ? 'other' : undefined })
        }
      />
    </RowGroup>
  );
}
