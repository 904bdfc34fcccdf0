import type { PushChannel, PushMessage } from '@/features/push/channel';

/** The push stand-in: on registering, it emits the messages it was given. */
export function createScriptedChannel(script: readonly PushMessage[]): PushChannel {
  let handler: ((message: PushMessage) => void) | undefined;
  return {
    register: () => script.forEach((message) => handler?.(message)),
    onMessage: (given) => void (handler = given),
    unregister: () => void (handler = undefined),
  };
}
