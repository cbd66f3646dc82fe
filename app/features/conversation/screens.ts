import type { ScreenDefinition } from '../../navigation/routes';
import { PictureScreen } from '../attachments/picture-screen';
import { ConversationScreen } from './conversation-screen';
import { FormattedEmailScreen } from './email/formatted-email-screen';
import { NewMessageScreen } from './new-message/new-message-screen';

declare module '../../navigation/routes' {
  interface RootRoutes {
    FormattedEmail: { itemId: string };
    /** `index` counts the item's pictures only. */
    Picture: { itemId: string; index: number };
  }
}

export const conversationScreens: ScreenDefinition[] = [
  { name: 'Conversation', component: ConversationScreen, options: { title: 'Conversation' } },
  { name: 'NewMessage', component: NewMessageScreen, options: { title: 'New message' } },
  { name: 'FormattedEmail', component: FormattedEmailScreen, options: { title: 'Email' } },
  {
    name: 'Picture',
    component: PictureScreen,
    // A full-screen back gesture would compete with panning a zoomed picture.
    options: {
      title: 'Picture',
      headerShown: false,
      animation: 'fade',
      fullScreenGestureEnabled: false,
    },
  },
];
