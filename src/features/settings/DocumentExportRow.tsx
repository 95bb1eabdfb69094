import Files from 'lucide-react-native/icons/files';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { GroupedList } from '../../components/screen/GroupedList';
import { formatCount } from '../../core/text';
import { SettingsRow } from './SettingsRow';

interface DocumentExportRowProps<Item> {
  title: string;
  records: readonly Item[];
  describeRecord: (record: Item) => { title: string; subtitle: string };
  onShare: (recordId: string) => void;
}

/** Opens a sheet with one PDF for each of `records`. The sheet stays open after each share. */
export function DocumentExportRow<Item extends { id: string }>({
  title,
  records,
  describeRecord,
  onShare,
}: DocumentExportRowProps<Item>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        title={title}
        subtitle={formatCount(records.length, 'PDF')}
        glyph={Files}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} isFullHeight onDismiss={() => setIsSheetOpen(false)}>
          <GroupedList
            groups={[{ items: records }]}
            getKey={(record) => record.id}
            renderItem={(record) => (
              <ListRow
                {...describeRecord(record)}
                trailing={<Icon glyph={Share} size={20} />}
                onPress={() => onShare(record.id)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
