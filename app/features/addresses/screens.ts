import type { ScreenDefinition } from '../../navigation/routes';

export const addressesScreens: ScreenDefinition[] = [];
