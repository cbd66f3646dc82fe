import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftChannel } from '../../../data';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  Text,
  TONES,
  Touchable,
  useTheme,
} from '../../../ui';

const CHANNEL_LABELS: Record<DraftChannel, string> = { sms: 'Text', email: 'Email', note: 'Note' };

interface ChannelTabsProps {
  canAddNote: boolean;
  value: DraftChannel;
  onChange: (channel: DraftChannel) => void;
}

export const ChannelTabs = memo(function ChannelTabs({
  canAddNote,
  value,
  onChange,
}: ChannelTabsProps): ReactNode {
  const { colors } = useTheme();
  const channels: DraftChannel[] = canAddNote ? ['sms', 'email', 'note'] : ['sms', 'email'];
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
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {CHANNEL_LABELS[channel]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
