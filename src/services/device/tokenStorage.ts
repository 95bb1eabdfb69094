import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../storageServices';

// SecureStore keys allow only letters, digits, `.`, `-` and `_`.
const TOKEN_KEY = 'session-token';

export const tokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      // Readable when iOS launches the app on a locked phone, and never restored to another one.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
