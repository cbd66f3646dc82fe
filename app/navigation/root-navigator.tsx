import { APP_URL_SCHEME, JOIN_TEAM_PATH } from '@inbox/core/app-links';
import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSession } from '../data';
import { UnreachableScreen } from '../features/auth/unreachable-screen';
import { LoadingState } from '../ui';
import { EntryNavigator } from './entry-navigator';
import type { EntryStackParamList } from './routes';
import { SignedInNavigator } from './signed-in-navigator';
import { useNavigationTheme } from './use-navigation-theme';

const LINKING: LinkingOptions<EntryStackParamList> = {
  // A browser never receives a link with the app's scheme.
  enabled: Platform.OS !== 'web',
  prefixes: [`${APP_URL_SCHEME}://`],
  config: { initialRouteName: 'Start', screens: { JoinTeam: JOIN_TEAM_PATH } },
};

function SessionNavigator(): ReactNode {
  const { status } = useSession();
  switch (status) {
    case 'loading':
      return <LoadingState />;
    case 'unreachable':
      return <UnreachableScreen />;
    case 'signedOut':
    case 'onboarding':
      return <EntryNavigator hasSession={status === 'onboarding'} />;
    case 'signedIn':
      return <SignedInNavigator />;
  }
}

export function RootNavigator(): ReactNode {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={LINKING}
      documentTitle={{ enabled: false }}
    >
      <SessionNavigator />
    </NavigationContainer>
  );
}
