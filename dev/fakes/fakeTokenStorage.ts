import type { TokenStorage } from '../../src/services/storageServices';

export function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async removeToken() {
      storedToken = null;
    },
  };
}
