import type { SavedReply } from '@inbox/core/models/business';
import { moveToPosition } from '@inbox/core/rules/move-to-position';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { api } from '../../data';
import { ListSection } from '../../ui';
import { useAwaitMutation } from '../editing/use-await-mutation';
import { ReorderRow } from './reorder-row';

const BASE_ROW_HEIGHT = 56;

type Move = Pick<SavedReply, 'id' | 'position'>;

function applyMove(replies: SavedReply[], move: Move | undefined): SavedReply[] {
  const movedReply = replies.find((reply) => reply.id === move?.id);
  return move && movedReply ? moveToPosition(replies, movedReply, move.position) : replies;
}

export function ReorderList({ savedReplies }: { savedReplies: SavedReply[] }): ReactNode {
  const rowHeight = BASE_ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  const awaitMutation = useAwaitMutation();
  const [moveSavedReply, { isLoading, originalArgs }] = api.useMoveSavedReplyMutation();
  const [draggedMove, setDraggedMove] = useState<Move>();
  // A move shows while its request is in flight, and so reverts by itself if the request fails.
  const replies = applyMove(savedReplies, isLoading ? originalArgs : undefined);
  const previewedReplies = applyMove(replies, draggedMove);
  return (
    <ListSection footer="Drag a reply by its handle, or use the arrows.">
      <View style={{ height: replies.length * rowHeight }}>
        {replies.map((reply, index) => (
          <ReorderRow
            key={reply.id}
            title={reply.title}
            index={index}
            previewIndex={previewedReplies.indexOf(reply)}
            lastIndex={replies.length - 1}
            height={rowHeight}
            onDrag={(position) => setDraggedMove({ id: reply.id, position })}
            onDragEnd={() => setDraggedMove(undefined)}
            onMove={(position) => void awaitMutation(moveSavedReply({ id: reply.id, position }))}
          />
        ))}
      </View>
    </ListSection>
  );
}
