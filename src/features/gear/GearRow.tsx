import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { GEAR_GLYPHS } from '../../components/icons/gearGlyphs';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { GearStatusBadge } from '../../components/statusBadges';
import { useFormatter } from '../../components/useFormatter';
import { joinDetails } from '../../core/text';
import { GEAR_STATUS_TONES } from '../../core/theme/statusTones';
import { useCurrentDate } from '../../stores/clockStore';
import { describeGearStatus, getGearWarning } from './gearDescriptions';
import type { GearEntry } from './gearEntries';

interface GearSummaryRowProps {
  entry: GearEntry;
  onPress?: () => void;
}

/** An item's name, serial and status, with the reason for that status. */
export function GearSummaryRow({ entry, onPress }: GearSummaryRowProps): ReactNode {
  const { gearItem, status } = entry;
  const warning = getGearWarning(entry);
  const statusText = describeGearStatus(entry, useCurrentDate(), useFormatter());
  const isQuarantined = status === 'quarantined';
  const tileTone = isQuarantined ? 'danger' : GEAR_STATUS_TONES[status];

  const subtitle = (
    <>
      {joinDetails(statusText, gearItem.serial)}
      {warning && (
        <AppText variant="secondary" tone={warning.tone}>
          {`\n${warning.text}`}
        </AppText>
      )}
    </>
  );

  return (
    <ListRow
      title={gearItem.name}
      subtitle={subtitle}
      subtitleTone={isQuarantined ? 'danger' : undefined}
      leading={<IconTile glyph={GEAR_GLYPHS[gearItem.category]} tone={tileTone} />}
      trailing={<GearStatusBadge status={status} />}
      onPress={onPress}
    />
  );
}

/** A row that opens the item. */
export function GearRow({ entry }: { entry: GearEntry }): ReactNode {
  return (
    <GearSummaryRow entry={entry} onPress={() => router.navigate(`/gear/${entry.gearItem.id}`)} />
  );
}
