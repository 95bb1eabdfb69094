import * as v from 'valibot';

import {
  idSchema,
  nameSchema,
  optionalAddressSchema,
  optionalNoteSchema,
  optionalShortTextSchema,
} from '../fieldSchemas';

export const clientFields = {
  name: nameSchema,
  phone: optionalShortTextSchema,
  email: optionalShortTextSchema,
  address: optionalAddressSchema,
  notes: optionalNoteSchema,
};

export const clientSchema = v.object({ id: idSchema, teamId: idSchema, ...clientFields });

export type Client = v.InferOutput<typeof clientSchema>;
