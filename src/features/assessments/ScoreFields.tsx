import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { formatRiskScore } from '../../core/labels';
import { useAppTheme } from '../../core/theme/appTheme';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../core/theme/metrics';
import { getRiskTone } from '../../core/theme/statusTones';
import {
  calculateResidualScore,
  calculateRiskScore,
  isMissingControls,
} from '../../domain/rules/riskScore';
import { joinControls } from './hazardFormSchema';
import { RatingField } from './RatingField';
import type { HazardForm } from './useHazardForm';

function ScoreBanner({ score, message }: { score: number | null; message: string }): ReactNode {
  const tone = score === null ? 'neutral' : getRiskTone(score);
  const { fill } = useAppTheme().palette.tones[tone];
  return (
    <View accessible aria-live="polite" style={[styles.banner, { backgroundColor: fill }]}>
      {score !== null && (
        <AppText variant="dialogTitle" tone={tone}>
          {formatRiskScore(score)}
        </AppText>
      )}
      <AppText variant="emphasis" tone={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

interface ScoreFieldsProps {
  form: HazardForm;
  /** A report has no sign-off, so it does not require controls. */
  isReport: boolean;
}

function LiveScore({ form, isReport }: ScoreFieldsProps): ReactNode {
  const [likelihood, severity, selectedControls, customControls] = useWatch({
    control: form.control,
    name: ['likelihood', 'severity', 'selectedControls', 'customControls'],
  });
  if (likelihood === null || severity === null) {
    return <ScoreBanner score={null} message="Choose both to see the risk score." />;
  }
  const controls = joinControls({ selectedControls, customControls });
  const hazard = { likelihood, severity, controls };
  const isBlocking = !isReport && isMissingControls(hazard);
  return (
    <ScoreBanner
      score={calculateRiskScore(hazard)}
      message={isBlocking ? 'Needs controls before sign-off.' : 'Before controls'}
    />
  );
}

export function ScoreFields({ form, isReport }: ScoreFieldsProps): ReactNode {
  return (
    <>
      <RatingField form={form} name="likelihood" />
      <RatingField form={form} name="severity" />
      <LiveScore form={form} isReport={isReport} />
    </>
  );
}

export function ResidualScoreFields({ form }: { form: HazardForm }): ReactNode {
  const [residualLikelihood, residualSeverity] = useWatch({
    control: form.control,
    name: ['residualLikelihood', 'residualSeverity'],
  });
  const score = calculateResidualScore({ residualLikelihood, residualSeverity });
  const hasRating = residualLikelihood !== null || residualSeverity !== null;

  function clearRatings(): void {
    form.setValue('residualLikelihood', null, { shouldDirty: true });
    form.setValue('residualSeverity', null, { shouldDirty: true });
    form.clearErrors(['residualLikelihood', 'residualSeverity']);
  }

  return (
    <Section
      title="Risk after controls · Optional"
      action={
        hasRating && {
          label: 'Clear',
          accessibilityLabel: 'Clear risk after controls',
          onPress: clearRatings,
        }
      }
    >
      <View style={styles.fields}>
        <RatingField form={form} name="residualLikelihood" />
        <RatingField form={form} name="residualSeverity" />
        {score !== null && <ScoreBanner score={score} message="After controls" />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.md,
    minHeight: TOUCH_TARGET.large,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  message: { flexGrow: 1, flexBasis: 100 },
  fields: { gap: SPACE.lg },
});
