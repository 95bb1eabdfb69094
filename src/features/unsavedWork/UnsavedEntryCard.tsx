import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { useFormatter } from '../../components/useFormatter';
import { useShareSheet } from '../../components/useShareSheet';
import type { UnsavedEntry } from '../../stores/unsavedWorkStore';
import { describeEntry, formatEntryText } from './describeEntry';
import { UnsavedPhoto } from './UnsavedPhoto';

interface UnsavedEntryCardProps {
  entry: UnsavedEntry;
  onDismiss: () => void;
}

export function UnsavedEntryCard({ entry, onDismiss }: UnsavedEntryCardProps): ReactNode {
  const openShareSheet = useShareSheet();
  const description = describeEntry(entry, useFormatter());
  const { title, subtitle, reason, fields, photoId } = description;

  function shareEntry(): void {
    openShareSheet((sharer) => sharer.shareText(formatEntryText(description)));
  }

  return (
    <Card>
      <View>
        <AppText variant="smallTitle" role="heading">
          {title}
        </AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </View>
      <Notice tone="warning" message={reason} />
      <RowGroup>
        {fields.map((field) => (
          <DetailRow key={field.label} {...field} />
        ))}
      </RowGroup>
      {photoId !== null && <UnsavedPhoto photoId={photoId} />}
      <Columns minColumnWidth={120}>
        <Button label="Share" variant="card" size="standard" glyph={Share} onPress={shareEntry} />
        <Button label="Dismiss" variant="card" size="standard" glyph={X} onPress={onDismiss} />
      </Columns>
    </Card>
  );
}
