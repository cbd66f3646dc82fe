import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Icon name={icon} size={32} color="secondaryText" />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="callout" color="secondaryText" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  icon: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.md, minWidth: 160 },
}));
