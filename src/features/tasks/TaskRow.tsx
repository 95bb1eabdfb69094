import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckBox } from '../../components/CheckRow';
import { Icon } from '../../components/icons/Icon';
import { rowStyles } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import type { Task } from '../../domain/records/job';
import { canSetTaskDone } from '../../domain/rules/permissions';
import { useServices } from '../../services/servicesContext';
import { useCurrentMember } from '../../sync/workspaceHooks';
import { TaskSummary } from './TaskSummary';

interface TaskRowProps {
  task: Task;
  /** For a list that mixes jobs. */
  hasJobTitle?: boolean;
  /** Handles a press outside the checkbox. Without it, the whole row is the checkbox. */
  onPress?: () => void;
}

export function TaskRow({ task, hasJobTitle = false, onPress }: TaskRowProps): ReactNode {
  const { clock, haptics } = useServices();
  const canToggle = canSetTaskDone(useCurrentMember(), task);
  const enqueueMutations = useEnqueueMutations();

  async function toggleDone(): Promise<void> {
    const done = !task.done;
    const doneAt = done ? clock.getCurrentTime().toISOString() : null;
    haptics.playSelection();
    await enqueueMutations([{ type: 'setTaskDone', payload: { id: task.id, done, doneAt } }]);
  }

  const summary = <TaskSummary task={task} hasJobTitle={hasJobTitle} />;
  const checkboxProps = {
    role: 'checkbox',
    'aria-checked': task.done,
    onPress: toggleDone,
  } as const;

  if (canToggle && onPress === undefined) {
    return (
      <Touchable {...checkboxProps} style={rowStyles.row}>
        <CheckBox isChecked={task.done} />
        {summary}
      </Touchable>
    );
  }

  const summaryStyle = [rowStyles.row, styles.summary];
  return (
    <View style={styles.row}>
      {canToggle ? (
        <Touchable {...checkboxProps} aria-label={task.title} style={styles.state}>
          <CheckBox isChecked={task.done} />
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={task.done ? 'Done' : 'To do'} style={styles.state}>
          <Icon glyph={task.done ? Check : CircleDashed} />
        </View>
      )}
      {onPress ? (
        <Touchable onPress={onPress} style={summaryStyle}>
          {summary}
        </Touchable>
      ) : (
        <View style={summaryStyle}>{summary}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // Equals the row padding, checkbox and gap of the single-control layout, so that titles align.
  state: { width: 54, paddingLeft: 2, alignItems: 'center', justifyContent: 'center' },
  summary: { flex: 1, paddingLeft: 0 },
});
