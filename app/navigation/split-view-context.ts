import { createContext, use } from 'react';
import type { ConversationTarget } from './routes';

export interface SplitView {
  /** The conversation shown beside the inbox. */
  target: ConversationTarget | undefined;
}

export const SplitViewContext = createContext<SplitView | null>(null);

/** Returns null unless the caller is rendered in the wide layout's Inbox tab. */
export function useSplitView(): SplitView | null {
  return use(SplitViewContext);
}
