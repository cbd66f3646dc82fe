import type { ScreenDefinition } from '../../navigation/routes';

export const signatureScreens: ScreenDefinition[] = [];
