import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startServerProcess } from '../../dev/server/serverProcess';

const BUILD_DIRECTORY = path.resolve(__dirname, '../../dist/server');

/** Builds the real server and runs a copy outside the checkout, where it has no node_modules. */
export async function startBuiltServer(databaseUrl: string, smtpUrl: string) {
  execSync('npm run build:server', { stdio: 'pipe' });
  const workingDirectory = mkdtempSync(path.join(tmpdir(), 'throwline-server-'));
  cpSync(BUILD_DIRECTORY, workingDirectory, { recursive: true });
  const serverProcess = await startServerProcess({
    nodeArguments: ['bin/main.cjs'],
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
