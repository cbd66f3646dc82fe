import type { ReactNode } from 'react';
import {
  api,
  useBusiness,
  useHasMissedCall,
  useIsOnline,
  useIsOwner,
  useIsReadOnly,
} from '../../data';
import { CallBackCard } from './call-back-card';
import { TextBackOffer } from './text-back-offer';
import { useOpenStatus } from './use-open-status';

/** At most one card above the inbox. Its actions need the server, so it waits for a connection. */
export function HoursPrompts(): ReactNode {
  const { hours } = useBusiness();
  const status = useOpenStatus();
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly();
  const hasMissedCall = useHasMissedCall();
  const hasBusyPeriodEnded = hours.busyUntil !== null && status !== 'busy';
  const { currentData, isLoading } = api.useListWaitingCustomersQuery(
    {},
    { skip: !hasBusyPeriodEnded },
  );
  const waitingCustomers = currentData?.customers ?? [];

  if (!isOnline || isReadOnly || isLoading) return null;
  if (waitingCustomers.length > 0) return <CallBackCard customers={waitingCustomers} />;
  const isTextBackUndecided = !hours.missedCallTextEnabled && !hours.textBackOfferDismissed;
  return isOwner && hasMissedCall && isTextBackUndecided && <TextBackOffer />;
}
