import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftChannel } from '../../../data';
import { MIN_TOUCH_SIZE, radii, spacing, Text, TONES, Touchable, useTheme } from '../../../ui';

const CHANNEL_LABELS: Record<DraftChannel, string> = { sms: 'Text', email: 'Email', note: 'Note' };

interface ChannelTabsProps {
  channels: DraftChannel[];
  value: DraftChannel;
  onChange: (channel: DraftChannel) => void;
}

export function ChannelTabs({ channels, value, onChange }: ChannelTabsProps): ReactNode {
  const { colors } = useTheme();
  const tone = TONES[value === 'note' ? 'warning' : 'info'];
  return (
    <View role="radiogroup" aria-label="Kind of message" style={styles.group}>
      {channels.map((channel) => {
        const isSelected = channel === value;
        return (
          <Touchable
            key={channel}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(channel)}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors[tone.background] }]}>
              <Text
                variant="caption"
                weight="600"
                color={isSelected ? tone.foreground : 'secondaryText'}
              >
                {CHANNEL_LABELS[channel]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
