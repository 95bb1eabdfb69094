import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { DeleteMenu } from '../../components/DeleteMenu';
import { useMemberOptions } from '../../components/form/chipOptions';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/useAppForm';
import { useFormRecord } from '../../components/form/useFormRecord';
import { useRecordId } from '../../components/form/useRecordId';
import { useSaveInput } from '../../components/form/useSaveInput';
import { DeletedRecordScreen } from '../../components/screen/DeletedRecordScreen';
import { OwnerOnly } from '../../components/screen/OwnerOnly';
import type { Job, Task } from '../../domain/records/job';
import { ReminderField } from '../reminders';
import { taskFormSchema } from './taskFormSchema';

function TaskEditForm({ task, job }: { task: Task | undefined; job: Job }): ReactNode {
  const id = useRecordId(task?.id);
  const memberOptions = useMemberOptions();
  const saveInput = useSaveInput();
  const form = useAppForm(
    taskFormSchema,
    task ?? { jobId: job.id, title: '', assigneeId: null, dueAt: null, reminderMinutes: null },
  );
  const { control } = form;

  const assigneeOptions = [{ value: null, label: 'Nobody yet' }, ...memberOptions];
  const deleteMenu = task && (
    <DeleteMenu
      title={task.title}
      noun="task"
      message={`“${task.title}” and its reminder will be deleted for the whole team.`}
      mutation={{ type: 'deleteTask', payload: { id } }}
    />
  );

  return (
    <FormScreen
      title={task ? 'Edit task' : 'New task'}
      form={form}
      saveLabel="Save task"
      onSave={(values) => saveInput([{ type: 'saveTask', payload: { id, ...values } }])}
      headerActions={deleteMenu}
    >
      <AppText variant="smallTitle" numberOfLines={2}>
        {job.title}
      </AppText>
      <TextField
        control={control}
        name="title"
        label="Task title"
        placeholder="What needs doing?"
      />
      <ChoiceField
        control={control}
        name="assigneeId"
        label="Assigned to"
        options={assigneeOptions}
      />
      <DateField control={control} name="dueAt" label="Due date" mode="datetime" isOptional />
      <ReminderField control={control} name="reminderMinutes" />
    </FormScreen>
  );
}

export function TaskEditScreen(): ReactNode {
  const { id, jobId } = useLocalSearchParams<{ id?: string; jobId?: string }>();
  const task = useFormRecord('task', id);
  const job = useFormRecord('job', task?.jobId ?? jobId);
  if (id !== undefined && task === undefined) return <DeletedRecordScreen title="Task" />;
  if (job === undefined) return <DeletedRecordScreen title="Job" />;
  return (
    <OwnerOnly>
      <TaskEditForm task={task} job={job} />
    </OwnerOnly>
  );
}
