import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, type Action } from './button';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useTheme } from './theme';
import { MAX_BAR_FONT_SCALE, radii, spacing } from './tokens';
import { TONES, type Tone } from './tones';
import { useIosAnnouncement } from './use-ios-announcement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
  /** A compact bar that spans the screen, above content that must stay visible. */
  isFullWidth?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  action,
  onDismiss,
  isFullWidth = false,
  style,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const maxFontScale = isFullWidth ? MAX_BAR_FONT_SCALE : undefined;
  const messageVariant = isFullWidth && title !== undefined ? 'caption' : 'callout';
  useIosAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      style={[
        styles.banner,
        !isFullWidth && styles.rounded,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <View
        accessible
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        style={[styles.text, isFullWidth && styles.compactText, action && styles.textBeforeAction]}
      >
        {title !== undefined && (
          <Text variant="callout" weight="600" maxFontSizeMultiplier={maxFontScale}>
            {title}
          </Text>
        )}
        <Text variant={messageVariant} maxFontSizeMultiplier={maxFontScale}>
          {message}
        </Text>
      </View>
      {action && (
        <Button
          variant="plain"
          size="compact"
          maxFontScale={maxFontScale}
          style={styles.action}
          {...action}
        />
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          iconSize={20}
          color="secondaryText"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  rounded: { borderRadius: radii.control },
  text: { flex: 1, padding: spacing.md },
  compactText: { paddingVertical: spacing.sm },
  textBeforeAction: { paddingEnd: 0 },
  action: { maxWidth: '40%' },
});
