import Bird from 'lucide-react-native/icons/bird';
import Check from 'lucide-react-native/icons/check';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Mountain from 'lucide-react-native/icons/mountain';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon, type Glyph } from '../../components/icons/Icon';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { RiskBadge } from '../../components/statusBadges';
import { HAZARD_CATEGORY_LABELS } from '../../core/labels';
import { joinDetails } from '../../core/text';
import { SPACE } from '../../core/theme/metrics';
import type { HazardCategory } from '../../domain/records/assessment';
import { isMissingControls } from '../../domain/rules/riskScore';
import { findHighestScore, type HazardGroup } from './hazardGroups';

const CATEGORY_GLYPHS: Record<HazardCategory, Glyph> = {
  power_lines: Zap,
  public_access: Users,
  weather: CloudSun,
  tree_condition: TreeDeciduous,
  ground: Mountain,
  wildlife: Bird,
  equipment: Wrench,
};

interface HazardGroupRowProps {
  group: HazardGroup;
  onPress: () => void;
  onMarkHazardFree: () => void;
}

export function HazardGroupRow({
  group: { category, hazards, isChecked },
  onPress,
  onMarkHazardFree,
}: HazardGroupRowProps): ReactNode {
  const title = HAZARD_CATEGORY_LABELS[category];
  const glyph = CATEGORY_GLYPHS[category];

  if (!isChecked) {
    return (
      <View style={styles.uncheckedRow}>
        <View style={styles.fill}>
          <ListRow
            title={title}
            subtitle="+ Add hazard"
            subtitleTone="ok"
            leading={<IconTile glyph={glyph} tone="neutral" />}
            trailing={null}
            onPress={onPress}
          />
        </View>
        <Button
          label="None here"
          accessibilityLabel={`None here: ${title}`}
          variant="tonal"
          size="standard"
          onPress={onMarkHazardFree}
        />
      </View>
    );
  }

  const highestScore = findHighestScore(hazards);
  const isBlocking = hazards.some(isMissingControls);
  const descriptions = joinDetails(...hazards.map((hazard) => hazard.description));
  return (
    <ListRow
      title={title}
      subtitle={isBlocking ? 'Needs controls' : descriptions || 'None here'}
      subtitleTone={isBlocking ? 'danger' : undefined}
      leading={<IconTile glyph={glyph} tone={isBlocking ? 'high' : 'ok'} />}
      trailing={highestScore === null ? <Icon glyph={Check} /> : <RiskBadge score={highestScore} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  uncheckedRow: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.sm },
  fill: { flex: 1 },
});
