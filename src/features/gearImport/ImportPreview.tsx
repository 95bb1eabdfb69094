import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { ChoiceChips } from '../../components/Chips';
import { GroupedList } from '../../components/screen/GroupedList';
import { Screen } from '../../components/screen/Screen';
import { formatCount } from '../../core/text';
import { useCurrentDate } from '../../stores/clockStore';
import { useTable } from '../../sync/workspaceHooks';
import { partitionRows } from './duplicateRows';
import { FileSummary } from './FileSummary';
import { ImportQuestions } from './ImportQuestions';
import { matchColumns } from './parser/gearFields';
import type { GearRow } from './parser/gearRow';
import { isAmbiguity, type ImportError } from './parser/importErrors';
import { parseGearTable, type GearCsvOptions, type GearCsvResult } from './parser/parseGearCsv';
import { PreviewRow } from './PreviewRow';
import type { GearFile } from './readGearFile';
import { useSaveRows } from './useSaveRows';

interface ImportPreviewProps {
  file: GearFile;
  onChooseFile: () => void;
}

interface PreviewTab {
  id: 'additions' | 'errors' | 'duplicates';
  title: string;
  entries: (GearRow | ImportError)[];
}

/** A hook of its own, so that React Compiler parses again only when these arguments change. */
function useParsedFile({ table }: GearFile, options: GearCsvOptions): GearCsvResult {
  const currentDate = useCurrentDate();
  return parseGearTable(table, { ...options, currentDate });
}

function PreviewFooter({
  rows,
  errors,
  onChooseFile,
}: GearCsvResult & Pick<ImportPreviewProps, 'onChooseFile'>): ReactNode {
  const { isSaving, saveRows } = useSaveRows();
  const skippedRowCount = new Set(errors.map(({ row }) => row)).size;

  if (errors.some(isAmbiguity)) {
    return (
      <AppText variant="emphasis" tone="warning" isCentered>
        Answer the question above to carry on
      </AppText>
    );
  }
  if (rows.length === 0 && !isSaving) {
    return (
      <>
        <AppText variant="secondary" isCentered>
          Nothing to add from this file
        </AppText>
        <Button label="Choose a CSV file" onPress={onChooseFile} />
      </>
    );
  }
  return (
    <>
      {skippedRowCount > 0 && (
        <AppText variant="emphasis" tone="danger" isCentered>
          {`${formatCount(skippedRowCount, 'row')} with problems will be left out`}
        </AppText>
      )}
      <Button
        label={isSaving ? 'Adding' : `Add ${formatCount(rows.length, 'item')}`}
        isBusy={isSaving}
        onPress={() => saveRows(rows)}
      />
    </>
  );
}

export function ImportPreview({ file, onChooseFile }: ImportPreviewProps): ReactNode {
  const gearItems = useTable('gearItem');
  const [options, setOptions] = useState<GearCsvOptions>({});
  const [selectedTabId, setSelectedTabId] = useState<PreviewTab['id']>();
  const [isAddingDuplicates, setIsAddingDuplicates] = useState(false);

  const { rows, errors } = useParsedFile(file, options);
  const { newRows, duplicateRows } = partitionRows(rows, gearItems.values());
  const rowsToAdd = isAddingDuplicates ? rows : newRows;

  const allTabs: PreviewTab[] = [
    { id: 'additions', title: 'To add', entries: rowsToAdd },
    { id: 'errors', title: 'Problems', entries: errors },
    { id: 'duplicates', title: 'Already added', entries: duplicateRows },
  ];
  // Until the questions are answered, most rows would be listed as problems.
  const tabs = errors.some(isAmbiguity) ? [] : allTabs.filter(({ entries }) => entries.length > 0);
  const tab = tabs.find(({ id }) => id === selectedTabId) ?? tabs[0];

  const header = (
    <>
      <FileSummary
        file={file}
        columnFields={options.columnFields ?? matchColumns(file.table.headers)}
        onChangeColumns={(columnFields) => setOptions({ ...options, columnFields })}
        onChooseFile={onChooseFile}
      />
      <ImportQuestions errors={errors} options={options} onChange={setOptions} />
      <ChoiceChips
        accessibilityLabel="Rows to show"
        options={tabs.map(({ id, title, entries }) => ({
          value: id,
          label: `${title} ${entries.length}`,
        }))}
        value={tab?.id}
        onChange={setSelectedTabId}
      />
      {tab?.id === 'duplicates' && (
        <RowGroup>
          <CheckRow
            label="Add these as new items too"
            description="An import never changes gear that is already in your register"
            isChecked={isAddingDuplicates}
            onChange={(isChecked) => {
              setIsAddingDuplicates(isChecked);
              setSelectedTabId('duplicates');
            }}
          />
        </RowGroup>
      )}
    </>
  );

  return (
    <Screen
      title="Import gear"
      isScrollable={false}
      footer={<PreviewFooter rows={rowsToAdd} errors={errors} onChooseFile={onChooseFile} />}
    >
      <GroupedList
        header={header}
        groups={[{ items: Array.from(tab?.entries ?? [], (entry, index) => ({ entry, index })) }]}
        getKey={({ index }) => `${tab?.id}/${index}`}
        renderItem={({ entry }) => <PreviewRow entry={entry} />}
      />
    </Screen>
  );
}
