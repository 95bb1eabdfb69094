import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/icons/Icon';
import { Touchable } from '../../components/Touchable';
import { joinDetails, preventHyphenBreaks } from '../../core/text';
import { useAppTheme } from '../../core/theme/appTheme';
import { RADIUS, SPACE } from '../../core/theme/metrics';
import type { GearEntry } from '../gear';

/** Warns of the quarantined gear in `entries`, because its rows are usually below the viewport. */
export function QuarantineBanner({ entries }: { entries: readonly GearEntry[] }): ReactNode {
  const { text, fill } = useAppTheme().palette.tones.danger;
  const quarantinedEntries = entries.filter(({ status }) => status === 'quarantined');
  const gearItem = quarantinedEntries[0]?.gearItem;
  if (gearItem === undefined) return null;

  const isSingleItem = quarantinedEntries.length === 1;
  const subject = isSingleItem
    ? joinDetails(gearItem.name, preventHyphenBreaks(gearItem.serial ?? ''))
    : `${quarantinedEntries.length} quarantined items`;
  return (
    <Touchable
      onPress={() =>
        router.navigate(isSingleItem ? `/gear/${gearItem.id}` : '/gear?status=quarantined')
      }
      style={[styles.banner, { backgroundColor: fill, borderColor: text }]}
    >
      <Icon glyph={Ban} size={20} color={text} />
      <AppText variant="label" tone="danger" numberOfLines={2} style={styles.text}>
        {`Do not use: ${subject}`}
      </AppText>
      <Icon glyph={ChevronRight} size={20} color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
