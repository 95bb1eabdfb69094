import type { ReactNode } from 'react';
import * as v from 'valibot';

import { FormSheet } from '../../components/form/FormSheet';
import { useAppForm } from '../../components/form/useAppForm';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { useCurrentMember } from '../../sync/workspaceHooks';
import { DisplayNameField, displayNameFormSchema } from '../account';

const profileFormSchema = v.object({ displayName: displayNameFormSchema });

export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { displayName } = useCurrentMember();
  const form = useAppForm(profileFormSchema, { displayName });
  const enqueueMutations = useEnqueueMutations();
  return (
    <FormSheet
      title="Change your name"
      form={form}
      saveLabel="Save name"
      onSave={(payload) => enqueueMutations([{ type: 'saveMemberProfile', payload }])}
      onClose={onClose}
    >
      <DisplayNameField control={form.control} name="displayName" />
    </FormSheet>
  );
}
