import {
  combineSlices,
  configureStore,
  createAction,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api, type ApiServices } from './api/api';
import { draftsSlice } from './drafts/drafts-slice';
import { outboxSlice } from './outbox/outbox-slice';
import { pendingUpdatesSlice } from './replica/pending-updates-slice';
import { replicaSlice } from './replica/replica-slice';
import { deviceSlice } from './session/device-slice';
import { localDataSlice } from './session/local-data-slice';
import { sessionSlice } from './session/session-slice';

const slicesReducer = combineSlices(
  api,
  deviceSlice,
  draftsSlice,
  localDataSlice,
  outboxSlice,
  pendingUpdatesSlice,
  replicaSlice,
  sessionSlice,
);

export type AppState = ReturnType<typeof slicesReducer>;
export type AppStore = Omit<Store<AppState>, 'dispatch'> & {
  dispatch: ThunkDispatch<AppState, ApiServices, UnknownAction>;
};

/** Replaces the slices with what another browser tab has saved. */
export const recordsReloaded =
  createAction<Pick<AppState, 'localData' | 'outbox' | 'drafts'>>('storage/recordsReloaded');

function rootReducer(state: Partial<AppState> | undefined, action: UnknownAction): AppState {
  const nextState = slicesReducer(state, action);
  return recordsReloaded.match(action) ? { ...nextState, ...action.payload } : nextState;
}

export function createStore(services: ApiServices, preloadedState: Partial<AppState>): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    // The state holds the session token.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks traverse the whole replica on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}
