import { networkInterfaces } from 'node:os';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { EXPO_ENVIRONMENT, HEADLESS_EXPO_ENVIRONMENT } from './expoEnvironment';
import { signUpTestLogin } from './fixtures/seedClient';
import { seedEmptyTeam } from './fixtures/seedEmptyTeam';
import { seedSampleTeam } from './fixtures/seedSampleTeam';
import { TEST_LOGINS, TEST_PASSWORD } from './fixtures/testLogins';
import { runScript } from './runScript';
import { startDevServer } from './server/startDevServer';

const API_PORT = 3000;
const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;
const LOCAL_API_URL = `http://127.0.0.1:${API_PORT}`;

/** Returns the address at which a phone on the same network reaches this machine. */
function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return lanInterface?.address ?? '127.0.0.1';
}

function printInstructions(lanAddress: string, inviteCode: string): void {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ email, displayName, summary }) => `  ${email.padEnd(19)}${displayName}, ${summary}`,
  );
  console.log(`
Browser preview      http://localhost:${PREVIEW_PORT}
Phone (Expo Go)      exp://${lanAddress}:${PHONE_PORT}
API (in memory)      http://${lanAddress}:${API_PORT}

Test logins, all with the password ${TEST_PASSWORD}
${loginLines.join('\n')}

Oak Crew's invite code is ${inviteCode}. Sign-in mail is printed here. Ctrl-C stops everything.
`);
}

function listExpoCommands(lanAddress: string): ConcurrentlyCommandInput[] {
  return [
    {
      name: 'phone',
      command: `expo start --port ${PHONE_PORT}`,
      // Expo shows its QR code and key commands only when it has the terminal itself.
      raw: true,
      env: {
        ...(process.stdout.isTTY ? EXPO_ENVIRONMENT : HEADLESS_EXPO_ENVIRONMENT),
        EXPO_PUBLIC_API_URL: `http://${lanAddress}:${API_PORT}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
    {
      name: 'preview',
      command: `expo start dev/preview --web --port ${PREVIEW_PORT}`,
      env: { ...HEADLESS_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: LOCAL_API_URL },
    },
  ];
}

async function runDevEnvironment(): Promise<void> {
  const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress();
  const publicUrl = `http://${lanAddress}:${API_PORT}`;
  const server = await startDevServer({ host: '0.0.0.0', port: API_PORT, publicUrl });
  const { inviteCode } = await seedSampleTeam(LOCAL_API_URL);
  await seedEmptyTeam(LOCAL_API_URL);
  await signUpTestLogin(LOCAL_API_URL, 'noTeam');
  printInstructions(lanAddress, inviteCode);

  const { result } = concurrently(listExpoCommands(lanAddress), {
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  });
  await result.catch((cause: unknown) => {
    throw new Error('An Expo process exited with an error; its output is above', { cause });
  });
  await server.close();
}

runScript(runDevEnvironment);
