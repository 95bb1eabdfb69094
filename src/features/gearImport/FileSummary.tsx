import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { formatCount } from '../../core/text';
import { ColumnsSheet } from './ColumnsSheet';
import type { ColumnFields } from './parser/gearFields';
import type { GearFile } from './readGearFile';

interface FileSummaryProps {
  file: GearFile;
  columnFields: ColumnFields;
  onChangeColumns: (columnFields: ColumnFields) => void;
  onChooseFile: () => void;
}

export function FileSummary({
  file: { fileName, table },
  columnFields,
  onChangeColumns,
  onChooseFile,
}: FileSummaryProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { headers } = table;
  const matchedHeaders = headers.filter((_, index) => columnFields[index]);
  const unmatchedHeaders = headers.filter((header, index) => header && !columnFields[index]);
  const isComplete = unmatchedHeaders.length === 0;

  return (
    <>
      <RowGroup>
        <ListRow
          title={fileName}
          subtitle="Choose another file"
          leading={<IconTile glyph={FileSpreadsheet} />}
          onPress={onChooseFile}
        />
        <ListRow
          title={`${formatCount(matchedHeaders.length, 'column')} matched`}
          subtitle={
            isComplete ? matchedHeaders.join(', ') : `Left out: ${unmatchedHeaders.join(', ')}`
          }
          leading={<IconTile glyph={Table} tone={isComplete ? 'ok' : 'warning'} />}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <ColumnsSheet
          table={table}
          columnFields={columnFields}
          onChange={onChangeColumns}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
