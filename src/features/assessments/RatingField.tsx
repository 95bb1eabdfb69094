import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Touchable } from '../../components/Touchable';
import { useAppTheme } from '../../core/theme/appTheme';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../core/theme/metrics';
import { useServices } from '../../services/servicesContext';
import type { HazardForm } from './useHazardForm';

// `word` must fit a fifth of a 320 dp screen.
const LIKELIHOOD_SCALE = [
  { rating: 1, word: 'Rare', meaning: 'Hardly ever happens' },
  { rating: 2, word: 'Unlikely', meaning: 'Not expected' },
  { rating: 3, word: 'Possible', meaning: 'Could happen' },
  { rating: 4, word: 'Likely', meaning: 'Will probably happen' },
  { rating: 5, word: 'Certain', meaning: 'Almost sure to happen' },
];

const SEVERITY_SCALE = [
  { rating: 1, word: 'Slight', meaning: 'A scratch or bruise' },
  { rating: 2, word: 'Minor', meaning: 'Needs first aid' },
  { rating: 3, word: 'Serious', meaning: 'Time off work' },
  { rating: 4, word: 'Major', meaning: 'Hospital or lasting injury' },
  { rating: 5, word: 'Fatal', meaning: 'Someone could die' },
];

const RATING_FIELDS = {
  likelihood: { label: 'Likelihood', scale: LIKELIHOOD_SCALE },
  severity: { label: 'Severity', scale: SEVERITY_SCALE },
  residualLikelihood: { label: 'Likelihood after controls', scale: LIKELIHOOD_SCALE },
  residualSeverity: { label: 'Severity after controls', scale: SEVERITY_SCALE },
};

interface RatingFieldProps {
  form: HazardForm;
  name: keyof typeof RATING_FIELDS;
}

export function RatingField({ form, name }: RatingFieldProps): ReactNode {
  const { palette } = useAppTheme();
  const { haptics } = useServices();
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange } = field;
  const { label, scale } = RATING_FIELDS[name];
  const selectedColors = { backgroundColor: palette.primary, borderColor: palette.primary };
  const unselectedColors = {
    backgroundColor: palette.surface,
    borderColor: fieldState.invalid ? palette.tones.danger.text : palette.outline,
  };

  function selectRating(rating: number): void {
    haptics.playSelection();
    onChange(rating);
  }

  return (
    <FieldFrame
      name={name}
      label={label}
      labelDetail={scale.find(({ rating }) => rating === value)?.meaning}
      errorMessage={fieldState.error?.message}
    >
      <View role="radiogroup" aria-label={label} style={styles.buttons}>
        {scale.map(({ rating, word }) => {
          const isSelected = rating === value;
          const tone = isSelected ? 'primary' : undefined;
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-label={`${label} ${rating}, ${word}`}
              aria-checked={isSelected}
              onPress={() => selectRating(rating)}
              style={[styles.button, isSelected ? selectedColors : unselectedColors]}
            >
              <AppText variant="smallTitle" tone={tone}>
                {rating}
              </AppText>
              <AppText variant="caption" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
                {word}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.xs },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET.large,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
