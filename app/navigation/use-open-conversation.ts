import { StackActions } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ConversationTarget } from './routes';
import { useAppNavigation } from './use-app-navigation';
import { useIsWideLayout } from './use-is-wide-layout';

interface OpenOptions {
  /** Removes the calling screen from the stack, so that Back skips it. */
  shouldReplace?: boolean;
}

type OpenConversation = (target: ConversationTarget, options?: OpenOptions) => void;

/** Opens a conversation as its own screen, or beside the inbox in the wide layout. */
export function useOpenConversation(): OpenConversation {
  const navigation = useAppNavigation();
  const isWideLayout = useIsWideLayout();
  return useCallback<OpenConversation>(
    (target, options) => {
      if (isWideLayout) {
        navigation.navigate('Tabs', { screen: 'Inbox', params: { target } }, { pop: true });
      } else if (options?.shouldReplace) {
        navigation.dispatch(StackActions.replace('Conversation', target));
      } else {
        navigation.navigate('Conversation', target, { pop: true });
      }
    },
    [isWideLayout, navigation],
  );
}
