import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { ChoiceChips, type ChipOption } from '../../components/Chips';
import { formatCount } from '../../core/text';
import type { ImportError } from './parser/importErrors';
import type { GearCsvOptions } from './parser/parseGearCsv';

interface QuestionProps {
  errors: readonly ImportError[];
  options: GearCsvOptions;
  onChange: (options: GearCsvOptions) => void;
}

interface AmbiguityQuestionProps<Answer> {
  title: string;
  /** The first error that the answer would resolve. */
  error: ImportError | undefined;
  options: ChipOption<Answer | undefined>[];
  value: Answer | undefined;
  onChange: (answer: Answer | undefined) => void;
}

function AmbiguityQuestion<Answer extends string>({
  title,
  error,
  ...chipProps
}: AmbiguityQuestionProps<Answer>): ReactNode {
  if (error === undefined && chipProps.value === undefined) return null;
  return (
    <Card>
      <AppText variant="rowTitle" role="heading">
        {title}
      </AppText>
      <AppText variant="secondary" tone={error && 'warning'}>
        {error ? `In row ${error.row}, ${error.message}` : 'Check that the items below look right.'}
      </AppText>
      <ChoiceChips accessibilityLabel={title} {...chipProps} />
    </Card>
  );
}

function CategoryQuestion({ errors, options, onChange }: QuestionProps): ReactNode {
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

/** Each question stays after it is answered, so that the answer can be changed. */
export function ImportQuestions({ errors, options, onChange }: QuestionProps): ReactNode {
  return (
    <>
      <AmbiguityQuestion
        title="Which comes first in your dates?"
        error={errors.find(({ code }) => code === 'ambiguous_date')}
        options={[
          { value: 'dayFirst', label: 'Day first' },
          { value: 'monthFirst', label: 'Month first' },
        ]}
        value={options.dateOrder}
        onChange={(dateOrder) => onChange({ ...options, dateOrder })}
      />
      <AmbiguityQuestion
        title="Are your intervals in months or days?"
        error={errors.find(({ code }) => code === 'ambiguous_interval')}
        options={[
          { value: 'months', label: 'Months' },
          { value: 'days', label: 'Days' },
        ]}
        value={options.intervalUnit}
        onChange={(intervalUnit) => onChange({ ...options, intervalUnit })}
      />
      <CategoryQuestion errors={errors} options={options} onChange={onChange} />
    </>
  );
}
