import { noticeCalls } from '@housing/domain';
import { useEffect } from 'react';
import { useUser } from '@/hooks';
import { showToast } from '@/services/toast';
import { sendCall, useAppDispatch } from '@/store';
import type { PushChannel } from './channel';
import { createLocalChannel } from './localChannel';
import { clearFromPhone, showOnPhone } from './phoneNotifications';

/** Announces a channel's messages, and gives the function that stops it. */
export function listenTo(channel: PushChannel): () => void {
  channel.onMessage((message) => {
    showToast(message.text, 'brand');
    void showOnPhone(message);
  });
  channel.register();
  return () => {
    channel.unregister();
    void clearFromPhone();
  };
}

export function PushListener(): null {
  const dispatch = useAppDispatch();
  const { pushEnabled } = useUser();
  useEffect(() => {
    if (!pushEnabled) return undefined;
    const channel = createLocalChannel(
      async (after) =>
        (await dispatch(sendCall(noticeCalls.list, { after, limit: 5 }))).data?.items,
    );
    return listenTo(channel);
  }, [dispatch, pushEnabled]);
  return null;
}
