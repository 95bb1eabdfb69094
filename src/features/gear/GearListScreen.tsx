import { router, useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/Chips';
import { Columns } from '../../components/Columns';
import { EmptyState, NoFilterResults, NoSearchResults } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { Notice } from '../../components/Notice';
import { GroupedList } from '../../components/screen/GroupedList';
import { Screen } from '../../components/screen/Screen';
import { useSyncRefreshControl } from '../../components/screen/useSyncRefreshControl';
import { useCurrentMember, useIsOwner } from '../../sync/workspaceHooks';
import {
  filterByStatus,
  groupByCategory,
  listStatusFilterOptions,
  searchGear,
  type StatusFilter,
} from './gearFilters';
import { GearListActions } from './GearListActions';
import { GearItemRow } from './GearItemRow';
import { listGearScopes, REGISTER_SCOPE_KEY } from './gearScopes';
import { ScopePicker } from './ScopePicker';
import { useBatchDraft } from './useBatchDraft';
import { useGearEntries } from './GearEntriesProvider';

function EmptyRegister(): ReactNode {
  const isOwner = useIsOwner();
  const message = isOwner
    ? 'Add your ropes, harnesses and saws to see what’s fit to use and what’s due.'
    : 'Gear shows up here once your team’s owner has added it.';
  return (
    <EmptyState title="No gear yet" message={message}>
      {isOwner && (
        <Button
          label="Import a spreadsheet"
          glyph={FileUp}
          variant="outlined"
          size="standard"
          onPress={() => router.navigate('/gear-import')}
        />
      )}
    </EmptyState>
  );
}

function UnfinishedBatchNotice(): ReactNode {
  const { draft } = useBatchDraft();
  if (draft === null) return null;
  return (
    <Notice
      tone="warning"
      glyph={ListChecks}
      title="Batch inspection not finished"
      message="Pass and Monitor results stay on this phone until you finish."
      action={{ label: 'Carry on inspecting', onPress: () => router.navigate('/batch-inspection') }}
    />
  );
}

/** The filters are route parameters, so that a link to the list replaces the previous ones. */
type FilterParams = { status?: StatusFilter; scopeKey?: string };

function setFilters(params: FilterParams): void {
  router.setParams(params);
}

export function GearListScreen(): ReactNode {
  const isOwner = useIsOwner();
  const entries = useGearEntries();
  const memberId = useCurrentMember().id;
  const refreshControl = useSyncRefreshControl();
  const [query, setQuery] = useState('');
  const { status: statusFilter = 'all', scopeKey } = useLocalSearchParams<FilterParams>();

  const hasGear = entries.length > 0;
  const scopes = listGearScopes(entries, memberId);
  const scope = scopes.find(({ key }) => key === scopeKey) ?? scopes[0];
  const matches = searchGear(scope.entries, query);

  function startPreUseCheck(): void {
    const params = scope.key === REGISTER_SCOPE_KEY ? {} : { scopeKey: scope.key };
    router.navigate({ pathname: '/pre-use-check', params });
  }

  function resetFilters(): void {
    setQuery('');
    setFilters({ status: 'all', scopeKey: REGISTER_SCOPE_KEY });
  }

  function renderEmptyState(): ReactNode {
    if (!hasGear) return <EmptyRegister />;
    const isFiltered = statusFilter !== 'all' || scope.key !== REGISTER_SCOPE_KEY;
    return isFiltered ? (
      <NoFilterResults
        title="No gear here"
        message="Try another search, kit or status."
        resetLabel="Show all gear"
        onReset={resetFilters}
      />
    ) : (
      <NoSearchResults query={query} />
    );
  }

  const preUseProps = { label: 'Pre-use check', onPress: startPreUseCheck };
  const toolbar = (
    <>
      <SearchField label="Search name or serial" query={query} onChange={setQuery} />
      <ChoiceChips
        accessibilityLabel="Status"
        options={listStatusFilterOptions(matches, statusFilter)}
        value={statusFilter}
        onChange={(status) => setFilters({ status })}
        isScrollable
      />
    </>
  );
  const header = (
    <>
      <Columns>
        <ScopePicker
          scopes={scopes}
          selectedScope={scope}
          onSelect={({ key }) => setFilters({ scopeKey: key })}
        />
        {isOwner && (
          <Button {...preUseProps} variant="outlined" size="standard" style={styles.columnButton} />
        )}
      </Columns>
      <UnfinishedBatchNotice />
    </>
  );
  const footer = isOwner ? (
    <Button label="Add gear" glyph={Plus} onPress={() => router.navigate('/gear-edit')} />
  ) : (
    hasGear && <Button {...preUseProps} glyph={ShieldCheck} />
  );

  return (
    <Screen
      title="Gear"
      variant="tab"
      isScrollable={false}
      headerActions={
        hasGear && <GearListActions entries={entries} onStartPreUseCheck={startPreUseCheck} />
      }
      footer={footer}
    >
      <GroupedList
        toolbar={hasGear && toolbar}
        header={hasGear && header}
        groups={groupByCategory(filterByStatus(matches, statusFilter))}
        filterKey={`${scope.key}/${statusFilter}/${query}`}
        getKey={({ gearItem }) => gearItem.id}
        renderItem={(entry) => <GearItemRow entry={entry} />}
        emptyState={renderEmptyState()}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ columnButton: { flexGrow: 1 } });
