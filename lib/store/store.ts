import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Runtime } from '@/lib/runtime/runtime';

import { draftSlice } from './draftSlice';
import { invalidateOnEvents } from './invalidateOnEvents';
import { libraryApi } from './libraryApi';
import { recoveryActions, recoverySlice } from './recoverySlice';
import { watchSlice } from './watchSlice';

const rootReducer = combineSlices(libraryApi, draftSlice, recoverySlice, watchSlice);

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- AppStore is inferred from it.
export function createStore(runtime: Runtime) {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        // Both checks walk the whole state on each action, which stalls a 200-page import.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(libraryApi.middleware),
  });
  invalidateOnEvents(runtime.events, store.dispatch);
  runtime.events.on('databaseDamaged', () => store.dispatch(recoveryActions.damageChanged(true)));
  runtime.events.on('databaseReplaced', () => store.dispatch(recoveryActions.damageChanged(false)));
  return store;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Runtime, UnknownAction>;
