import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/icons/IconTile';
import { rowStyles } from '../../components/ListRow';
import { UnsentLabel } from '../../components/UnsentLabel';
import { useFormatter } from '../../components/useFormatter';
import { INSPECTION_RESULT_LABELS } from '../../core/labels';
import { formatCount, joinDetails } from '../../core/text';
import { INSPECTION_RESULT_TONES } from '../../core/theme/statusTones';
import type { GearInspection, GearService } from '../../domain/records/gear';
import { RESULT_GLYPHS } from './ResultButtons';

export type GearHistoryRecord = GearInspection | GearService;

function describeAttribution(record: GearHistoryRecord): string {
  if ('servicedBy' in record) return record.servicedBy;
  const resolvedCount = record.resolvedFailureIds.length;
  return joinDetails(
    record.inspectorName,
    record.kind === 'imported' ? 'Imported' : record.inspectorId === null && 'Outside examiner',
    resolvedCount > 0 && `Cleared ${formatCount(resolvedCount, 'fail')}`,
  );
}

/** Unlike `ListRow`, it never truncates, because the notes are shown nowhere else. */
export function GearHistoryRow({ record }: { record: GearHistoryRecord }): ReactNode {
  const { formatDate } = useFormatter();
  const result = 'result' in record ? record.result : null;
  const tone = result ? INSPECTION_RESULT_TONES[result] : 'neutral';
  return (
    <View accessible style={rowStyles.row}>
      <IconTile glyph={result ? RESULT_GLYPHS[result] : Wrench} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="rowTitle">{formatDate(record.date)}</AppText>
        {record.notes !== '' && <AppText variant="secondary">{record.notes}</AppText>}
        <AppText variant="caption">{describeAttribution(record)}</AppText>
        <UnsentLabel recordId={record.id} />
      </View>
      {result && <Badge label={INSPECTION_RESULT_LABELS[result]} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: 2 } });
