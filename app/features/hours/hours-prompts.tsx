import type { ReactNode } from 'react';
import { useBusiness, useHasMissedCall, useIsOnline, useIsOwner, useIsReadOnly } from '../../data';
import { CallBackCard } from './call-back-card';
import { TextBackOffer } from './text-back-offer';
import { useOpenStatus } from './use-open-status';

/** The cards above the inbox. Their actions need the server, so they wait for a connection. */
export function HoursPrompts(): ReactNode {
  const { hours } = useBusiness();
  const status = useOpenStatus();
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly();
  const hasMissedCall = useHasMissedCall();
  if (!isOnline || isReadOnly) return null;

  const isTextBackUndecided = !hours.missedCallTextEnabled && !hours.textBackOfferDismissed;
  return (
    <>
      {hours.busyUntil !== null && status !== 'busy' && <CallBackCard />}
      {isOwner && hasMissedCall && isTextBackUndecided && <TextBackOffer />}
    </>
  );
}
