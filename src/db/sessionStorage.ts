import type { Session } from '../domain/api/accountSchemas';
import type { AppServices } from '../services/appServices';
import { createAccountStorage } from './accountStorage';
import { readJson, writeJson } from './jsonStorage';
import { SESSION_KEY } from './storageKeys';

type SessionServices = Pick<AppServices, 'keyValueStorage' | 'tokenStorage'>;
type SessionRecord = Omit<Session, 'token'>;

export async function loadSession(services: SessionServices): Promise<Session | null> {
  const sessionRecord = await readJson<SessionRecord>(services.keyValueStorage, SESSION_KEY);
  if (sessionRecord === null) {
    // The iOS keychain keeps the token of an uninstalled app.
    await services.tokenStorage.removeToken();
    return null;
  }
  const token = await services.tokenStorage.readToken();
  return token === null ? null : { ...sessionRecord, token };
}

export async function saveSession(services: SessionServices, session: Session): Promise<void> {
  const { token, userId, teamId, email } = session;
  await createAccountStorage(services.keyValueStorage).saveItems([{ id: userId, email }]);

  const isNewToken = (await services.tokenStorage.readToken()) !== token;
  // In this order, a crash never pairs one user's token with another user's data.
  if (isNewToken) await services.tokenStorage.removeToken();
  await writeJson(services.keyValueStorage, SESSION_KEY, { userId, teamId, email });
  if (isNewToken) await services.tokenStorage.writeToken(token);
}
