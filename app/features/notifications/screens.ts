import type { ScreenDefinition } from '../../navigation/routes';

export const notificationsScreens: ScreenDefinition[] = [];
