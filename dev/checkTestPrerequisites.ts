import { getChromiumLaunchOptions } from './chromium';
import { runScript } from './runScript';
import { createTemporaryDatabase } from './server/temporaryDatabase';

/** Throws when Chromium is missing or PostgreSQL cannot create a database. */
async function checkTestPrerequisites(): Promise<void> {
  getChromiumLaunchOptions();
  const database = await createTemporaryDatabase();
  await database.drop();
}

runScript(checkTestPrerequisites);
