import type { ScreenDefinition } from '../../navigation/routes';
import { BusinessDetailsScreen } from './business-details-screen';
import { DisplayNameScreen } from './display-name-screen';

export const settingsScreens: ScreenDefinition[] = [
  {
    name: 'BusinessDetails',
    component: BusinessDetailsScreen,
    options: { title: 'Name and time zone' },
  },
  { name: 'DisplayName', component: DisplayNameScreen, options: { title: 'Your name' } },
];
