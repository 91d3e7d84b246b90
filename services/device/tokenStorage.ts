import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { TokenStorage } from './deviceServices';

const TOKEN_KEY = 'sessionToken';

export const tokenStorage: TokenStorage = {
  readToken: () => getItemAsync(TOKEN_KEY),
  saveToken: (token) => setItemAsync(TOKEN_KEY, token),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
