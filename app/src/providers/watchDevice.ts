import { serviceCalls } from '@housing/domain';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { isReachable, request } from '@/services/http';
import { serverNow, shownTime } from '@/services/serverClock';
import { refreshUser } from '@/store';
import { api } from '@/store/api';
import type { OpenStore } from '@/store/createStore';

const TICK_MS = 5000;

/** Only our own server counts as a connection, so NetInfo need not ask anyone else. */
NetInfo.configure({ reachabilityShouldRun: () => false });

function probeIfOffline(): void {
  if (!isReachable.get()) void request({ url: serviceCalls.health.path });
}

/** Keeps the clock, the connection state and the cache in step with the device. */
export function watchDevice({ store }: OpenStore): () => void {
  const { onFocus, onOnline } = api.internalActions;
  const timer = setInterval(() => {
    shownTime.set(serverNow());
    probeIfOffline();
  }, TICK_MS);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    store.dispatch(onFocus());
    void store.dispatch(refreshUser());
  });
  let user = store.getState().session.user;
  const stops = [
    () => clearInterval(timer),
    () => foreground.remove(),
    () => store.dispatch(api.util.resetApiState()),
    NetInfo.addEventListener(({ isConnected }) =>
      isConnected === false ? isReachable.set(false) : probeIfOffline(),
    ),
    // Deferred, so that the reply that showed the server to be back is stored first.
    isReachable.subscribe(() => isReachable.get() && setTimeout(() => store.dispatch(onOnline()))),
    store.subscribe(() => {
      const before = user;
      user = store.getState().session.user;
      if (before && !user) store.dispatch(api.util.resetApiState());
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
