import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { getErrorMessage } from '../runScript';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

const loadModule: (filePath: string) => { scenarios?: Scenario[] } = createRequire(__filename);

/** A file that does not load fails the run, but the other files' scenarios are still captured. */
function loadScenarioFile(fileName: string): Scenario[] {
  try {
    const { scenarios } = loadModule(path.join(SCENARIO_DIRECTORY, fileName));
    if (scenarios === undefined) throw new Error('it has no export named "scenarios"');
    return scenarios;
  } catch (error) {
    console.error(`FAIL scenarios/${fileName} did not load: ${getErrorMessage(error)}`);
    process.exitCode = 1;
    return [];
  }
}

export function loadScenarios(namePattern: RegExp): Scenario[] {
  const scenarios = readdirSync(SCENARIO_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap(loadScenarioFile)
    .filter(({ name }) => namePattern.test(name));
  if (scenarios.length === 0) throw new Error(`No scenario name matches ${namePattern}`);

  const duplicateName = scenarios
    .map(({ name }) => name)
    .find((name, index, names) => names.indexOf(name) !== index);
  if (duplicateName !== undefined) throw new Error(`Two scenarios are named "${duplicateName}"`);
  return scenarios;
}
