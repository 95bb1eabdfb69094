import type { ReactNode } from 'react';
import * as v from 'valibot';

import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { Notice } from '../../components/Notice';
import { OwnerOnly } from '../../components/screen/OwnerOnly';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { useFormatter } from '../../components/useFormatter';
import { useServices } from '../../services/servicesContext';
import { useTeam } from '../../sync/workspaceHooks';
import { createTeamFormEntries, CurrencyField, TaxRateField } from '../teamSetup';

function TeamEditForm(): ReactNode {
  const { name, currency, taxRatePct } = useTeam();
  const { formatDecimalInput } = useFormatter();
  const schema = v.object(createTeamFormEntries(useServices().locale));
  const form = useAppForm(schema, { name, currency, taxRatePct: formatDecimalInput(taxRatePct) });
  const enqueueMutations = useEnqueueMutations();

  return (
    <FormScreen
      title="Edit team"
      form={form}
      saveLabel="Save team"
      onSave={(payload) => enqueueMutations([{ type: 'saveTeam', payload }])}
    >
      <TextField control={form.control} name="name" label="Team name" kind="name" />
      <CurrencyField control={form.control} name="currency" />
      <TaxRateField control={form.control} name="taxRatePct" />
      <Notice message="Existing invoices keep their currency and tax rate. Quoted amounts take a new currency without being converted." />
    </FormScreen>
  );
}

export function TeamEditScreen(): ReactNode {
  return (
    <OwnerOnly>
      <TeamEditForm />
    </OwnerOnly>
  );
}
