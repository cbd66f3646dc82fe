import type { Item } from '@inbox/core/models/item';
import { isDialable } from '@inbox/core/rules/phone-numbers';
import { describeTranscript } from '@inbox/core/rules/snippets';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsReadOnly } from '../../data';
import { Card, Chip, Icon, radii, spacing, Text } from '../../ui';
import { useCallsDisabledReason, useStartCall } from '../calls/use-start-call';
import { formatTime } from '../scheduling/time-labels';
import { LinkedText } from '../conversation/timeline/linked-text';
import { RecordingControls } from './recording-controls';

export function VoicemailCard({ item, onText }: { item: Item; onText: () => void }): ReactNode {
  const startCall = useStartCall();
  const areCallsDisabled = useCallsDisabledReason() !== null;
  const isReadOnly = useIsReadOnly();
  return (
    <View style={styles.column}>
      <Card background="fill" style={styles.bubble}>
        <View accessible style={styles.row}>
          <Icon name="recording-outline" size={18} color="secondaryText" />
          <Text variant="caption" weight="600" color="secondaryText" style={styles.title}>
            Voicemail
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatTime(item.occurredAt)}
          </Text>
        </View>
        {item.transcript ? (
          <LinkedText text={item.transcript} />
        ) : (
          <Text color="secondaryText">{describeTranscript(item)}</Text>
        )}
        {item.recordingUrl !== null && (
          <RecordingControls recordingUrl={item.recordingUrl} durationSec={item.durationSec ?? 0} />
        )}
      </Card>
      {isDialable(item.fromAddr) && !isReadOnly && (
        <View style={styles.row}>
          <Chip
            label="Call back"
            icon="call-outline"
            isDisabled={areCallsDisabled}
            onPress={() => startCall(item.fromAddr)}
          />
          <Chip
            label="Text"
            accessibilityLabel="Text back"
            icon="chatbubble-outline"
            onPress={onText}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '92%', maxWidth: 480 },
  bubble: { gap: spacing.sm, padding: spacing.md, borderBottomStartRadius: radii.bubbleTail },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1 },
});
