import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ConversationTarget } from '../../navigation/routes';
import { Screen, Separator, spacing } from '../../ui';
import type { HeaderLayoutProps } from './conversation-header';
import { ConversationView } from './conversation-view';

function PaneHeader({ title, buttons }: HeaderLayoutProps): ReactNode {
  return (
    <>
      <View style={styles.header}>
        <View style={styles.title}>{title}</View>
        {buttons}
      </View>
      <Separator />
    </>
  );
}

/** The conversation beside the inbox in the wide layout, where the tab bar insets the bottom. */
export function ConversationPane({ target }: { target: ConversationTarget }): ReactNode {
  return (
    <Screen edges={['top']}>
      <ConversationView target={target} HeaderLayout={PaneHeader} bottomInset={0} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 60,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
  },
  title: { flexShrink: 1 },
});
