import type { Account } from '@inbox/core/contract/auth';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** Persisted in the keychain only. */
  token: string | null;
  account: Account | null;
  /** The outcome of the first contact with the server. It matters only while nothing is cached. */
  startup: 'pending' | 'failed' | 'succeeded';
  hasExpired: boolean;
}

export const INITIAL_SESSION: SessionState = {
  token: null,
  account: null,
  startup: 'pending',
  hasExpired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: INITIAL_SESSION,
  reducers: {
    sessionStarted: (_, { payload: token }: PayloadAction<string>) => ({
      ...INITIAL_SESSION,
      token,
    }),
    accountReceived(session, { payload: account }: PayloadAction<Account>) {
      session.account = account;
    },
    startupChanged(session, { payload: startup }: PayloadAction<SessionState['startup']>) {
      session.startup = startup;
    },
    /** The server rejected the token. Unsent messages and drafts wait for the next sign-in. */
    sessionExpired: (): SessionState => ({
      ...INITIAL_SESSION,
      startup: 'succeeded',
      hasExpired: true,
    }),
    signedOut: (): SessionState => ({ ...INITIAL_SESSION, startup: 'succeeded' }),
  },
});

export const { sessionStarted, accountReceived, startupChanged, sessionExpired, signedOut } =
  sessionSlice.actions;
