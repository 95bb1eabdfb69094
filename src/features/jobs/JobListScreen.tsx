import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/Chips';
import { EmptyState, NoFilterResults, NoSearchResults } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { GroupedList } from '../../components/screen/GroupedList';
import { Screen } from '../../components/screen/Screen';
import { useSyncRefreshControl } from '../../components/screen/useSyncRefreshControl';
import { JOB_STATUS_LABELS } from '../../core/labels';
import { formatCount } from '../../core/text';
import { JOB_STATUSES } from '../../domain/records/job';
import { useCurrentTime } from '../../stores/clockStore';
import { useCurrentMember, useIsOwner, useTable } from '../../sync/workspaceHooks';
import { JobCard } from './JobCard';
import {
  collectAssignedJobIds,
  groupByAssignment,
  groupByFilter,
  listJobEntries,
  searchJobEntries,
  sortJobEntries,
  type JobEntry,
  type JobFilter,
} from './jobList';
import { JobListActions } from './JobListActions';

const FILTERS: JobFilter[] = ['open', ...JOB_STATUSES, 'all'];
const FILTER_LABELS: Record<JobFilter, string> = { ...JOB_STATUS_LABELS, open: 'Open', all: 'All' };

function useJobEntries(): JobEntry[] {
  const job = useTable('job');
  const client = useTable('client');
  const appointment = useTable('appointment');
  const currentTime = useCurrentTime();
  return listJobEntries({ job, client, appointment }, currentTime);
}

function useAssignedJobIds(): ReadonlySet<string> {
  const task = useTable('task');
  const appointment = useTable('appointment');
  const member = useCurrentMember();
  return collectAssignedJobIds({ task, appointment }, member);
}

export function JobListScreen(): ReactNode {
  const isOwner = useIsOwner();
  const entries = useJobEntries();
  const assignedJobIds = useAssignedJobIds();
  const refreshControl = useSyncRefreshControl();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<JobFilter>('open');
  // React Compiler alone would sort again whenever `query` changes.
  const sortedEntries = useMemo(
    () => sortJobEntries(groupByFilter(entries).get(filter) ?? []),
    [entries, filter],
  );

  const hasJobs = entries.length > 0;
  const matchesByFilter = groupByFilter(searchJobEntries(entries, query));
  const matchCount = matchesByFilter.get('all')?.length ?? 0;
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: `${FILTER_LABELS[value]} ${matchesByFilter.get(value)?.length ?? 0}`,
  }));

  function renderEmptyState(): ReactNode {
    if (!hasJobs) {
      const message = isOwner
        ? 'Add a job and follow it from the first enquiry to the invoice.'
        : 'Jobs show up here as soon as your team’s owner adds them.';
      return <EmptyState title="No jobs yet" message={message} />;
    }
    if (matchCount === 0) return <NoSearchResults query={query} />;
    return (
      <NoFilterResults
        title={filter === 'open' ? 'No open jobs found' : 'None at this stage'}
        message={`Found ${formatCount(matchCount, 'job')} with another status.`}
        resetLabel="Show every status"
        onReset={() => setFilter('all')}
      />
    );
  }

  const toolbar = hasJobs && (
    <>
      <SearchField label="Search client, site or title" query={query} onChange={setQuery} />
      <ChoiceChips
        accessibilityLabel="Status"
        options={filterOptions}
        value={filter}
        onChange={setFilter}
        isScrollable
      />
    </>
  );
  const footer = isOwner && (
    <Button label="Add job" glyph={Plus} onPress={() => router.navigate('/job-edit')} />
  );

  return (
    <Screen
      title="Jobs"
      variant="tab"
      isScrollable={false}
      headerActions={<JobListActions canExport={hasJobs} />}
      footer={footer}
    >
      <GroupedList
        appearance="cards"
        toolbar={toolbar}
        groups={groupByAssignment(searchJobEntries(sortedEntries, query), assignedJobIds)}
        filterKey={`${filter}/${query}`}
        getKey={({ job }) => job.id}
        renderItem={(entry) => <JobCard {...entry} />}
        emptyState={renderEmptyState()}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}
