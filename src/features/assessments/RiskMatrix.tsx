import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { sortByRisk } from '../../core/hazards';
import { formatRiskScore } from '../../core/labels';
import { useAppTheme } from '../../core/theme/appTheme';
import { SPACE } from '../../core/theme/metrics';
import type { Hazard } from '../../domain/records/assessment';
import { calculateRiskScore, getRiskLevel } from '../../domain/rules/riskScore';

const SEVERITY_COLUMNS = [1, 2, 3, 4, 5];
const LIKELIHOOD_ROWS = [5, 4, 3, 2, 1];
const CELL_SIZE = 23;
const CELL_GAP = 3;
const GRID_SIZE = 5 * CELL_SIZE + 4 * CELL_GAP;
const MARKER_SIZE = 17;

function MatrixCell({ score, hazardCount }: { score: number; hazardCount: number }): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View style={[styles.cell, { backgroundColor: palette.riskMatrix[getRiskLevel(score)] }]}>
      {hazardCount > 0 && (
        <View style={[styles.marker, { backgroundColor: palette.surface }]}>
          <AppText variant="badge" isCentered allowFontScaling={false}>
            {hazardCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** The five by five grid, with the number of hazards in each cell. */
export function RiskMatrix({ hazards }: { hazards: readonly Hazard[] }): ReactNode {
  const scores = sortByRisk(hazards).map((hazard) => formatRiskScore(calculateRiskScore(hazard)));

  function countHazards(likelihood: number, severity: number): number {
    return hazards.filter(
      (hazard) => hazard.likelihood === likelihood && hazard.severity === severity,
    ).length;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Risk matrix: ${scores.join(', ') || 'no hazards'}`}
      style={styles.row}
    >
      <View style={styles.verticalAxis}>
        <AppText variant="caption" isCentered allowFontScaling={false} style={styles.verticalLabel}>
          Likelihood
        </AppText>
      </View>
      <View style={styles.grid}>
        {LIKELIHOOD_ROWS.map((likelihood) => (
          <View key={likelihood} style={styles.row}>
            {SEVERITY_COLUMNS.map((severity) => (
              <MatrixCell
                key={severity}
                score={calculateRiskScore({ likelihood, severity })}
                hazardCount={countHazards(likelihood, severity)}
              />
            ))}
          </View>
        ))}
        <AppText variant="caption" isCentered allowFontScaling={false}>
          Severity
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: CELL_GAP },
  row: { flexDirection: 'row', gap: CELL_GAP },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    borderRadius: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    minWidth: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    justifyContent: 'center',
  },
  verticalAxis: {
    width: SPACE.lg,
    height: GRID_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  verticalLabel: { width: GRID_SIZE, transform: [{ rotate: '-90deg' }] },
});
