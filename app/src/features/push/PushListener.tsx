import { noticeCalls } from '@housing/domain';
import { useEffect } from 'react';
import { useUser } from '@/hooks';
import { showToast } from '@/services/toast';
import { sendCall, useAppDispatch } from '@/store';
import type { PushChannel } from './channel';
import { createLocalChannel } from './localChannel';
import { showOnPhone } from './phoneNotifications';

/** Announces a channel's messages, and gives the function that stops it. */
export function listenTo(channel: PushChannel, alsoOnPhone: boolean): () => void {
  channel.onMessage((message) => {
    showToast(message.text, 'brand');
    if (alsoOnPhone) void showOnPhone(message);
  });
  channel.register();
  return channel.unregister;
}

export function PushListener(): null {
  const dispatch = useAppDispatch();
  const { pushEnabled } = useUser();
  useEffect(() => {
    const channel = createLocalChannel(
      async (after) =>
        (await dispatch(sendCall(noticeCalls.list, { after, limit: 5 }))).data?.items,
    );
    return listenTo(channel, pushEnabled);
  }, [dispatch, pushEnabled]);
  return null;
}
