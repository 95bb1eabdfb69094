import { router } from 'expo-router';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormatter } from '../../components/useFormatter';
import { CONSENT_STATE_LABELS, PROTECTION_TYPE_LABELS } from '../../core/labels';
import type { Job, TreeProtection } from '../../domain/records/job';
import { useIsOwner } from '../../sync/workspaceHooks';

function ProtectionDetails({ treeProtection }: { treeProtection: TreeProtection }): ReactNode {
  const { formatDate } = useFormatter();
  const { type, consentState, reference, validFrom, validUntil } = treeProtection;
  return (
    <RowGroup>
      <DetailRow label="Protection" value={PROTECTION_TYPE_LABELS[type]} />
      <DetailRow label="Consent" value={CONSENT_STATE_LABELS[consentState]} />
      {reference !== null && <DetailRow label="Reference" value={reference} />}
      {validFrom !== null && <DetailRow label="Valid from" value={formatDate(validFrom)} />}
      {validUntil !== null && <DetailRow label="Valid until" value={formatDate(validUntil)} />}
    </RowGroup>
  );
}

export function TreeProtectionSection({ job: { id, treeProtection } }: { job: Job }): ReactNode {
  const isOwner = useIsOwner();

  function openForm(): void {
    router.navigate({ pathname: '/tree-protection', params: { jobId: id } });
  }

  if (treeProtection !== null) {
    const action = { label: 'Edit', accessibilityLabel: 'Edit protected trees', onPress: openForm };
    return (
      <Section title="Protected trees" action={isOwner && action}>
        <ProtectionDetails treeProtection={treeProtection} />
      </Section>
    );
  }
  if (!isOwner) return null;
  return (
    <Section title="Protected trees">
      <RowGroup>
        <ListRow
          title="No protection recorded"
          subtitle="Add a preservation order, conservation area or permit"
          leading={<IconTile glyph={TreeDeciduous} tone="neutral" />}
          onPress={openForm}
        />
      </RowGroup>
    </Section>
  );
}
