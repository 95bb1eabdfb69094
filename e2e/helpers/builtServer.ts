import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startServerProcess } from '../../dev/server/serverProcess';

const BUILD_DIRECTORY = path.resolve(__dirname, '../../dist/server');
export const ENTRY_FILE = 'bin/main.cjs';

/** Returns the directory of a new copy outside the checkout, where it has no node_modules. */
export function copyServerBundle() {
  const bundleDirectory = mkdtempSync(path.join(tmpdir(), 'throwline-server-'));
  cpSync(BUILD_DIRECTORY, bundleDirectory, { recursive: true });
  return bundleDirectory;
}

/** Builds the real server and runs a copy of it. */
export async function startBuiltServer(databaseUrl: string, smtpUrl: string) {
  execSync('npm run build:server', { stdio: 'pipe' });
  const workingDirectory = copyServerBundle();
  const serverProcess = await startServerProcess({
    nodeArguments: [ENTRY_FILE],
    workingDirectory,
    databaseUrl,
    smtpUrl,
  });

  return {
    url: serverProcess.url,
    async close() {
      await serverProcess.kill();
      rmSync(workingDirectory, { recursive: true });
    },
  };
}
