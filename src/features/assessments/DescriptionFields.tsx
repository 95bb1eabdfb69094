import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { listEnumOptions } from '../../components/form/chipOptions';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { HAZARD_CATEGORY_LABELS } from '../../core/labels';
import { SPACE } from '../../core/theme/metrics';
import { HAZARD_CATEGORIES, type Hazard } from '../../domain/records/assessment';
import type { HazardForm } from './useHazardForm';

const CATEGORY_OPTIONS = listEnumOptions(HAZARD_CATEGORIES, HAZARD_CATEGORY_LABELS);

interface DescriptionFieldsProps {
  form: HazardForm;
  initialHazard: Partial<Hazard>;
}

/** Shows the category and description as a heading when they are known, and as fields otherwise. */
export function DescriptionFields({
  form: { control },
  initialHazard: { category, description },
}: DescriptionFieldsProps): ReactNode {
  const [isEditable, setIsEditable] = useState(!description);
  return (
    <>
      {category === undefined ? (
        <ChoiceField control={control} name="category" label="Group" options={CATEGORY_OPTIONS} />
      ) : (
        <AppText variant="section">{HAZARD_CATEGORY_LABELS[category]}</AppText>
      )}
      {isEditable ? (
        <TextField
          control={control}
          name="description"
          label="What’s the hazard?"
          enterKeyHint="done"
          onSubmitEditing={() => Keyboard.dismiss()}
        />
      ) : (
        <View style={styles.heading}>
          <AppText variant="title" role="heading" style={styles.description}>
            {description}
          </AppText>
          <IconButton
            glyph={Pencil}
            accessibilityLabel="Reword hazard"
            onPress={() => setIsEditable(true)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACE.lg,
    marginBottom: -SPACE.xs,
  },
  description: { flex: 1 },
});
