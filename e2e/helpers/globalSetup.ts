import { startSmtpListener } from '../../__tests__/helpers/smtpListener';
import { exportPreview, servePreview } from '../../dev/preview/automation/previewServer';
import { createTemporaryDatabase } from '../../dev/server/temporaryDatabase';
import { startBuiltServer } from './builtServer';

const teardownSteps: (() => Promise<unknown>)[] = [];

async function startServices() {
  const database = await createTemporaryDatabase();
  teardownSteps.unshift(database.drop);
  // Minifying takes a third of the export's time.
  exportPreview(['--no-minify']);
  const smtpListener = await startSmtpListener();
  teardownSteps.unshift(smtpListener.close);
  const apiServer = await startBuiltServer(database.url, smtpListener.url);
  teardownSteps.unshift(apiServer.close);
  const previewServer = await servePreview(apiServer.url);
  teardownSteps.unshift(previewServer.close);
  process.env.E2E_PREVIEW_URL = previewServer.url;
}

async function stopServices() {
  for (const runStep of teardownSteps) await runStep();
}

/** Playwright runs the returned function after the last test. */
export default async function setUpServices() {
  try {
    await startServices();
  } catch (error) {
    await stopServices();
    throw error;
  }
  return stopServices;
}
