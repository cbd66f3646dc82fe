import type { Account } from '@inbox/core/contract/auth';
import type { Business, Member } from '@inbox/core/models/business';
import { useCallback, useMemo } from 'react';
import * as v from 'valibot';
import { useAppSelector, useRuntime } from '../data-provider';
import type { SessionActions } from './create-session-actions';
import { valueStored } from './local-data-slice';
import { selectCurrentMember, selectSessionStatus, type SessionStatus } from './session-selectors';

export interface Session extends SessionActions {
  status: SessionStatus;
  hasExpired: boolean;
  retry: () => Promise<void>;
}

export function useSession(): Session {
  const { session, catchUp } = useRuntime();
  const status = useAppSelector(selectSessionStatus);
  const hasExpired = useAppSelector((state) => state.session.hasExpired);
  return useMemo(
    () => ({ ...session, status, hasExpired, retry: catchUp }),
    [session, status, hasExpired, catchUp],
  );
}

export function useAccount(): Account {
  const account = useAppSelector((state) => state.session.account);
  if (!account) throw new Error('useAccount requires session status "onboarding" or "signedIn"');
  return account;
}

export function useBusiness(): Business {
  const business = useAppSelector((state) => state.replica.business);
  if (!business) throw new Error('useBusiness requires session status "signedIn"');
  return business;
}

export function useCurrentMember(): Member {
  const member = useAppSelector(selectCurrentMember);
  if (!member) throw new Error('useCurrentMember requires session status "signedIn"');
  return member;
}

export function useIsOwner(): boolean {
  return useAppSelector((state) => selectCurrentMember(state)?.role === 'owner');
}

export function useIsReadOnly(): boolean {
  return useAppSelector((state) => state.replica.business?.workspace.planStatus === 'canceled');
}

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.device.isOnline);
}

export function useIsForeground(): boolean {
  return useAppSelector((state) => state.device.isForeground);
}

/** A small JSON value that lasts until sign-out. One that fails `schema` reads as `defaultValue`. */
export function useStoredValue<Value>(
  key: string,
  schema: v.GenericSchema<Value>,
  defaultValue: NoInfer<Value>,
): [Value, (value: Value) => void] {
  const { store } = useRuntime();
  const storedValue = useAppSelector((state) => state.localData.values[key]);
  const setValue = useCallback(
    (value: Value) => {
      store.dispatch(valueStored({ key, value }));
    },
    [store, key],
  );
  return [v.is(schema, storedValue) ? storedValue : defaultValue, setValue];
}
