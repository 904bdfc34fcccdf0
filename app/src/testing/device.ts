/** What a test sets or reads of the phone. `keychain` and `network` are reset before each test. */
export const device = {
  /** Read when the app's modules load, so set it in a `jest.isolateModules`. */
  languageCode: 'en',
  keychain: new Map<string, string>(),
  network: {
    isConnected: true,
    /** The server acts on the next write, but its reply never arrives. */
    losesNextReply: false,
    sent: [] as { method?: string; url?: string; headers: Record<string, unknown> }[],
  },
  connectionListeners: new Set<(state: { isConnected: boolean }) => void>(),
};

export function setConnected(isConnected: boolean): void {
  device.network.isConnected = isConnected;
  device.connectionListeners.forEach((listener) => listener({ isConnected }));
}
