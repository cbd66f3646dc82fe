import type { ScreenDefinition } from '../../navigation/routes';
import { ChangePasswordScreen } from './change-password-screen';
import { DeleteAccountScreen } from './delete-account-screen';

export const accountScreens: ScreenDefinition[] = [
  {
    name: 'ChangePassword',
    component: ChangePasswordScreen,
    options: { title: 'Change password' },
  },
  { name: 'DeleteAccount', component: DeleteAccountScreen, options: { title: 'Delete account' } },
];
