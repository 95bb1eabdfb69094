import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { rowStyles } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { joinDetails } from '../../core/text';
import { SPACE } from '../../core/theme/metrics';
import { INSPECTION_RESULT_TONES } from '../../core/theme/statusTones';
import type { InspectionResult } from '../../domain/records/gear';
import { GearSummaryRow, ResultButtons } from '../gear';
import { describeFinding, type ChecklistEntry } from './checklistEntries';

interface ChecklistRowProps {
  entry: ChecklistEntry;
  results: readonly InspectionResult[];
  onPress: (result: InspectionResult) => void;
}

export function ChecklistRow({ entry, results, onPress }: ChecklistRowProps): ReactNode {
  const { gearItem, finding, isRecorded } = entry;
  const description = describeFinding(entry);
  return (
    <>
      <GearSummaryRow entry={entry} />
      <View style={styles.controls}>
        {isRecorded && finding ? (
          <Notice tone={INSPECTION_RESULT_TONES[finding.result]} message={description} />
        ) : (
          <>
            <ResultButtons
              itemName={joinDetails(gearItem.name, gearItem.serial)}
              results={results}
              value={finding?.result ?? null}
              onPress={onPress}
            />
            {description !== '' && (
              <AppText variant="emphasis" tone="warning" numberOfLines={3}>
                {description}
              </AppText>
            )}
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACE.sm,
    paddingHorizontal: rowStyles.row.paddingHorizontal,
    paddingBottom: SPACE.md,
  },
});
