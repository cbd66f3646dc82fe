import type { ApiContract } from '@inbox/core/contract/api-contract';
import type { RouteRequest } from '@inbox/core/contract/route';
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { api } from '../api/api';

export type ConversationUpdate = RouteRequest<ApiContract['updateConversation']>;

interface PendingUpdate {
  requestId: string;
  update: ConversationUpdate;
}

const { updateConversation, markConversationRead } = api.endpoints;

const isSettled = isAnyOf(
  updateConversation.matchFulfilled,
  updateConversation.matchRejected,
  markConversationRead.matchFulfilled,
  markConversationRead.matchRejected,
);

/** Updates in flight. Selectors overlay them on the replica, so a failure needs no rollback. */
export const pendingUpdatesSlice = createSlice({
  name: 'pendingUpdates',
  initialState: [] as PendingUpdate[],
  reducers: {},
  extraReducers(builder) {
    builder
      .addMatcher(updateConversation.matchPending, (updates, { meta }) => {
        updates.push({ requestId: meta.requestId, update: meta.arg.originalArgs });
      })
      .addMatcher(markConversationRead.matchPending, (updates, { meta }) => {
        const update = { id: meta.arg.originalArgs.id, unreadCount: 0 };
        updates.push({ requestId: meta.requestId, update });
      })
      .addMatcher(isSettled, (updates, { meta }) =>
        updates.filter(({ requestId }) => requestId !== meta.requestId),
      );
  },
});
