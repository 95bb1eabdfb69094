import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

const BUILD_DIRECTORY = path.resolve(__dirname, '../../dist/server');

function waitForListeningUrl(serverProcess) {
  return new Promise<string>((resolve, reject) => {
    createInterface({ input: serverProcess.stdout }).on('line', (line) => {
      const url = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (url) resolve(url);
    });
    serverProcess.on('exit', (exitCode) =>
      reject(new Error(`The server exited with code ${exitCode}`)),
    );
  });
}

/** Builds the real server and runs a copy outside the checkout, where it has no node_modules. */
export async function startBuiltServer(databaseUrl: string, smtpUrl: string) {
  execSync('npm run build:server', { stdio: 'pipe' });
  const directory = mkdtempSync(path.join(tmpdir(), 'throwline-server-'));
  cpSync(BUILD_DIRECTORY, directory, { recursive: true });

  const serverProcess = spawn(process.execPath, ['bin/main.cjs'], {
    cwd: directory,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Throwline <throwline@example.com>',
      PUBLIC_URL: 'http://127.0.0.1',
      HOST: '127.0.0.1',
      PORT: '0',
      // Every test signs up its accounts from the same address.
      RATE_LIMIT_PER_MINUTE: '10000',
    },
  });
  const cleanup = once(serverProcess, 'exit').then(() => rmSync(directory, { recursive: true }));

  return {
    url: await waitForListeningUrl(serverProcess),
    async close() {
      serverProcess.kill();
      await cleanup;
    },
  };
}
