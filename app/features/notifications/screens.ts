import type { ScreenDefinition } from '../../navigation/routes';
import { NotificationsScreen } from './notifications-screen';

export const notificationsScreens: ScreenDefinition[] = [
  { name: 'Notifications', component: NotificationsScreen, options: { title: 'Notifications' } },
];
