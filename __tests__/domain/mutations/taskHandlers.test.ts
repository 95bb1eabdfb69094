import { randomUUID } from 'node:crypto';

import { buildTask, CREATION_TIME } from '../../helpers/recordBuilders';
import { createTeamState, CREW_LEADER, CURRENT_TIME, MEMBER, REMOVED_MEMBER } from './teamState';

const task = buildTask({ assigneeId: MEMBER.id });
let state;

beforeEach(() => {
  state = createTeamState({ task: [task] });
});

describe('saveTask', () => {
  it('keeps a task for a removed member unassigned', () => {
    state.applyMutation('saveTask', { ...task, assigneeId: REMOVED_MEMBER.id });

    expect(state.getRecord('task', task.id).assigneeId).toBeNull();
  });

  it('rejects an assignee outside the team', () => {
    expect(state.getErrorCode('saveTask', { ...task, assigneeId: randomUUID() })).toBe(
      'record_missing',
    );
  });

  it('does not undo a completion', () => {
    state.applyMutation('setTaskDone', { id: task.id, done: true });
    state.applyMutation('saveTask', task);

    expect(state.getRecord('task', task.id).done).toBe(true);
  });
});

describe('setTaskDone', () => {
  it.each([
    [true, CREATION_TIME, CREATION_TIME],
    [true, null, CURRENT_TIME],
    [false, CREATION_TIME, null],
  ])('with done %s and doneAt %s stores doneAt %s', (done, doneAt, expectedDoneAt) => {
    state.applyMutation('setTaskDone', { id: task.id, done, doneAt }, MEMBER);

    expect(state.getRecord('task', task.id)).toMatchObject({ done, doneAt: expectedDoneAt });
  });

  it('forbids a member who is not the assignee', () => {
    expect(state.getErrorCode('setTaskDone', { id: task.id, done: true }, CREW_LEADER)).toBe(
      'forbidden',
    );
  });
});
