import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount, useSession } from '../../data';
import type { EntryScreenProps } from '../../navigation/routes';
import { MenuButton } from '../../ui';

export function AccountMenu(): ReactNode {
  const navigation = useNavigation<EntryScreenProps<'Start'>['navigation']>();
  const { email } = useAccount();
  const { signOut } = useSession();

  return (
    <MenuButton
      icon="person-circle-outline"
      label="Account"
      menuTitle={email}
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
  );
}
