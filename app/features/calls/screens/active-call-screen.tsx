import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenConversation } from '../../../navigation/use-open-conversation';
import { Button, IconButton, spacing, Text, typography } from '../../../ui';
import type { CallController } from '../create-call-controller';
import type { CurrentCall } from '../current-call';
import { Keypad } from '../keypad';
import { CallButton, CallButtonRow } from './call-button';
import { CallScrollView } from './call-overlay';
import { CallStatus } from './call-status';
import { PartySummary } from './party-summary';

const MAX_VISIBLE_DIGIT_COUNT = 18;

interface ActiveCallScreenProps {
  call: CurrentCall;
  controller: CallController;
  onMinimize: () => void;
}

interface CallControlRowProps {
  call: CurrentCall;
  controller: CallController;
  onShowKeypad: () => void;
}

function ToneKeypad({ controller }: { controller: CallController }): ReactNode {
  const [sentDigits, setSentDigits] = useState('');

  function sendDigit(digit: string): void {
    controller.sendDigits(digit);
    setSentDigits((digits) => (digits + digit).slice(-MAX_VISIBLE_DIGIT_COUNT));
  }

  return (
    <>
      <Text variant="title" weight="400" align="center" style={styles.sentDigits}>
        {sentDigits}
      </Text>
      <Keypad onPressKey={sendDigit} />
    </>
  );
}

function CallControlRow({ call, controller, onShowKeypad }: CallControlRowProps): ReactNode {
  const { isMuted, isSpeakerOn } = call;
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
        label={isSpeakerOn ? 'Speaker off' : 'Speaker'}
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
}: ActiveCallScreenProps): ReactNode {
  const openConversation = useOpenConversation();
  const [isKeypadVisible, setIsKeypadVisible] = useState(false);
  const { party } = call;

  function showConversation(): void {
    const { conversationId, address } = party;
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
          onPress={showConversation}
        />
      </View>
      <CallScrollView>
        <PartySummary party={party} isCompact={isKeypadVisible}>
          <CallStatus call={call} variant="headline" color="success" />
          {call.isOnHold && (
            <Button label="Resume call" style={styles.resume} onPress={controller.resumeCall} />
          )}
        </PartySummary>
        {isKeypadVisible ? (
          <ToneKeypad controller={controller} />
        ) : (
          <CallControlRow
            call={call}
            controller={controller}
            onShowKeypad={() => setIsKeypadVisible(true)}
          />
        )}
      </CallScrollView>
      <View>
        <CallButtonRow>
          <CallButton label="Hang up" icon="call" variant="end" onPress={controller.hangUp} />
        </CallButtonRow>
        {isKeypadVisible && (
          <Button
            label="Hide"
            accessibilityLabel="Hide keypad"
            variant="plain"
            style={styles.hideKeypad}
            onPress={() => setIsKeypadVisible(false)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  resume: { marginTop: spacing.sm },
  sentDigits: { minHeight: typography.title.lineHeight },
  // Beside Hang up, which stays in the middle whether or not the keypad is shown.
  hideKeypad: { position: 'absolute', top: 21, end: '8%' },
});
