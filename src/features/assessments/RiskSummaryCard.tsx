import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StepBar } from '../../components/progressBars';
import { formatRiskScore } from '../../core/labels';
import { SPACE } from '../../core/theme/metrics';
import { getRiskTone } from '../../core/theme/statusTones';
import {
  countCheckedGroups,
  describeProgress,
  findHighestScore,
  type HazardGroup,
} from './hazardGroups';
import { RiskMatrix } from './RiskMatrix';

export function RiskSummaryCard({ groups }: { groups: readonly HazardGroup[] }): ReactNode {
  const hazards = groups.flatMap((group) => group.hazards);
  const highestScore = findHighestScore(hazards);
  const tone = highestScore === null ? 'neutral' : getRiskTone(highestScore);
  // The `critical` text colour is readable only on its own fill.
  const textTone = tone === 'critical' ? 'danger' : tone;

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="section">Highest risk</AppText>
        <AppText variant="title" tone={textTone}>
          {highestScore === null ? 'No score' : formatRiskScore(highestScore)}
        </AppText>
        <AppText variant="secondary">{describeProgress(groups)}</AppText>
        <StepBar stepCount={groups.length} completedCount={countCheckedGroups(groups)} />
      </View>
      <RiskMatrix hazards={hazards} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  texts: { flex: 1, gap: SPACE.xs },
});
