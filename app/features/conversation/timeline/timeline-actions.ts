import { createContext, use } from 'react';
import type { ComposerHandle } from '../composer/composer';

export interface TimelineActions extends ComposerHandle {
  showAddressMenu: (address: string) => void;
}

export const TimelineActionsContext = createContext<TimelineActions | null>(null);

export function useTimelineActions(): TimelineActions {
  const actions = use(TimelineActionsContext);
  if (!actions) throw new Error('useTimelineActions requires a TimelineActionsContext ancestor');
  return actions;
}
