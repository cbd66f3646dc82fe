import type { ScreenDefinition } from '../../navigation/routes';

export const contactsScreens: ScreenDefinition[] = [];
