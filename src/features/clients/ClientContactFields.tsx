import type { ReactNode } from 'react';

import { TextField } from '../../components/form/TextField';
import type { ClientForm } from './useClientForm';

export function ClientContactFields({ control }: Pick<ClientForm, 'control'>): ReactNode {
  return (
    <>
      <TextField control={control} name="name" label="Client name" kind="name" />
      <TextField control={control} name="phone" label="Phone" kind="phone" isOptional />
      <TextField control={control} name="email" label="Email" kind="email" isOptional />
      <TextField control={control} name="address" label="Address" kind="address" isOptional />
    </>
  );
}
