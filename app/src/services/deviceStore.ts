import * as SecureStore from 'expo-secure-store';

/** The few values needed before the first screen, in the keychain or the keystore. */
export const deviceStore = {
  read: (key: string): string | null => SecureStore.getItem(key),
  write: (key: string, value: string): void => SecureStore.setItem(key, value),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key),
};
