import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnreadCount } from '../data';
import { formatBadgeCount } from '../features/inbox/format-badge-count';
import { createThemedStyles, radii, spacing, Text } from '../ui';

/**
 * Draws the unread count after the label, the order in which a screen reader says them. The
 * `tabBarBadge` option puts it first, and re-renders the whole navigator when it changes.
 */
export function InboxTabButton({ children, ...buttonProps }: BottomTabBarButtonProps): ReactNode {
  const styles = useStyles();
  const unreadCount = useUnreadCount();
  return (
    <PlatformPressable
      {...buttonProps}
      aria-label={
        unreadCount > 0
          ? `Inbox, ${formatBadgeCount(unreadCount)} unread`
          : buttonProps['aria-label']
      }
    >
      {children}
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <Text allowFontScaling={false} weight="600" color="onAccent" style={styles.count}>
            {formatBadgeCount(unreadCount)}
          </Text>
        </View>
      )}
    </PlatformPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 1,
    start: '50%',
    alignItems: 'center',
    minWidth: 20,
    marginStart: spacing.xs,
    paddingHorizontal: spacing.xs,
    // The border separates the badge from the selected icon, which has the same color.
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  count: { fontSize: 11, lineHeight: 16 },
}));
