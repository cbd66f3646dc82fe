import type { Unsubscribe } from '../../providers/lane';
import { observeState } from '../observe-state';
import { selectContactsByAddress } from '../replica/replica-selectors';
import { resolveContactId } from '../replica/replica-state';
import type { RuntimeContext } from '../runtime-context';
import { draftMoved } from './drafts-slice';

/** Moves a draft when its address gets a conversation, or its conversation is merged. */
export function startDraftRekeying({ store }: RuntimeContext): Unsubscribe {
  return observeState(
    store,
    (state) => state.replica,
    (replica) => {
      const state = store.getState();
      for (const { key, channel } of state.drafts) {
        const newKey =
          selectContactsByAddress(state).get(key)?.id ?? resolveContactId(replica, key);
        if (newKey !== key) store.dispatch(draftMoved({ key, channel, newKey }));
      }
    },
  );
}
