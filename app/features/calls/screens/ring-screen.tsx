import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useBusiness } from '../../../data';
import { Button, ListRow, ListSection, Text } from '../../../ui';
import type { CallController } from '../create-call-controller';
import type { CurrentCall } from '../current-call';
import { startRinger } from '../ringer/start-ringer';
import { CallButton, CallButtonRow } from './call-button';
import { MicrophoneBanner } from './microphone-help';
import { PartySummary } from './party-summary';

// ASCII apostrophes keep each text in one GSM-7 segment.
const DECLINE_TEXTS = [
  "Sorry, I can't talk right now. I'll call you back shortly.",
  "I'm with a customer. Text me what you need and I'll get right back to you.",
  "I'm on my way.",
];

interface RingScreenProps {
  call: CurrentCall;
  controller: CallController;
}

export function RingScreen({ call, controller }: RingScreenProps): ReactNode {
  const { workspace } = useBusiness();
  const [isChoosingText, setIsChoosingText] = useState(false);
  const { party, needsRingtone, isMicrophoneDenied } = call;

  useEffect(() => (needsRingtone ? startRinger() : undefined), [needsRingtone]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Incoming call from ${party.name}`);
  }, [party.name]);

  return (
    <>
      <PartySummary party={party} isCompact={isChoosingText || isMicrophoneDenied}>
        <Text color="secondaryText" align="center" numberOfLines={2}>
          Calling {workspace.name}
        </Text>
      </PartySummary>
      {isMicrophoneDenied && <MicrophoneBanner />}
      {isChoosingText && (
        <ListSection title="Decline and send">
          {DECLINE_TEXTS.map((text) => (
            <ListRow
              key={text}
              title={text}
              hasChevron={false}
              onPress={() => controller.declineCall(text)}
            />
          ))}
        </ListSection>
      )}
      {party.canReceiveTexts && !isChoosingText && (
        <Button
          label="Decline with a text"
          icon="chatbubble-outline"
          variant="plain"
          onPress={() => setIsChoosingText(true)}
        />
      )}
      <CallButtonRow>
        <CallButton
          label="Decline"
          icon="call"
          variant="end"
          onPress={() => controller.declineCall()}
        />
        <CallButton label="Answer" icon="call" variant="answer" onPress={controller.answerCall} />
      </CallButtonRow>
    </>
  );
}
