import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TextProps } from '../../../ui';
import type { CurrentCall } from '../current-call';
import { formatDuration } from '../format-duration';
import { CallText } from './call-text';

const TICK_INTERVAL_MS = 250;

function getElapsedSeconds(startTime: number): number {
  return Math.floor((Date.now() - startTime) / 1000);
}

function CallTimer({ connectedAt, ...textProps }: TextProps & { connectedAt: number }): ReactNode {
  const [elapsedSec, setElapsedSec] = useState(() => getElapsedSeconds(connectedAt));
  useEffect(() => {
    const timer = setInterval(
      () => setElapsedSec(getElapsedSeconds(connectedAt)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [connectedAt]);
  return (
    <CallText role="timer" color="success" style={styles.timer} {...textProps}>
      {formatDuration(elapsedSec)}
    </CallText>
  );
}

/** The timer of a connected call, or else what the call is waiting for. */
export function CallStatus({ call, ...textProps }: TextProps & { call: CurrentCall }): ReactNode {
  if (call.isOnHold) {
    return (
      <CallText color="warning" {...textProps}>
        On hold
      </CallText>
    );
  }
  if (call.connectedAt !== null) return <CallTimer connectedAt={call.connectedAt} {...textProps} />;
  return (
    <CallText color="success" {...textProps}>
      {call.status === 'dialing' ? 'Calling…' : 'Connecting…'}
    </CallText>
  );
}

const styles = StyleSheet.create({ timer: { fontVariant: ['tabular-nums'] } });
