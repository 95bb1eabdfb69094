import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Section } from '../../components/Section';
import { useCurrentMember } from '../../sync/workspaceHooks';
import { GearItemRow, type GearEntry } from '../gear';
import { CappedRows } from './CappedRows';
import { sortGearForMember } from './homeContent';

const SEE_ALL_ACTION = {
  label: 'See all',
  accessibilityLabel: 'See all gear',
  onPress: () => router.navigate('/gear'),
};

export function GearAttentionSection({ entries }: { entries: readonly GearEntry[] }): ReactNode {
  const member = useCurrentMember();
  if (entries.length === 0) return null;

  return (
    <Section title="Gear to check" action={SEE_ALL_ACTION}>
      <CappedRows
        items={sortGearForMember(entries, member)}
        pluralNoun="gear to check"
        renderItem={(entry) => <GearItemRow key={entry.gearItem.id} entry={entry} />}
      />
    </Section>
  );
}
