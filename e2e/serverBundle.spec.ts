import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import http from 'node:http';

import { expect, test } from '@playwright/test';

import {
  buildAppointment,
  buildHazard,
  buildTask,
  JOB_ID,
} from '../__tests__/helpers/recordBuilders';
import { startSmtpListener } from '../__tests__/helpers/smtpListener';
import { createTestClient, signUpMember, signUpOwner } from '../__tests__/helpers/testAccounts';
import {
  buildJobMutations,
  buildMutation,
  buildSignMutation,
} from '../__tests__/server/mutationBuilders';
import { startServerProcess } from '../dev/server/serverProcess';
import { createTemporaryDatabase } from '../dev/server/temporaryDatabase';
import { copyServerBundle, ENTRY_FILE } from './helpers/builtServer';

test.describe('the server bundle, outside the checkout', () => {
  let bundleDirectory;
  let database;
  let smtpListener;
  let serverProcess;

  test.beforeAll(async () => {
    bundleDirectory = copyServerBundle();
    smtpListener = await startSmtpListener();
    database = await createTemporaryDatabase();
  });
  test.afterEach(() => serverProcess?.kill());
  test.afterAll(async () => {
    rmSync(bundleDirectory, { recursive: true });
    await smtpListener.close();
    await database?.drop();
  });

  async function startServer() {
    serverProcess = await startServerProcess({
      nodeArguments: [ENTRY_FILE],
      workingDirectory: bundleDirectory,
      databaseUrl: database.url,
      smtpUrl: smtpListener.url,
    });
    return serverProcess;
  }

  test('exits with the name of a missing setting', () => {
    const result = spawnSync(process.execPath, [ENTRY_FILE], {
      cwd: bundleDirectory,
      env: {},
      encoding: 'utf8',
    });

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('DATABASE_URL is required'),
    });
  });

  test('takes a job to completed', async () => {
    const server = await startServer();
    const owner = await signUpOwner(server);
    const member = await signUpMember(server, owner);
    const task = buildTask({ assigneeId: member.memberId });
    const hazard = buildHazard();

    await owner.pushMutations(
      ...buildJobMutations({ status: 'scheduled' }),
      buildMutation('saveAppointment', buildAppointment()),
      buildMutation('saveTask', task),
    );
    await member.pushMutations(
      buildMutation('startAssessment', { jobId: JOB_ID }),
      buildMutation('saveHazard', hazard),
    );
    await owner.pushMutations(buildSignMutation([hazard]));
    await member.pushMutations(
      buildMutation('setJobStatus', { id: JOB_ID, status: 'in_progress' }),
      buildMutation('setTaskDone', { id: task.id, done: true }),
      buildMutation('setJobStatus', { id: JOB_ID, status: 'completed' }),
    );

    expect((await owner.pullRecords()).job.get(JOB_ID).status).toBe('completed');
  });

  test('sends mail through SMTP_URL', async () => {
    const client = createTestClient(await startServer());

    await client.sendRequest('POST', '/auth/link', { email: 'ash@example.com' });

    expect(await smtpListener.receiveMail()).toMatchObject({ to: { text: 'ash@example.com' } });
  });

  test('finishes a running request after SIGTERM and exits with 0', async () => {
    const server = await startServer();
    const exitEvent = once(server.childProcess, 'exit');
    const request = http.request(`${server.url}/auth/signup`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(request, 'continue');

    server.childProcess.kill('SIGTERM');
    await server.waitForLogLine(/shutting down/);
    request.end(
      JSON.stringify({ email: 'elm@example.com', password: 'tall oak tree', displayName: 'Elm' }),
    );

    const [response] = await once(request, 'response');
    expect(response.statusCode).toBe(201);
    expect(await exitEvent).toEqual([0, null]);
  });
});
