import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RiskBadge } from '../../components/statusBadges';
import { splitControls } from '../../core/hazards';
import { HAZARD_CATEGORY_LABELS } from '../../core/labels';
import { SPACE } from '../../core/theme/metrics';
import type { Hazard } from '../../domain/records/assessment';
import { calculateResidualScore, calculateRiskScore } from '../../domain/rules/riskScore';

export function HazardCard({ hazard }: { hazard: Hazard }): ReactNode {
  const controls = splitControls(hazard.controls);
  const residualScore = calculateResidualScore(hazard);
  return (
    <Card>
      <View style={styles.scoreLine}>
        <AppText variant="section" style={styles.fill}>
          {HAZARD_CATEGORY_LABELS[hazard.category]}
        </AppText>
        <RiskBadge score={calculateRiskScore(hazard)} />
      </View>
      <AppText variant="smallTitle">{hazard.description}</AppText>
      {controls.length === 0 && <AppText variant="secondary">No controls recorded</AppText>}
      {controls.map((control, index) => (
        <View key={index} style={styles.control}>
          <AppText aria-hidden>•</AppText>
          <AppText style={styles.fill}>{control}</AppText>
        </View>
      ))}
      {residualScore !== null && (
        <View accessible style={styles.scoreLine}>
          <AppText variant="secondary" style={styles.fill}>
            Risk after controls
          </AppText>
          <RiskBadge score={residualScore} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  scoreLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  control: { flexDirection: 'row', gap: SPACE.sm },
  fill: { flex: 1 },
});
