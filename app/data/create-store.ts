import {
  combineSlices,
  configureStore,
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

const rootReducer = combineSlices(
  api,
  deviceSlice,
  draftsSlice,
  localDataSlice,
  outboxSlice,
  pendingUpdatesSlice,
  replicaSlice,
  sessionSlice,
);

export type AppState = ReturnType<typeof rootReducer>;
export type AppStore = Omit<Store<AppState>, 'dispatch'> & {
  dispatch: ThunkDispatch<AppState, ApiServices, UnknownAction>;
};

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
