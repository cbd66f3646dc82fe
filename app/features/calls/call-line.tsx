import type { Item } from '@inbox/core/models/item';
import { isDialable } from '@inbox/core/rules/phone-numbers';
import { describeCall } from '@inbox/core/rules/snippets';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBusiness } from '../../data';
import { Button, createThemedStyles, Icon, radii, spacing, Text } from '../../ui';
import { formatTime } from '../scheduling/time-labels';
import { getCallIcon } from './call-icon';
import { formatDuration } from './format-duration';
import { useCallsDisabledReason, useStartCall } from './use-start-call';

export function CallLine({ item }: { item: Item }): ReactNode {
  const styles = useStyles();
  const { members } = useBusiness();
  const startCall = useStartCall();
  const areCallsDisabled = useCallsDisabledReason() !== null;
  const isMissed = item.direction === 'in' && item.status === 'missed';
  const member = members.find(({ id }) => id === item.handledByMemberId);
  const details = [
    formatTime(item.occurredAt),
    item.durationSec !== null && `Lasted ${formatDuration(item.durationSec)}`,
    item.status === 'answered' && item.durationSec === null && 'In progress',
    members.length > 1 && member?.displayName,
    item.failureReason,
  ];

  return (
    <View style={styles.line}>
      <View style={[styles.icon, isMissed && styles.missedIcon]}>
        <Icon size={16} {...getCallIcon(item)} />
      </View>
      <View accessible style={styles.labels}>
        <Text variant="callout" weight="600" color={isMissed ? 'danger' : 'text'}>
          {describeCall(item)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {isMissed && isDialable(item.fromAddr) && (
        <Button
          label="Call back"
          variant="plain"
          size="compact"
          isDisabled={areCallsDisabled}
          onPress={() => startCall(item.fromAddr)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  missedIcon: { backgroundColor: colors.dangerSoft },
  labels: { flex: 1 },
}));
