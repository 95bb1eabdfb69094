import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { ChoiceChips, MultiChoiceChips } from '../../components/Chips';
import { useMemberOptions } from '../../components/form/chipOptions';
import { FieldFrame } from '../../components/form/FieldFrame';
import { InputBox, type InputBoxProps } from '../../components/form/InputBox';
import { Section } from '../../components/Section';
import { describeFormIssue } from '../../core/formSchemas';
import { SPACE } from '../../core/theme/metrics';
import { noteSchema } from '../../domain/fieldSchemas';
import type { Assessment } from '../../domain/records/assessment';
import { EMERGENCY_LABELS } from './emergencyLabels';
import { selectMissingDetails } from './emergencySuggestion';
import { EmergencySuggestionCard } from './EmergencySuggestionCard';
import type { AssessmentEditor } from './useAssessmentEditor';

const WEATHER_OPTIONS = ['Dry', 'Rain', 'Calm', 'Breezy', 'Windy', 'Hot', 'Cold', 'Icy'].map(
  (label) => ({ value: label, label }),
);
const NOBODY_OPTION = { value: null, label: 'Nobody', isPinned: true };

interface DraftTextFieldProps extends InputBoxProps {
  editor: AssessmentEditor;
  name: 'emergencyPlan' | 'hospital' | 'weather';
}

/** `children` go between the label and the input. */
function DraftTextField({ editor, name, children, ...inputProps }: DraftTextFieldProps): ReactNode {
  const text = editor.draft[name];
  const [issue] = v.safeParse(noteSchema, text).issues ?? [];
  return (
    <FieldFrame label={EMERGENCY_LABELS[name]} errorMessage={issue && describeFormIssue(issue)}>
      {children}
      <InputBox
        aria-label={EMERGENCY_LABELS[name]}
        value={text}
        hasError={issue !== undefined}
        onChangeText={(typedText) => editor.stageEdits({ [name]: typedText })}
        {...inputProps}
      />
    </FieldFrame>
  );
}

function RescueClimberField({
  editor: { draft, commitEdits },
}: {
  editor: AssessmentEditor;
}): ReactNode {
  const options = useMemberOptions();
  return (
    <FieldFrame label={EMERGENCY_LABELS.rescueClimberId}>
      <ChoiceChips
        accessibilityLabel={EMERGENCY_LABELS.rescueClimberId}
        options={draft.rescueClimberId ? [...options, NOBODY_OPTION] : options}
        value={draft.rescueClimberId}
        onChange={(rescueClimberId) => commitEdits({ rescueClimberId })}
      />
    </FieldFrame>
  );
}

export function EmergencyFields({ editor }: { editor: AssessmentEditor }): ReactNode {
  const { draft, commitEdits } = editor;
  // The card keeps its height while an input has focus, so that typing does not move the input.
  const [draftAtFocus, setDraftAtFocus] = useState<Assessment | null>(null);
  const textFieldProps = {
    editor,
    onFocus: () => setDraftAtFocus(draft),
    onBlur: () => {
      setDraftAtFocus(null);
      return commitEdits();
    },
  };

  return (
    <Section title="Emergency details">
      <View style={styles.fields}>
        <EmergencySuggestionCard
          draft={draftAtFocus ?? draft}
          onAccept={(details) => commitEdits(selectMissingDetails(details, draft))}
        />
        <DraftTextField
          {...textFieldProps}
          name="emergencyPlan"
          placeholder="Who calls, where to meet the ambulance, where the rescue kit is"
          multiline
        />
        <DraftTextField
          {...textFieldProps}
          name="hospital"
          placeholder="With an emergency department"
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <RescueClimberField editor={editor} />
        <DraftTextField
          {...textFieldProps}
          name="weather"
          placeholder="Or describe it"
          enterKeyHint="done"
        >
          <MultiChoiceChips
            title={EMERGENCY_LABELS.weather}
            options={WEATHER_OPTIONS}
            values={draft.weather.trim().split(/,\s+/).filter(Boolean)}
            onChange={(conditions) => commitEdits({ weather: conditions.join(', ') })}
          />
        </DraftTextField>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.lg } });
