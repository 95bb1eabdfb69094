import * as v from 'valibot';

import { useAppForm, type AppForm } from '../../components/form/useAppForm';
import {
  inviteCodeSchema,
  type CreateTeamRequest,
  type JoinTeamRequest,
} from '../../domain/api/teamSchemas';
import { useServices } from '../../services/servicesContext';
import { displayNameFormSchema } from '../account';
import { createTeamFormEntries } from './teamFormSchemas';

const inputSchema = v.object({
  mode: v.picklist(['create', 'join']),
  displayName: v.nullable(v.string()),
  name: v.nullable(v.string()),
  currency: v.nullable(v.string()),
  taxRatePct: v.string(),
  inviteCode: v.string(),
});

type TeamSetupInput = v.InferInput<typeof inputSchema>;
type TeamSetupValues =
  ({ mode: 'create' } & CreateTeamRequest) | ({ mode: 'join' } & JoinTeamRequest);

const omittedNameSchema = v.pipe(
  v.nullable(v.string()),
  v.transform(() => undefined),
);

/** One form for both modes, so that switching `mode` keeps the input. */
export function useTeamSetupForm(
  initialMode: TeamSetupInput['mode'],
  isNameRequired: boolean,
): AppForm<TeamSetupInput, TeamSetupValues> {
  const { locale } = useServices();
  const displayName = isNameRequired ? displayNameFormSchema : omittedNameSchema;
  const inviteCode = v.message(inviteCodeSchema, 'Enter the code from your team’s owner');
  const schema: v.GenericSchema<TeamSetupInput, TeamSetupValues> = v.variant('mode', [
    v.object({
      ...inputSchema.entries,
      mode: v.literal('create'),
      displayName,
      ...createTeamFormEntries(locale),
    }),
    v.object({ ...inputSchema.entries, mode: v.literal('join'), displayName, inviteCode }),
  ]);
  return useAppForm(schema, {
    mode: initialMode,
    displayName: '',
    name: '',
    currency: locale.currencyCode,
    taxRatePct: '',
    inviteCode: '',
  });
}
