import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { api } from './api';
import { offlineCopiesSlice } from './offlineCopies';
import { deviceWiped, sessionSlice } from './session';
import type { AppDispatch, AppState, KeptState } from './state';

export interface OpenStore {
  store: Store<AppState> & { dispatch: AppDispatch };
  persistor: Persistor;
}

/** Resolves once the state saved on the device has been read back. */
export function openStore(keptStates: KeptState[]): Promise<OpenStore> {
  const slices = [sessionSlice, offlineCopiesSlice, ...keptStates.map(({ slice }) => slice)];
  const combined: Reducer = combineReducers({
    ...Object.fromEntries(slices.map(({ name, reducer }) => [name, reducer])),
    [api.reducerPath]: api.reducer,
  });
  const wipeable: Reducer = (state, action) =>
    combined(deviceWiped.match(action) ? { api: state.api } : state, action);
  const saved = { key: 'housing', storage: AsyncStorage, blacklist: [api.reducerPath], timeout: 0 };
  const store = configureStore({
    reducer: persistReducer(saved, wipeable),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: keptStates },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
  });
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}
