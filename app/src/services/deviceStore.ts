import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

/** iOS keeps the keychain of a removed app, so each install files its values under a new name. */
function installName(): string {
  const mark = new File(Paths.document, 'install-name');
  if (!mark.exists) mark.write(`install-${Date.now()}`);
  return mark.textSync();
}

const options: SecureStore.SecureStoreOptions = {
  keychainService: installName(),
  // Readable if iOS starts the app while locked, and never restored onto another phone.
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** The few values needed before the first screen, in the keychain or the keystore. */
export const deviceStore = {
  read: (key: string): string | null => SecureStore.getItem(key, options),
  write: (key: string, value: string): void => SecureStore.setItem(key, value, options),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options),
};
