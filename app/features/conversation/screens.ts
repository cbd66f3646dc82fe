import type { ScreenDefinition } from '../../navigation/routes';

export const conversationScreens: ScreenDefinition[] = [];
