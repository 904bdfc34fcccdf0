import { accountCalls, type Session } from '@housing/domain';
import { Image } from 'expo-image';
import { language } from '@/i18n';
import { removeCachedFiles } from '@/services/files';
import { sessionToken } from '@/services/token';
import { api } from './api';
import { sendCall } from './sendCall';
import { deviceWiped, sessionExpired, userKnown } from './session';
import type { AppThunk } from './state';

function wipeDevice(): AppThunk<Promise<void>> {
  return async (dispatch, _, keptStates) => {
    dispatch(deviceWiped());
    dispatch(api.util.resetApiState());
    await Promise.allSettled([
      ...keptStates.map(async ({ wipe }) => wipe?.()),
      removeCachedFiles(),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ]);
  };
}

export function startSession({ token, user }: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { dataOwnerId } = getState().session;
    if (dataOwnerId !== null && dataOwnerId !== user.id) await dispatch(wipeDevice());
    sessionToken.save(token);
    dispatch(userKnown(user));
    // The server words its messages in the account's language, which follows the app's.
    if (user.language !== language) {
      void dispatch(sendCall(accountCalls.changePreferences, { language }, { changesData: false }));
    }
  };
}

/** Reads the user again, whose name, company or rights may have changed elsewhere. */
export function refreshUser(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const token = sessionToken.get();
    if (!token) return;
    const { data: user } = await dispatch(sendCall(accountCalls.showProfile, {}));
    if (user && token === sessionToken.get()) await dispatch(startSession({ token, user }));
  };
}

/** At start. A known user gets in at once, so that the app opens without a network. */
export function resumeSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!sessionToken.load()) dispatch(sessionExpired());
    const refreshing = dispatch(refreshUser());
    if (!getState().session.user) await refreshing;
  };
}

/** Signs out on this device alone, for a session that the server has already ended. */
export function forgetSession(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.all([sessionToken.forget(), dispatch(wipeDevice())]);
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(sendCall(accountCalls.signOut, {}, { changesData: false }));
    await dispatch(forgetSession());
  };
}
