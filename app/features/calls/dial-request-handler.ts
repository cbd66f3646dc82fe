import { useEffect, useEffectEvent } from 'react';
import { useProviders } from '../../data';
import { useStartCall } from './use-start-call';

/** Places the calls that the user starts from the system's list of recent calls. */
export function DialRequestHandler(): null {
  const { calling } = useProviders();
  const startCall = useEffectEvent(useStartCall());
  useEffect(() => calling?.systemCallScreen?.onDialRequest(startCall), [calling]);
  return null;
}
