import type { Reducer, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { createContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { api } from './api';
import type { offlineCopiesSlice } from './offlineCopies';
import type { sessionSlice } from './session';

/** A feature adds its slice's state by augmenting this interface. */
export interface AppState {
  api: ReturnType<typeof api.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
  offlineCopies: ReturnType<typeof offlineCopiesSlice.reducer>;
}

/** A feature's own state. It survives restarts and a 401, until sign-out or another user. */
export interface KeptState {
  slice: { name: string; reducer: Reducer };
  /** Shown in the connection banner, and warned of before signing out. */
  countUnsent?: (state: AppState) => number;
  /** Removes what the feature keeps outside the store. */
  wipe?: () => Promise<void> | void;
}

export const KeptStateContext = createContext<KeptState[]>([]);

/** Resolves once the state so far is on disk, as it must be before a restart. */
export const FlushStoreContext = createContext<() => Promise<unknown>>(async () => undefined);

export type AppThunk<Result> = ThunkAction<Result, AppState, KeptState[], UnknownAction>;
export type AppDispatch = ThunkDispatch<AppState, KeptState[], UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
