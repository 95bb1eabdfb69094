import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CappedRows } from '../../components/CappedRows';
import { Section } from '../../components/Section';
import { useCurrentMember } from '../../sync/workspaceHooks';
import { GearItemRow, type GearEntry } from '../gear';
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
        isCompact
        title="Gear to check"
        items={sortGearForMember(entries, member)}
        getKey={({ gearItem }) => gearItem.id}
        renderItem={(entry) => <GearItemRow entry={entry} />}
      />
    </Section>
  );
}
