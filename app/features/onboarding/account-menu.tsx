import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useAccount, useSession } from '../../data';
import type { EntryScreenProps } from '../../navigation/routes';
import { ActionMenu, IconButton } from '../../ui';

export function AccountMenu(): ReactNode {
  const navigation = useNavigation<EntryScreenProps<'Start'>['navigation']>();
  const { email } = useAccount();
  const { signOut } = useSession();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton icon="person-circle-outline" label="Account" onPress={() => setIsVisible(true)} />
      <ActionMenu
        title={email}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        actions={[
          { label: 'Sign out', icon: 'log-out-outline', onPress: signOut },
          {
            label: 'Delete account',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => navigation.navigate('DeleteNewAccount'),
          },
        ]}
      />
    </>
  );
}
