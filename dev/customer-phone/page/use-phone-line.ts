import { useCallback, useEffect, useRef, useState } from 'react';
import { createRingback } from '../../carrier/audio/ringback';
import { createLineState, LINE_PATH, type LineCommand, type LineState } from '../line-messages';
import { createSpeaker, type Samples } from './page-audio';

const RECONNECT_DELAY_MS = 1000;

interface PhoneLine {
  state: LineState;
  sendCommand: (command: LineCommand) => void;
  sendAudio: (samples: Samples) => void;
}

/** Connects to the softphone for `customerNumber`, and plays what it receives. */
export function usePhoneLine(customerNumber: string): PhoneLine {
  const [state, setState] = useState(createLineState('offline'));
  const [speaker] = useState(createSpeaker);
  const [reconnectCount, setReconnectCount] = useState(0);
  const socketRef = useRef<WebSocket>(null);

  useEffect(() => {
    const query = new URLSearchParams({ number: customerNumber });
    const socket = new WebSocket(`ws://${location.host}${LINE_PATH}?${query.toString()}`);
    let reconnectTimer: number | undefined;
    socketRef.current = socket;
    socket.binaryType = 'arraybuffer';
    socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
      if (typeof data === 'string') setState(JSON.parse(data) as LineState);
      else speaker.queueFrame(new Int16Array(data));
    };
    socket.onclose = () => {
      setState(createLineState('offline'));
      const reconnect = (): void => setReconnectCount(reconnectCount + 1);
      reconnectTimer = window.setTimeout(reconnect, RECONNECT_DELAY_MS);
    };
    return () => {
      clearTimeout(reconnectTimer);
      socket.onclose = null;
      socket.close();
    };
  }, [customerNumber, speaker, reconnectCount]);

  const isRinging = state.status === 'calling' || state.status === 'ringing';
  useEffect(
    () => (isRinging ? speaker.startLoop(createRingback(1)) : undefined),
    [isRinging, speaker],
  );

  return {
    state,
    sendAudio: useCallback((samples) => socketRef.current?.send(samples), []),
    sendCommand(command) {
      speaker.resume();
      socketRef.current?.send(JSON.stringify(command));
    },
  };
}
