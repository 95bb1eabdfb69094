import type { ReactNode } from 'react';
import * as v from 'valibot';

import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useSaveInput } from '../../components/form/useSaveInput';
import { sitePhotoFields, type SitePhoto } from '../../domain/records/job';

const captionFormSchema = v.object({ caption: sitePhotoFields.caption });

interface CaptionSheetProps {
  sitePhoto: SitePhoto;
  onClose: () => void;
}

export function CaptionSheet({
  sitePhoto: { id, caption },
  onClose,
}: CaptionSheetProps): ReactNode {
  const form = useAppForm(captionFormSchema, { caption });
  const saveInput = useSaveInput();
  return (
    <FormSheet
      title="What does this show?"
      form={form}
      saveLabel="Save caption"
      onSave={(values) => saveInput([{ type: 'saveSitePhoto', payload: { id, ...values } }])}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="caption"
        label="Caption"
        placeholder="Cavity at the main fork"
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
