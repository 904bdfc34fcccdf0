import type { User } from '@housing/domain';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  user: User | null;
  /** Whose data is on this device. It outlasts an expired session, as their unsent work does. */
  dataOwnerId: string | null;
}

const initialState: SessionState = { user: null, dataOwnerId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userKnown: (_, { payload }: PayloadAction<User>) => ({
      user: payload,
      dataOwnerId: payload.id,
    }),
    sessionExpired: (state) => ({ ...state, user: null }),
  },
});

export const { userKnown, sessionExpired } = sessionSlice.actions;

/** Returns every slice to its initial state. */
export const deviceWiped = createAction('deviceWiped');
