import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import type { FieldProps } from '../../components/form/fieldProps';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/TextField';
import { useServices } from '../../services/servicesContext';
import { formatCurrencyName, listCurrencyOptions } from './currencyOptions';

type FieldBinding<Input extends FieldValues, Output> = Pick<
  FieldProps<Input, Output>,
  'control' | 'name'
>;

export function CurrencyField<Input extends FieldValues, Output>(
  binding: FieldBinding<Input, Output>,
): ReactNode {
  const { locale } = useServices();
  const selectedCode = useWatch(binding);
  return (
    <PickerField
      {...binding}
      label="Currency"
      placeholder="Choose a currency"
      searchLabel="Search currencies"
      listOptions={() => listCurrencyOptions([locale.currencyCode, selectedCode])}
      getLabel={(code) => (code ? formatCurrencyName(code) : undefined)}
    />
  );
}

export function TaxRateField<Input extends FieldValues, Output>(
  binding: FieldBinding<Input, Output>,
): ReactNode {
  return (
    <TextField
      {...binding}
      label="Tax rate"
      kind="decimal"
      suffix="%"
      hint="VAT, GST or sales tax. Enter 0 if you charge none."
    />
  );
}
