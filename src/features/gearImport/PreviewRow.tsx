import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GEAR_GLYPHS } from '../../components/icons/gearGlyphs';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow, rowStyles } from '../../components/ListRow';
import { GearStatusBadge } from '../../components/statusBadges';
import { useFormatter } from '../../components/useFormatter';
import { GEAR_CATEGORY_LABELS } from '../../core/labels';
import { formatCount, joinDetails } from '../../core/text';
import type { GearRow } from './parser/gearRow';
import type { ImportError } from './parser/importErrors';

function ErrorRow({ error: { row, column, message } }: { error: ImportError }): ReactNode {
  return (
    <View accessible style={[rowStyles.row, styles.errorRow]}>
      <AppText variant="rowTitle" tone="danger" numberOfLines={2}>
        {row === null ? 'Whole file' : joinDetails(`Row ${row}`, column)}
      </AppText>
      <AppText variant="secondary">{message}</AppText>
    </View>
  );
}

function ItemRow({ row }: { row: GearRow }): ReactNode {
  const { formatDate } = useFormatter();
  const identityText = joinDetails(GEAR_CATEGORY_LABELS[row.category].singular, row.serial);
  const purchaseText = row.purchaseDate
    ? `Bought ${formatDate(row.purchaseDate)}`
    : 'No inspection date';
  const dateText = row.lastInspectedAt
    ? `Inspected ${formatDate(row.lastInspectedAt)}`
    : purchaseText;
  const intervalText =
    row.status === null && `Due every ${formatCount(row.inspectionIntervalDays, 'day')}`;
  return (
    <ListRow
      title={row.name}
      subtitle={[identityText, dateText, intervalText].filter(Boolean).join('\n')}
      leading={<IconTile glyph={GEAR_GLYPHS[row.category]} />}
      trailing={row.status && <GearStatusBadge status={row.status} />}
    />
  );
}

export function PreviewRow({ entry }: { entry: GearRow | ImportError }): ReactNode {
  return 'code' in entry ? <ErrorRow error={entry} /> : <ItemRow row={entry} />;
}

const styles = StyleSheet.create({
  errorRow: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
});
