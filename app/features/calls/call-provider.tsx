import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PlaybackProvider } from '../voicemail/playback-context';
import { CallControlsContext, HasCallContext } from './call-context';
import { createCurrentCallStore } from './current-call';
import { DialRequestHandler } from './dial-request-handler';
import { ActiveCallScreen } from './screens/active-call-screen';
import { CallBar } from './screens/call-bar';
import { CallOverlay } from './screens/call-overlay';
import { MicrophoneSheet } from './screens/microphone-help';
import { RingScreen } from './screens/ring-screen';
import { startProximitySensor } from './start-proximity-sensor';
import { useCallAlerts } from './use-call-alerts';
import { useCallController } from './use-call-controller';
import { useCallNotices } from './use-call-notices';

/** Rings for incoming calls, and draws the current call over or above `children`. */
export function CallProvider({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(createCurrentCallStore);
  const call = useSyncExternalStore(store.subscribe, store.getCall);
  const controller = useCallController(store);
  const [minimizedCallId, setMinimizedCallId] = useState<string | null>(null);
  const [isMicrophoneHelpVisible, setIsMicrophoneHelpVisible] = useState(false);
  const controls = useMemo(
    () =>
      controller
        ? { controller, showMicrophoneHelp: () => setIsMicrophoneHelpVisible(true) }
        : null,
    [controller],
  );
  const isMinimized = call?.callId === minimizedCallId;
  const usesEarpiece = call !== null && call.status !== 'ringing' && !call.isSpeakerOn;
  useEffect(() => (usesEarpiece ? startProximitySensor() : undefined), [usesEarpiece]);
  useCallNotices(controller);
  useCallAlerts();

  return (
    <CallControlsContext value={controls}>
      {call && controller && isMinimized && (
        <CallBar call={call} controller={controller} onExpand={() => setMinimizedCallId(null)} />
      )}
      {/* Measures the insets again, because the bar takes the top one. */}
      <SafeAreaProvider>
        <HasCallContext value={call !== null}>
          <PlaybackProvider>{children}</PlaybackProvider>
        </HasCallContext>
      </SafeAreaProvider>
      {call && controller && !isMinimized && (
        <CallOverlay
          onBack={() => setMinimizedCallId(call.status === 'ringing' ? null : call.callId)}
        >
          {call.status === 'ringing' ? (
            <RingScreen key={call.callId} call={call} controller={controller} />
          ) : (
            <ActiveCallScreen
              call={call}
              controller={controller}
              onMinimize={() => setMinimizedCallId(call.callId)}
            />
          )}
        </CallOverlay>
      )}
      <DialRequestHandler />
      <MicrophoneSheet
        isVisible={isMicrophoneHelpVisible}
        onClose={() => setIsMicrophoneHelpVisible(false)}
      />
    </CallControlsContext>
  );
}
