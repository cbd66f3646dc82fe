import type { ScreenDefinition } from '../../navigation/routes';

export const teamScreens: ScreenDefinition[] = [];
