import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/Chips';
import { NoSearchResults } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/progressBars';
import { GroupedList } from '../../components/screen/GroupedList';
import { Screen } from '../../components/screen/Screen';
import { formatCount } from '../../core/text';
import { INSPECTION_RESULTS, type InspectionResult } from '../../domain/records/gear';
import { groupByCategory, searchGear } from '../gear';
import { listUncheckedEntries, type ChecklistEntry } from './checklistEntries';
import { ChecklistRow } from './ChecklistRow';
import { FindingSheet, type NoteRequest } from './FindingSheet';
import { useChecklist, type DraftEditor } from './useChecklist';

const RESULTS_BY_KIND = { periodic: INSPECTION_RESULTS, pre_use: ['pass', 'fail'] } as const;

// A shorter list has no search, filter or category headings.
const MIN_LONG_LIST_ITEM_COUNT = 9;

interface ChecklistScreenProps {
  title: string;
  editor: DraftEditor;
  headerActions?: ReactNode;
  /** Shown above the items. */
  children: ReactNode;
}

/** Takes one result per item. A fail is queued at once, and the other results on Finish. */
export function ChecklistScreen({
  title,
  editor,
  headerActions,
  children,
}: ChecklistScreenProps): ReactNode {
  const { entries, checkedCount, isFinishing, togglePass, saveFinding, finishChecklist } =
    useChecklist(editor);
  const [noteRequest, setNoteRequest] = useState<NoteRequest | null>(null);
  const [query, setQuery] = useState('');
  // A snapshot: if a row left on its first tap, a double tap would pass the row after it.
  const [uncheckedIds, setUncheckedIds] = useState<Set<string> | null>(null);

  const itemCount = editor.draft.items.length;
  const deletedCount = itemCount - entries.length;
  const visibleEntries =
    query === ''
      ? entries.filter(({ inspectionId }) => uncheckedIds?.has(inspectionId) ?? true)
      : searchGear(entries, query);

  function setUncheckedFilter(isEnabled: boolean): void {
    const ids = listUncheckedEntries(entries).map(({ inspectionId }) => inspectionId);
    setUncheckedIds(isEnabled ? new Set(ids) : null);
  }

  async function chooseResult(entry: ChecklistEntry, result: InspectionResult): Promise<void> {
    if (isFinishing) return;
    if (result === 'pass') await togglePass(entry);
    else setNoteRequest({ entry, result });
  }

  const isLongList = itemCount >= MIN_LONG_LIST_ITEM_COUNT;
  const header = (
    <>
      {children}
      {deletedCount > 0 && (
        <Notice
          message={`Left out: ${formatCount(deletedCount, 'item')} deleted since you started.`}
        />
      )}
      {isLongList && (
        <ChoiceChips
          accessibilityLabel="Items to show"
          options={[
            { value: false, label: `All ${entries.length}` },
            { value: true, label: `To do ${entries.length - checkedCount}` },
          ]}
          value={uncheckedIds !== null}
          onChange={setUncheckedFilter}
        />
      )}
    </>
  );
  const footer = (
    <>
      <AppText variant="label" aria-live="polite" isTabular>
        {`${checkedCount} of ${entries.length} checked`}
      </AppText>
      <ProgressBar fraction={checkedCount / Math.max(entries.length, 1)} height={6} />
      <Button label="Finish" isBusy={isFinishing} onPress={finishChecklist} />
    </>
  );

  return (
    <Screen variant="modal" isScrollable={false} {...{ title, headerActions, footer }}>
      <GroupedList
        toolbar={
          isLongList && (
            <SearchField label="Search name or serial" query={query} onChange={setQuery} />
          )
        }
        header={query === '' && header}
        groups={isLongList ? groupByCategory(visibleEntries) : [{ items: visibleEntries }]}
        filterKey={query}
        getKey={(entry) => entry.inspectionId}
        renderItem={(entry) => (
          <ChecklistRow
            entry={entry}
            results={RESULTS_BY_KIND[editor.draft.kind]}
            onPress={(result) => chooseResult(entry, result)}
          />
        )}
        emptyState={
          query === '' ? (
            <Notice tone="ok" message="There’s nothing left to check." />
          ) : (
            <NoSearchResults query={query} />
          )
        }
      />
      {noteRequest && (
        <FindingSheet
          {...noteRequest}
          onSave={(finding) => saveFinding(noteRequest.entry, finding)}
          onClear={() => editor.removeResult(noteRequest.entry.inspectionId)}
          onClose={() => setNoteRequest(null)}
        />
      )}
    </Screen>
  );
}
