import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { UnsentLabel } from '../../components/UnsentLabel';
import { useFormatter } from '../../components/useFormatter';
import { useAppTheme } from '../../core/theme/appTheme';
import { joinDetails } from '../../core/text';
import type { Task } from '../../domain/records/job';
import { isTaskOverdue } from '../../domain/rules/agenda';
import { useCurrentTime } from '../../stores/clockStore';
import { useRecord } from '../../sync/workspaceHooks';
import { describeTaskTime } from './taskList';

/** The texts and the assignee of a `TaskRow`. */
export function TaskSummary({
  task,
  hasJobTitle,
}: {
  task: Task;
  hasJobTitle: boolean;
}): ReactNode {
  const { palette } = useAppTheme();
  const formatter = useFormatter();
  const currentTime = useCurrentTime();
  const assignee = useRecord('member', task.assigneeId);
  const job = useRecord('job', hasJobTitle ? task.jobId : null);
  const details = joinDetails(describeTaskTime(task, formatter, currentTime), job?.title);

  return (
    <>
      <View style={styles.texts}>
        <AppText
          variant="rowTitle"
          color={task.done ? palette.mutedText : undefined}
          style={task.done && styles.doneTitle}
        >
          {task.title}
        </AppText>
        {details !== '' && (
          <AppText
            variant="secondary"
            tone={isTaskOverdue(task, currentTime) ? 'danger' : undefined}
            numberOfLines={2}
          >
            {details}
          </AppText>
        )}
        <UnsentLabel recordId={task.id} />
      </View>
      {assignee && <Avatar name={assignee.displayName} />}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
});
