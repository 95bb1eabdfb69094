import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { buildSync } from 'esbuild';

const bundleByModulePath = new Map();

function getBundle(modulePath) {
  if (!bundleByModulePath.has(modulePath)) {
    const { outputFiles } = buildSync({
      entryPoints: [path.resolve(__dirname, '../..', modulePath)],
      bundle: true,
      platform: 'node',
      format: 'iife',
      globalName: 'sourceModule',
      write: false,
    });
    bundleByModulePath.set(modulePath, outputFiles[0].text);
  }
  return bundleByModulePath.get(modulePath);
}

function serializeArgument(value) {
  return value instanceof Date ? `new Date(${value.getTime()})` : String(JSON.stringify(value));
}

/**
 * Calls an exported function in a child process, because Jest cannot change `TZ` in-process.
 * `modulePath` is relative to the repository root. Each argument is a `Date` or JSON, and the
 * result is JSON.
 */
export function runInTimeZone(timeZone, modulePath, functionName, ...args) {
  const call = `sourceModule.${functionName}(${args.map(serializeArgument).join(', ')})`;
  const output = execFileSync(process.execPath, ['-'], {
    input: `${getBundle(modulePath)}\nprocess.stdout.write(JSON.stringify({ result: ${call} }));`,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  return JSON.parse(output).result;
}
