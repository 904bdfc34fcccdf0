import { deviceStore } from './deviceStore';

const TOKEN_KEY = 'token';

// Held here too: the keychain is slow, and a browser tab must not pick up another tab's account.
let token: string | null = null;

export const sessionToken = {
  get: (): string | null => token,
  load: (): string | null => (token = deviceStore.read(TOKEN_KEY)),
  save: (issued: string): void => {
    token = issued;
    deviceStore.write(TOKEN_KEY, issued);
  },
  forget: (): Promise<void> => {
    token = null;
    return deviceStore.remove(TOKEN_KEY);
  },
};
