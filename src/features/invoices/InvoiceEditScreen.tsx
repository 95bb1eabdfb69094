import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch, type FieldErrors } from 'react-hook-form';
import * as v from 'valibot';

import { Columns } from '../../components/Columns';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useFormRecord } from '../../components/form/useFormRecord';
import { useRecordId } from '../../components/form/useRecordId';
import { useSaveInput } from '../../components/form/useSaveInput';
import { showErrorToast, showToast } from '../../components/overlays/toast';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { goBack } from '../../components/screen/goBack';
import { OwnerOnly } from '../../components/screen/OwnerOnly';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { createTaxRateSchema } from '../../core/formSchemas';
import type { Invoice, InvoiceValues } from '../../domain/records/invoice';
import type { Job } from '../../domain/records/job';
import { useServices } from '../../services/servicesContext';
import { useRecord, useTeam } from '../../sync/workspaceHooks';
import { ClientField } from '../clients';
import { useExports } from '../exports';
import { InvoiceExportButtons } from './InvoiceExportButtons';
import {
  createInvoiceFormSchema,
  createInvoiceInput,
  listQuoteLines,
  type InvoiceInput,
} from './invoiceForm';
import { InvoiceJobField } from './InvoiceJobField';
import { InvoiceLinesField } from './InvoiceLinesField';
import { InvoiceTotalsCard } from './InvoiceTotalsCard';

interface InvoiceEditFormProps {
  initialInvoice: Invoice | undefined;
  initialJob: Job | undefined;
}

function showFirstError(errors: FieldErrors<InvoiceInput>): void {
  showErrorToast(Object.values(errors)[0]?.message ?? 'Finish the invoice first');
}

function InvoiceEditForm({ initialInvoice, initialJob }: InvoiceEditFormProps): ReactNode {
  const { clock, locale } = useServices();
  const team = useTeam();
  const id = useRecordId(initialInvoice?.id);
  // Share saves without closing the form, so a new invoice can be stored while it is open.
  const invoice = useRecord('invoice', id) ?? initialInvoice;
  const { previewInvoicePdf, shareInvoicePdf } = useExports();
  const enqueueMutations = useEnqueueMutations();
  const saveInput = useSaveInput();
  const form = useAppForm(
    createInvoiceFormSchema(locale),
    createInvoiceInput({ invoice, job: initialJob, team, locale }, clock.getCurrentTime()),
  );
  const { control } = form;
  const [jobId = null, lines, taxRateText] = useWatch({
    control,
    name: ['jobId', 'lines', 'taxRatePct'],
  });
  const job = useRecord('job', jobId);
  const taxRate = v.safeParse(createTaxRateSchema(locale), taxRateText);
  const { currency } = invoice ?? team;

  function selectJob(selectedJob: Job | undefined): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('jobId', selectedJob?.id ?? null, options);
    if (selectedJob === undefined || invoice !== undefined) return;

    form.setValue('clientId', selectedJob.clientId, options);
    const { isTouched, invalid } = form.getFieldState('lines');
    if (!isTouched)
      form.setValue('lines', listQuoteLines(selectedJob), { shouldValidate: invalid });
  }

  function buildPayload(values: InvoiceValues): InvoiceValues & { id: string } {
    return { id, ...values, jobId: job?.id ?? null };
  }

  function previewInvoice(values: InvoiceValues): void {
    void previewInvoicePdf(id, buildPayload(values));
  }

  async function saveAndShareInvoice(values: InvoiceValues): Promise<void> {
    if (!(await enqueueMutations([{ type: 'saveInvoice', payload: buildPayload(values) }]))) return;
    form.reset(form.getValues());
    showToast('Invoice saved');
    await shareInvoicePdf(id);
  }

  return (
    <FormScreen
      title={invoice ? `Edit ${invoice.number ?? 'invoice'}` : 'New invoice'}
      form={form}
      saveLabel="Save invoice"
      onSave={(values) => saveInput([{ type: 'saveInvoice', payload: buildPayload(values) }])}
      onSaved={initialInvoice ? goBack : () => router.replace(`/invoices/${id}`)}
    >
      <InvoiceJobField jobId={jobId} onSelect={selectJob} />
      <ClientField control={control} name="clientId" />
      <Columns minColumnWidth={156}>
        <DateField control={control} name="issueDate" label="Issue date" mode="date" />
        <TextField control={control} name="taxRatePct" label="Tax rate" kind="decimal" suffix="%" />
      </Columns>
      <InvoiceLinesField control={control} currency={currency} />
      <InvoiceTotalsCard
        lines={lines}
        currency={currency}
        taxRatePct={taxRate.success ? taxRate.output : null}
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        kind="note"
        placeholder="Order number, what isn’t included…"
        hint="Printed on the invoice."
        isOptional
      />
      <InvoiceExportButtons
        onPreview={form.handleSubmit(previewInvoice, showFirstError)}
        onShare={form.handleSubmit(saveAndShareInvoice, showFirstError)}
        isSecondary
      />
    </FormScreen>
  );
}

export function InvoiceEditScreen(): ReactNode {
  const { id, jobId } = useLocalSearchParams<{ id?: string; jobId?: string }>();
  const invoice = useFormRecord('invoice', id);
  const job = useRecord('job', jobId);
  const isDeleted = id !== undefined && invoice === undefined;
  return (
    <OwnerOnly>
      {isDeleted ? (
        <DeletedRecordScreen title="Invoice" />
      ) : (
        <InvoiceEditForm initialInvoice={invoice} initialJob={job} />
      )}
    </OwnerOnly>
  );
}
