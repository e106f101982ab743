import type { Store, UnknownAction } from '@reduxjs/toolkit';

import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { cacheSlice } from './slices/cache';
import { clockSlice } from './slices/clock';
import { draftsSlice } from './slices/drafts';
import { outboxSlice } from './slices/outbox';
import { panicSlice } from './slices/panic';
import { passesSlice } from './slices/passes';
import { preferencesSlice } from './slices/preferences';
import { sessionSlice } from './slices/session';
import { statusSlice } from './slices/status';

const reduceSlices = combineSlices(
  cacheSlice,
  clockSlice,
  draftsSlice,
  outboxSlice,
  panicSlice,
  passesSlice,
  preferencesSlice,
  sessionSlice,
  statusSlice,
);

export type AppState = ReturnType<typeof reduceSlices>;
export type AppStore = Store<AppState>;

export const INITIAL_STATE: AppState = reduceSlices(undefined, { type: 'app/initialize' });

// Without a session the state holds no site data, whatever arrives after the sign-out.
function reduceState(state: AppState | undefined, action: UnknownAction): AppState {
  const nextState = reduceSlices(state, action);
  const { clock, preferences, session, status } = nextState;
  return session.user ? nextState : { ...INITIAL_STATE, clock, preferences, status };
}

export function createStore(preloadedState?: AppState): AppStore {
  return configureStore({
    devTools: false,
    // The development checks traverse the whole state on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    preloadedState,
    reducer: reduceState,
  });
}

/** Calls `onChange` now, and again whenever the selected value changes. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: AppState) => Value,
  onChange: (value: Value) => void,
): () => void {
  let currentValue = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== currentValue) {
      currentValue = value;
      onChange(value);
    }
  });
  onChange(currentValue);
  return unsubscribe;
}
