import { applyChanges } from '../../src/domain/recordSet';
import { findMemberOfUser } from '../../src/stores/replayMutations';
import { attemptMutation } from '../domain/mutations/teamState';
import { createRandom, generateMutation } from '../helpers/mutationGenerator';
import { TYPE_PATTERN_BY_WORKLOAD } from './history';
import { MEMBERS } from './initialRecords';
import { createSimulatedDevice } from './simulatedDevice';

const MAX_GENERATION_ATTEMPTS = 8;

/** Saves up to `mutationCount` mutations that are valid for the records that `device` shows. */
async function saveEdit(device, { seed, mutationCount }, workload) {
  if (!device.getTeamState()?.snapshot) return;
  let { records } = device.getTeamState();
  const actor = findMemberOfUser(records, device.member.userId);
  const random = createRandom(seed);

  const mutations = [];
  for (let attemptCount = 0; attemptCount < MAX_GENERATION_ATTEMPTS; attemptCount++) {
    const mutation = generateMutation(records, actor, random, TYPE_PATTERN_BY_WORKLOAD[workload]);
    const { changes } = attemptMutation(records, mutation, actor);
    if (changes.length > 0) mutations.push(mutation);
    if (mutations.length === mutationCount) break;
    records = applyChanges(records, changes);
  }
  if (mutations.length > 0) await device.saveMutations(mutations);
}

function runStep(server, device, step, workload) {
  switch (step.type) {
    case 'saveEdit':
      return saveEdit(device, step, workload);
    case 'syncDevice':
      return device.syncDevice();
    case 'deliverRequest':
      return device.connection.deliverRequest();
    case 'injectNetworkFault':
      return device.connection.deliverRequest(step.fault);
    case 'repeatLastPush':
      return device.connection.repeatLastPush();
    case 'setConnected':
      return device.services.networkMonitor.setConnected(step.isConnected);
    case 'setClock':
      return device.services.clock.setCurrentTime(`${step.year}-06-01T12:00:00.000Z`);
    case 'expireSession':
      return server.expireSessions(device.member);
    case 'scheduleKill':
      return device.storage.scheduleKill(step.writeCount);
    case 'restartApp':
      return device.restartApp();
    case 'fillStorage':
      return device.storage.failWritesAfter(step.writeCount);
    case 'corruptBucket':
      return device.storage.corruptBucket(step);
    case 'takeOwnership':
      return server.transferOwnership(device.member);
    default:
      throw new Error(`step.type ${step.type} has no handler`);
  }
}

async function clearFaultsAndSync(devices) {
  for (const device of devices) {
    device.storage.allowWrites();
    device.services.networkMonitor.setConnected(true);
    await device.runUntilIdle();
    await device.syncDevice();
    // A session that had expired ends the first sync with a 401.
    if (device.getTeamState() === undefined) await device.syncDevice();
  }
  for (const device of devices) await device.syncDevice();
}

/** Runs the steps, clears every fault, and returns the server's commits and each device's state. */
export async function runHistory(server, { workload, steps }) {
  await server.resetTeam();
  const devices = MEMBERS.map((member, index) => createSimulatedDevice(server, member, index + 1));
  for (const device of devices) await device.syncDevice();

  for (const step of steps) {
    const device = devices[step.deviceIndex];
    await runStep(server, device, step, workload);
    await device.runUntilIdle();
  }

  await clearFaultsAndSync(devices);
  const commits = server.listCommits();
  const outcomes = devices.map((device) => device.getOutcome());
  // This adds what each device finally stored to its `loadedSnapshots`.
  for (const device of devices) await device.restartApp();
  return {
    commits,
    appliedMutations: commits.flatMap(({ mutations }) => mutations),
    serverRecords: commits.at(-1).after,
    devices: outcomes,
  };
}
