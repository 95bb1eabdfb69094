import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  childProcess: ChildProcess;
  /** Resolves with the text that `pattern` matches in a line logged after this call. */
  waitForLogLine: (pattern: RegExp) => Promise<string>;
  /** Sends SIGKILL and resolves when the process has exited. */
  kill: () => Promise<unknown>;
}

interface ServerProcessOptions {
  nodeArguments: string[];
  workingDirectory?: string;
  databaseUrl: string;
  smtpUrl: string;
}

/** Runs a server entry point in its own Node process, on a free loopback port. */
export async function startServerProcess({
  nodeArguments,
  workingDirectory,
  databaseUrl,
  smtpUrl,
}: ServerProcessOptions): Promise<ServerProcess> {
  const childProcess = spawn(process.execPath, nodeArguments, {
    cwd: workingDirectory,
    env: {
      NODE_ENV: 'production',
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'app@example.com',
      PUBLIC_URL: 'https://throwline.example',
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(childProcess, 'exit');
  const logLines = createInterface(childProcess.stdout);

  function waitForLogLine(pattern: RegExp): Promise<string> {
    return new Promise((resolve, reject) => {
      logLines.once('close', () => reject(new Error(`server exited before logging ${pattern}`)));
      logLines.on('line', function matchLine(line) {
        const match = line.match(pattern);
        if (match === null) return;
        logLines.off('line', matchLine);
        resolve(match[0]);
      });
    });
  }

  return {
    url: await waitForLogLine(/http:\/\/127\.0\.0\.1:\d+/),
    childProcess,
    waitForLogLine,
    kill() {
      childProcess.kill('SIGKILL');
      return exitEvent;
    },
  };
}
