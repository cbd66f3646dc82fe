import type { Item } from '@inbox/core/models/item';
import { isDialable } from '@inbox/core/rules/phone-numbers';
import { describeTranscript } from '@inbox/core/rules/snippets';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsReadOnly } from '../../data';
import { Button, Card, createThemedStyles, Icon, MAX_CONTENT_WIDTH, spacing, Text } from '../../ui';
import { useCallsDisabledReason, useStartCall } from '../calls/use-start-call';
import { formatTime } from '../scheduling/time-labels';
import { LinkedText } from '../conversation/timeline/linked-text';
import { RecordingControls } from './recording-controls';

export function VoicemailCard({ item, onText }: { item: Item; onText: () => void }): ReactNode {
  const styles = useStyles();
  const startCall = useStartCall();
  const areCallsDisabled = useCallsDisabledReason() !== null;
  const isReadOnly = useIsReadOnly();
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <Icon name="recording-outline" size={20} color="secondaryText" />
        <Text variant="callout" weight="600" style={styles.expanding}>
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
      {isDialable(item.fromAddr) && !isReadOnly && (
        <View style={styles.row}>
          <Button
            label="Call back"
            icon="call-outline"
            variant="secondary"
            size="compact"
            isDisabled={areCallsDisabled}
            style={styles.expanding}
            onPress={() => startCall(item.fromAddr)}
          />
          <Button
            label="Text"
            accessibilityLabel="Text back"
            icon="chatbubble-outline"
            variant="secondary"
            size="compact"
            style={styles.expanding}
            onPress={onText}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: '96%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  expanding: { flexGrow: 1 },
}));
