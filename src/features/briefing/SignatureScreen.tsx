import { useLocalSearchParams } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAppForm, type AppForm } from '../../components/form/useAppForm';
import { useFormRecord } from '../../components/form/useFormRecord';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { shortTextSchema } from '../../domain/fieldSchemas';
import type { Assessment } from '../../domain/records/assessment';
import { SignaturePad } from './SignaturePad';
import { hasDrawnLine, isPathFull } from './signaturePath';
import { useAcknowledgeBriefing } from './useAcknowledgeBriefing';
import { useAttendance } from './useAttendance';

const SUBCONTRACTOR_OPTION = { value: 'subcontractor', label: 'Someone else', isPinned: true };

const signaturePathSchema = v.pipe(v.string(), v.check(hasDrawnLine, 'Sign in the box'));

// `signer` is a member id, or the value of `SUBCONTRACTOR_OPTION`.
const signatureFormSchema = v.lazy((input) => {
  const isSubcontractor = v.is(v.object({ signer: v.literal(SUBCONTRACTOR_OPTION.value) }), input);
  return v.object({
    signer: v.pipe(v.string(), v.nonEmpty('Choose who is signing')),
    name: isSubcontractor ? v.pipe(shortTextSchema, v.nonEmpty('Enter your name')) : v.string(),
    signaturePath: signaturePathSchema,
  });
});

type SignatureValues = v.InferOutput<typeof signatureFormSchema>;

function SignatureField({ form }: { form: AppForm<SignatureValues, SignatureValues> }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'signaturePath' });
  const { value: path, onChange } = field;
  return (
    <>
      <FieldFrame
        name="signaturePath"
        label="Signature"
        hint={
          isPathFull(path) ? 'The box is full. Save it, or clear it and sign again.' : undefined
        }
        errorMessage={fieldState.error?.message}
      >
        <SignaturePad
          path={path}
          hasError={fieldState.invalid}
          onChange={(updatePath) => onChange(updatePath(form.getValues('signaturePath')))}
        />
      </FieldFrame>
      {path !== '' && (
        <Button
          label="Clear signature"
          glyph={Eraser}
          variant="card"
          size="standard"
          onPress={() => onChange('')}
        />
      )}
    </>
  );
}

function SignatureForm({ assessment }: { assessment: Assessment }): ReactNode {
  // The choices are fixed when the form opens, so that a sync cannot remove the chosen one.
  const [members] = useState(useAttendance(assessment).unbriefedMembers);
  const memberOptions = members.map(({ id, displayName }) => ({ value: id, label: displayName }));
  const acknowledgeBriefing = useAcknowledgeBriefing(assessment.id);
  const form = useAppForm(signatureFormSchema, {
    signer: members.length === 0 ? SUBCONTRACTOR_OPTION.value : '',
    name: '',
    signaturePath: '',
  });
  const signer = useWatch({ control: form.control, name: 'signer' });

  function saveSignature({ name, signaturePath }: SignatureValues): Promise<boolean> {
    const member = members.find(({ id }) => id === signer);
    return acknowledgeBriefing({
      memberId: member?.id ?? null,
      name: member?.displayName ?? name,
      signaturePath,
    });
  }

  return (
    <FormScreen
      title="Sign the briefing"
      form={form}
      saveLabel="Save signature"
      onSave={saveSignature}
    >
      <AppText>I’ve heard and understood the hazards, the controls and the emergency plan.</AppText>
      {members.length > 0 && (
        <ChoiceField
          control={form.control}
          name="signer"
          label="Who’s signing?"
          options={[...memberOptions, SUBCONTRACTOR_OPTION]}
        />
      )}
      {signer === SUBCONTRACTOR_OPTION.value && (
        <TextField
          control={form.control}
          name="name"
          label="Your name"
          kind="name"
          enterKeyHint="done"
        />
      )}
      <SignatureField form={form} />
    </FormScreen>
  );
}

export function SignatureScreen(): ReactNode {
  const { assessmentId } = useLocalSearchParams<{ assessmentId: string }>();
  const assessment = useFormRecord('assessment', assessmentId);
  if (assessment === undefined) return <DeletedRecordScreen title="Briefing" />;
  return <SignatureForm assessment={assessment} />;
}
