import type { ScreenDefinition } from '../../navigation/routes';
import { SavedRepliesScreen } from './saved-replies-screen';
import { SavedReplyScreen } from './saved-reply-screen';

export const savedRepliesScreens: ScreenDefinition[] = [
  { name: 'SavedReplies', component: SavedRepliesScreen, options: { title: 'Saved replies' } },
  { name: 'SavedReply', component: SavedReplyScreen, options: { title: 'Saved reply' } },
];
