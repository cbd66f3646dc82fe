import type { ScreenDefinition } from '../../navigation/routes';
import { SignatureScreen } from './signature-screen';

export const signatureScreens: ScreenDefinition[] = [
  { name: 'Signature', component: SignatureScreen, options: { title: 'Email signature' } },
];
