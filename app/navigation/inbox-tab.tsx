import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConversationPane } from '../features/conversation/conversation-pane';
import { InboxScreen } from '../features/inbox/inbox-screen';
import { createThemedStyles, EmptyState } from '../ui';
import type { TabParamList } from './routes';
import { SplitViewContext, type SplitView } from './split-view-context';
import { useIsWideLayout } from './use-is-wide-layout';
import { useOpenConversation } from './use-open-conversation';

/** The inbox, with the open conversation beside it in the wide layout. */
export function InboxTab({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Inbox'>): ReactNode {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const openConversation = useOpenConversation();
  const target = route.params?.target;
  const splitView = useMemo<SplitView>(() => ({ target }), [target]);

  // When the window narrows, as on rotating a tablet, the open conversation moves to the stack.
  useEffect(() => {
    if (isWideLayout || !target) return;
    navigation.setParams({ target: undefined });
    if (navigation.isFocused()) openConversation(target);
  }, [isWideLayout, navigation, openConversation, target]);

  return (
    <SplitViewContext value={isWideLayout ? splitView : null}>
      <View style={styles.columns}>
        <View style={isWideLayout ? styles.sidebar : styles.main}>
          <InboxScreen />
        </View>
        {isWideLayout && (
          <View style={styles.main}>
            {target ? (
              <ConversationPane key={JSON.stringify(target)} target={target} />
            ) : (
              <EmptyState
                icon="chatbubbles-outline"
                title="No conversation open"
                message="Choose one from the inbox to read it and reply."
              />
            )}
          </View>
        )}
      </View>
    </SplitViewContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  sidebar: { width: 390, borderEndWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
  main: { flex: 1 },
}));
