import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { GEAR_GLYPHS } from '../../components/icons/gearGlyphs';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow, rowStyles } from '../../components/ListRow';
import { GearStatusBadge } from '../../components/statusBadges';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../components/useFormatter';
import { joinDetails, preventHyphenBreaks } from '../../core/text';
import { SPACE } from '../../core/theme/metrics';
import { GEAR_STATUS_TONES } from '../../core/theme/statusTones';
import { useCurrentDate } from '../../stores/clockStore';
import { describeGearStatus, getGearWarning } from './gearDescriptions';
import type { GearEntry } from './gearEntries';

/** An item's name, serial and status. Its warning has the full width, so that a reason fits. */
export function GearSummaryRow({ entry }: { entry: GearEntry }): ReactNode {
  const { gearItem, status } = entry;
  const warning = getGearWarning(entry);
  const statusText = describeGearStatus(entry, useCurrentDate(), useFormatter());
  const isQuarantined = status === 'quarantined';
  const tileTone = isQuarantined ? 'danger' : GEAR_STATUS_TONES[status];

  return (
    <>
      <ListRow
        title={gearItem.name}
        subtitle={joinDetails(statusText, preventHyphenBreaks(gearItem.serial ?? ''))}
        subtitleTone={isQuarantined ? 'danger' : undefined}
        leading={<IconTile glyph={GEAR_GLYPHS[gearItem.category]} tone={tileTone} />}
        trailing={<GearStatusBadge status={status} />}
      />
      {warning && (
        <AppText variant="emphasis" tone={warning.tone} numberOfLines={3} style={styles.warning}>
          {warning.text}
        </AppText>
      )}
    </>
  );
}

/** A row that opens the item. */
export function GearItemRow({ entry }: { entry: GearEntry }): ReactNode {
  return (
    <Touchable onPress={() => router.navigate(`/gear/${entry.gearItem.id}`)}>
      <GearSummaryRow entry={entry} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  warning: {
    marginTop: -SPACE.xs,
    marginBottom: rowStyles.row.paddingVertical,
    marginHorizontal: rowStyles.row.paddingHorizontal,
  },
});
