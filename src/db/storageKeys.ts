export const FORMAT_VERSION_KEY = 'format-version';
export const SESSION_KEY = 'session';
export const PREFERENCES_KEY = 'preferences';
export const ACCOUNT_KEY_PREFIX = 'account/';

export interface TeamScope {
  userId: string;
  teamId: string;
}

export function getUserKeyPrefix(userId: string): string {
  return `user/${userId}/`;
}

export function getTeamKeyPrefix({ userId, teamId }: TeamScope): string {
  return `${getUserKeyPrefix(userId)}team/${teamId}/`;
}

/** Returns the ids of the teams for which `keys` hold data of `userId`. */
export function listStoredTeamIds(keys: readonly string[], userId: string): string[] {
  const keyPattern = new RegExp(`^${getTeamKeyPrefix({ userId, teamId: '([^/]+)' })}`);
  return [...new Set(keys.flatMap((key) => keyPattern.exec(key)?.[1] ?? []))];
}
