export interface PhotoSize {
  width: number;
  height: number;
}

const freshState = {
  isConnected: true,
  /** The server acts on the next write, but its reply never arrives. */
  losesNextReply: false,
  /** Calls go out and are never answered. */
  isSilent: false,
  allowsCamera: true,
};

/** What a test sets or reads of the phone. It is reset before each test. */
export const device = {
  ...freshState,
  /** Read when the app's modules load. */
  languageCode: 'en',
  keychain: new Map<string, string>(),
  sent: [] as { url: string; headers: Record<string, string> }[],
  callsUnderWay: 0,
  /** What the camera or the library gives next. */
  photos: [] as PhotoSize[],
  /** The pictures that the image editor has decoded and not been told to release. */
  heldImages: new Set<object>(),
  connectionListeners: new Set<(state: { isConnected: boolean }) => void>(),
};

export function resetDevice(): void {
  Object.assign(device, freshState, { sent: [], photos: [] });
  device.keychain.clear();
  device.heldImages.clear();
}

export function setConnected(isConnected: boolean): void {
  device.isConnected = isConnected;
  device.connectionListeners.forEach((listener) => listener({ isConnected }));
}
