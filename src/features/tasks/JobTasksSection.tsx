import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { CappedRows } from '../../components/CappedRows';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { joinDetails } from '../../core/text';
import type { Task } from '../../domain/records/job';
import { useCurrentDate } from '../../stores/clockStore';
import { useIsOwner, useRecord, useRecordsWhere } from '../../sync/workspaceHooks';
import { sortTasks } from './taskList';
import { TaskRow } from './TaskRow';

function openTaskForm(params: { id: string } | { jobId: string }): void {
  router.navigate({ pathname: '/task-edit', params });
}

/** A component of its own, so that `onPress` keeps its identity when another task changes. */
function JobTaskRow({ task }: { task: Task }): ReactNode {
  const isOwner = useIsOwner();
  return (
    <TaskRow task={task} onPress={isOwner ? () => openTaskForm({ id: task.id }) : undefined} />
  );
}

export function JobTasksSection({ jobId }: { jobId: string }): ReactNode {
  const isOwner = useIsOwner();
  const currentDate = useCurrentDate();
  const tasks = useRecordsWhere('task', 'jobId', jobId);
  const isCancelled = useRecord('job', jobId)?.status === 'cancelled';
  if (isCancelled && tasks.length === 0) return null;

  const doneCount = tasks.filter((task) => task.done).length;
  const title = joinDetails('Tasks', tasks.length > 0 && `${doneCount} of ${tasks.length} done`);
  const addAction = {
    label: '+ Add',
    accessibilityLabel: 'Add task',
    onPress: () => openTaskForm({ jobId }),
  };

  return (
    <Section title={title} action={isOwner && !isCancelled && addAction}>
      {tasks.length > 0 ? (
        <CappedRows
          title="Tasks"
          items={sortTasks(tasks, currentDate)}
          getKey={({ id }) => id}
          renderItem={(task) => <JobTaskRow task={task} />}
        />
      ) : (
        <RowGroup>
          <ListRow
            title="No tasks"
            subtitle={isOwner && 'Share out what needs doing'}
            leading={<IconTile glyph={ListChecks} tone="neutral" />}
            onPress={isOwner ? addAction.onPress : undefined}
          />
        </RowGroup>
      )}
    </Section>
  );
}
