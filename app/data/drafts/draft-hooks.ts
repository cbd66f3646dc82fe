import { useMemo } from 'react';
import type { AppState } from '../create-store';
import { useAppSelector, useRuntime } from '../data-provider';
import {
  draftChanged,
  draftCleared,
  EMPTY_DRAFT,
  findDraft,
  hasDraftContent,
  type Draft,
  type DraftChannel,
  type DraftEntry,
} from './drafts-slice';

export interface DraftEditor {
  draft: Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  clearDraft: () => void;
}

function selectLatestEntry(state: AppState, key: string): DraftEntry | undefined {
  return state.drafts.find((entry) => entry.key === key && hasDraftContent(entry.draft));
}

export function useDraft(key: string, channel: DraftChannel): DraftEditor {
  const { store } = useRuntime();
  const draft = useAppSelector((state) => findDraft(state.drafts, { key, channel }) ?? EMPTY_DRAFT);
  const actions = useMemo<Omit<DraftEditor, 'draft'>>(
    () => ({
      updateDraft(changes) {
        store.dispatch(draftChanged({ key, channel, changes }));
      },
      clearDraft() {
        store.dispatch(draftCleared({ key, channel }));
      },
    }),
    [store, key, channel],
  );
  return { draft, ...actions };
}

/** Returns the channel of the most recently edited draft under `key`. */
export function useDraftChannel(key: string): DraftChannel | undefined {
  return useAppSelector((state) => selectLatestEntry(state, key)?.channel);
}

/** Undefined for the visible conversation, so that typing does not re-render its inbox row. */
export function useDraftPreview(conversationId: string): Draft | undefined {
  return useAppSelector((state) =>
    state.device.visibleConversationId === conversationId
      ? undefined
      : selectLatestEntry(state, conversationId)?.draft,
  );
}
