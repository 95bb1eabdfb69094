import fc from 'fast-check';

import { historyArbitrary } from './history';
import { CHECK_BY_PROPERTY } from './properties';
import { PREDICATE_BY_RACE } from './races';
import { runHistory } from './runHistory';
import { startSimulatedServer } from './simulatedServer';

function checkProperties(outcome) {
  for (const [property, listViolations] of Object.entries(CHECK_BY_PROPERTY)) {
    const violations = listViolations(outcome);
    if (violations.length > 0) {
      throw new Error(`property "${property}" is violated by ${JSON.stringify(violations)}`);
    }
  }
}

function countEvents(outcome) {
  const countItems = (listName) => outcome.devices.flatMap((device) => device[listName]).length;
  const raceCounts = Object.entries(PREDICATE_BY_RACE).map(([race, hasRace]) => [
    `histories in which ${race}`,
    Number(hasRace(outcome)),
  ]);
  return {
    histories: 1,
    'saved mutations': countItems('savedMutations'),
    '"Not saved" entries': countItems('unsavedEntries'),
    kills: countItems('killMessages'),
    ...Object.fromEntries(raceCounts),
  };
}

/** On a failure, Node prints the shrunk history and exits with code 1, which main.ts reports. */
async function runShard() {
  const [seed, numRuns] = process.argv.slice(2).map(Number);
  const server = await startSimulatedServer();
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const outcome = await runHistory(server, history);
    checkProperties(outcome);
    process.send(countEvents(outcome));
  });
  await fc.assert(property, { seed, numRuns });
  await server.close();
}

void runShard();
