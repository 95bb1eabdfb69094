import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Section } from '../../components/Section';
import { useFormatter } from '../../components/useFormatter';
import { formatCount } from '../../core/text';
import type { GearItem } from '../../domain/records/gear';
import { useIsOwner, useRecord } from '../../sync/workspaceHooks';
import { useExports } from '../exports';

export function GearDetails({ gearItem }: { gearItem: GearItem }): ReactNode {
  const { formatDate } = useFormatter();
  const { shareInspectionRecordPdf } = useExports();
  const isOwner = useIsOwner();
  const holder = useRecord('member', gearItem.issuedToId);
  const { id, name, purchaseDate, firstUseDate, retireByDate, serviceIntervalDays } = gearItem;
  const valueByLabel = {
    Manufacturer: gearItem.manufacturer,
    Kit: gearItem.kitName,
    'Issued to': holder?.displayName,
    'Working load limit': gearItem.workingLoadLimit,
    Bought: purchaseDate && formatDate(purchaseDate),
    'First used': firstUseDate && formatDate(firstUseDate),
    'Retire by': retireByDate && formatDate(retireByDate),
    'Inspect every': formatCount(gearItem.inspectionIntervalDays, 'day'),
    'Service every': serviceIntervalDays === null ? null : formatCount(serviceIntervalDays, 'day'),
    'Service notes': gearItem.notes,
  };
  const editAction = isOwner && {
    label: 'Edit',
    accessibilityLabel: 'Edit details',
    onPress: () => router.navigate({ pathname: '/gear-edit', params: { id } }),
  };
  return (
    <Section title="Details" action={editAction}>
      <RowGroup>
        {Object.entries(valueByLabel).map(([label, value]) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </RowGroup>
      <Button
        label="Inspection record (PDF)"
        glyph={FileText}
        variant="card"
        size="standard"
        onPress={() => shareInspectionRecordPdf([id], name)}
      />
    </Section>
  );
}
