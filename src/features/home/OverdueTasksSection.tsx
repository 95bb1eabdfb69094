import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CappedRows } from '../../components/CappedRows';
import { Section } from '../../components/Section';
import { useCurrentTime } from '../../stores/clockStore';
import { useCurrentMember, useTable } from '../../sync/workspaceHooks';
import { TaskRow } from '../tasks';
import { listOverdueTasks } from './homeContent';

export function OverdueTasksSection(): ReactNode {
  const tasks = useTable('task');
  const jobs = useTable('job');
  const member = useCurrentMember();
  const currentTime = useCurrentTime();
  const overdueTasks = listOverdueTasks({ task: tasks, job: jobs }, member, currentTime);
  if (overdueTasks.length === 0) return null;

  return (
    <Section title="Overdue tasks">
      <CappedRows
        isCompact
        title="Overdue tasks"
        items={overdueTasks}
        getKey={({ id }) => id}
        renderItem={(task) => (
          <TaskRow task={task} hasJobTitle onPress={() => router.navigate(`/jobs/${task.jobId}`)} />
        )}
      />
    </Section>
  );
}
