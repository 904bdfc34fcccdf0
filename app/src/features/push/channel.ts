export interface PushMessage {
  id: string;
  text: string;
}

/** How messages reach a user who is looking at something else. */
export interface PushChannel {
  register: () => void;
  onMessage: (handler: (message: PushMessage) => void) => void;
  unregister: () => void;
}
