import type { ScreenDefinition } from '../../navigation/routes';

export const planScreens: ScreenDefinition[] = [];
