import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, spacing, Text, type Action } from '../../ui';

interface PromptCardProps extends PropsWithChildren {
  title: string;
  dismissAction: Action;
}

export function PromptCard({ title, dismissAction, children }: PromptCardProps): ReactNode {
  return (
    <Card background="accentSoft" style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="headline" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" iconSize={20} color="secondaryText" {...dismissAction} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingEnd: spacing.sm,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
