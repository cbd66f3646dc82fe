import type { ScreenDefinition } from '../../navigation/routes';

export const hoursScreens: ScreenDefinition[] = [];
