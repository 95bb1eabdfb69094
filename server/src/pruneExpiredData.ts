import { subDays } from 'date-fns/subDays';

import { SESSION_IDLE_TIMEOUT_DAYS } from './auth/sessions';
import type { Repositories } from './database';

// A phone may upload a photo and lose its signal before it pushes the record that refers to it.
const UNREFERENCED_PHOTO_RETENTION_DAYS = 7;

export async function pruneExpiredData(database: Repositories, currentTime: Date): Promise<void> {
  await database.sessions.deleteIdleSessions(subDays(currentTime, SESSION_IDLE_TIMEOUT_DAYS));
  await database.signInLinks.deleteExpiredLinks(currentTime);
  await database.attempts.deleteExpiredCounters(currentTime);
  await database.photos.pruneUnreferencedPhotos(
    subDays(currentTime, UNREFERENCED_PHOTO_RETENTION_DAYS),
  );
}
