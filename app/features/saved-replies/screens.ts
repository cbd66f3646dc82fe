import type { ScreenDefinition } from '../../navigation/routes';

export const savedRepliesScreens: ScreenDefinition[] = [];
