import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Section } from '../../components/Section';
import { useFormatter } from '../../components/useFormatter';
import { formatCount } from '../../core/text';
import type { GearItem } from '../../domain/records/gear';
import { useRecord } from '../../sync/workspaceHooks';

export function GearDetails({ gearItem }: { gearItem: GearItem }): ReactNode {
  const { formatDate } = useFormatter();
  const holder = useRecord('member', gearItem.issuedToId);
  const { purchaseDate, firstUseDate, retireByDate, serviceIntervalDays } = gearItem;
  const valueByLabel = {
    Manufacturer: gearItem.manufacturer,
    Kit: gearItem.kitName,
    'Issued to': holder?.displayName,
    'Working load limit': gearItem.workingLoadLimit,
    Purchased: purchaseDate && formatDate(purchaseDate),
    'First used': firstUseDate && formatDate(firstUseDate),
    'Retire by': retireByDate && formatDate(retireByDate),
    'Inspect every': formatCount(gearItem.inspectionIntervalDays, 'day'),
    'Service every': serviceIntervalDays === null ? null : formatCount(serviceIntervalDays, 'day'),
    'Service notes': gearItem.notes,
  };
  return (
    <Section title="Details">
      <RowGroup>
        {Object.entries(valueByLabel).map(([label, value]) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </RowGroup>
    </Section>
  );
}
