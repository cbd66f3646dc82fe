import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenConversation } from '../../../navigation/use-open-conversation';
import { Button, IconButton, MAX_BAR_FONT_SCALE, spacing } from '../../../ui';
import type { CallController } from '../create-call-controller';
import type { CurrentCall } from '../current-call';
import { CallButton, CallButtonRow } from './call-button';
import { CallScrollView } from './call-overlay';
import { CallStatus } from './call-status';
import { PartySummary } from './party-summary';
import { ToneKeypad } from './tone-keypad';

interface CallProps {
  call: CurrentCall;
  controller: CallController;
}

function AudioControls({
  call,
  controller,
  onShowKeypad,
}: CallProps & { onShowKeypad: () => void }): ReactNode {
  const { isMuted, isSpeakerOn, isOnHold } = call;
  if (isOnHold) {
    return (
      <CallButtonRow>
        <CallButton label="Resume" icon="play" variant="answer" onPress={controller.resumeCall} />
      </CallButtonRow>
    );
  }
  return (
    <CallButtonRow>
      <CallButton
        label={isMuted ? 'Unmute' : 'Mute'}
        icon={isMuted ? 'mic-off' : 'mic-off-outline'}
        variant={isMuted ? 'selected' : 'neutral'}
        onPress={() => controller.setMuted(!isMuted)}
      />
      <CallButton label="Keypad" icon="keypad-outline" onPress={onShowKeypad} />
      <CallButton
        label="Speaker"
        accessibilityLabel={isSpeakerOn ? 'Speaker, on' : 'Speaker'}
        icon={isSpeakerOn ? 'volume-high' : 'volume-high-outline'}
        variant={isSpeakerOn ? 'selected' : 'neutral'}
        onPress={() => controller.setSpeakerOn(!isSpeakerOn)}
      />
    </CallButtonRow>
  );
}

export function ActiveCallScreen({
  call,
  controller,
  onMinimize,
}: CallProps & { onMinimize: () => void }): ReactNode {
  const openConversation = useOpenConversation();
  const [isKeypadVisible, setIsKeypadVisible] = useState(false);
  if (call.isOnHold && isKeypadVisible) setIsKeypadVisible(false);

  function showConversation(): void {
    const { conversationId, address } = call.party;
    onMinimize();
    openConversation(conversationId ? { conversationId } : { address });
  }

  return (
    <>
      <View style={styles.header}>
        <IconButton icon="chevron-down" label="Minimize" color="text" onPress={onMinimize} />
        <Button
          label="Conversation"
          icon="chatbubbles-outline"
          variant="plain"
          size="compact"
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={showConversation}
        />
      </View>
      <CallScrollView>
        <PartySummary party={call.party} isCompact={isKeypadVisible}>
          <CallStatus call={call} variant="headline" />
        </PartySummary>
        {isKeypadVisible && <ToneKeypad onSendDigit={controller.sendDigits} />}
      </CallScrollView>
      {!isKeypadVisible && (
        <AudioControls
          call={call}
          controller={controller}
          onShowKeypad={() => setIsKeypadVisible(true)}
        />
      )}
      <View style={styles.footer}>
        <View style={styles.footerSide} />
        <CallButton label="Hang up" icon="call" variant="end" onPress={controller.hangUp} />
        <View style={styles.footerSide}>
          {isKeypadVisible && (
            <CallButton
              label="Hide"
              accessibilityLabel="Hide keypad"
              icon="keypad"
              variant="selected"
              onPress={() => setIsKeypadVisible(false)}
            />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  footer: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.sm },
  footerSide: { flex: 1 },
});
