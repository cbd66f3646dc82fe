import { useLayoutEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { MIN_TOUCH_SIZE, Screen } from '../../ui';
import type { HeaderLayoutProps } from './conversation-header';
import { ConversationView } from './conversation-view';

/** Back, two buttons and their margins. The native header does not truncate a custom title. */
const HEADER_CONTROLS_WIDTH = 4 * MIN_TOUCH_SIZE;

function StackHeader({ title, buttons }: HeaderLayoutProps): ReactNode {
  const navigation = useAppNavigation();
  const maxWidth = useWindowDimensions().width - HEADER_CONTROLS_WIDTH;
  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => <View style={{ maxWidth }}>{title}</View>,
      headerRight: () => buttons,
    });
  }, [navigation, title, buttons, maxWidth]);
  return null;
}

export function ConversationScreen({ route }: RootScreenProps<'Conversation'>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ConversationView
        // An alert can navigate this screen to another conversation, which must start afresh.
        key={JSON.stringify(route.params)}
        target={route.params}
        HeaderLayout={StackHeader}
        bottomInset={insets.bottom}
      />
    </Screen>
  );
}
