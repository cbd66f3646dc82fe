import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useBusiness } from '../../../data';
import { Button } from '../../../ui';
import type { CallController } from '../create-call-controller';
import type { CurrentCall } from '../current-call';
import { startRinger } from '../ringer/start-ringer';
import { CallButton, CallButtonRow } from './call-button';
import { CallScrollView } from './call-overlay';
import { CallText, MAX_CALL_FONT_SCALE } from './call-text';
import { DeclineTexts } from './decline-texts';
import { MicrophoneBanner } from './microphone-help';
import { PartySummary } from './party-summary';

interface RingScreenProps {
  call: CurrentCall;
  controller: CallController;
}

export function RingScreen({ call, controller }: RingScreenProps): ReactNode {
  const { workspace } = useBusiness();
  const [isChoosingText, setIsChoosingText] = useState(false);
  const { party, needsRingtone, isMicrophoneDenied } = call;
  const isCompact = isChoosingText || isMicrophoneDenied;

  useEffect(() => (needsRingtone ? startRinger() : undefined), [needsRingtone]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Incoming call from ${party.name}`);
  }, [party.name]);

  return (
    <>
      <CallScrollView>
        <PartySummary party={party} isCompact={isCompact}>
          <CallText color="secondaryText" numberOfLines={isCompact ? 1 : 2}>
            Calling {workspace.name}
          </CallText>
        </PartySummary>
        {isMicrophoneDenied && <MicrophoneBanner />}
        {isChoosingText && <DeclineTexts onSelect={controller.declineCall} />}
      </CallScrollView>
      {party.canReceiveTexts && !isChoosingText && (
        <Button
          label="Decline with a text"
          icon="chatbubble-outline"
          variant="plain"
          maxFontScale={MAX_CALL_FONT_SCALE}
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
