import type { Item } from '@inbox/core/models/item';
import { weakMapMemoize } from '@reduxjs/toolkit';

const MAX_GROUP_GAP_MS = 5 * 60_000;

export interface ItemRow {
  type: 'item';
  key: string;
  item: Item;
  isGroupStart: boolean;
  isGroupEnd: boolean;
  /** The newest text or email that a person sent, which shows its delivery status. */
  isLastOutbound: boolean;
}

export type TimelineRow = ItemRow | { type: 'day-divider'; key: string; timestamp: string };

// Memoized, because the list re-renders the cell of every row whose identity changes.
const createItemRow = weakMapMemoize(
  (item: Item, isGroupStart: boolean, isGroupEnd: boolean, isLastOutbound: boolean): ItemRow => ({
    type: 'item',
    key: item.id,
    item,
    isGroupStart,
    isGroupEnd,
    isLastOutbound,
  }),
);

const createDividerRow = weakMapMemoize(({ id, occurredAt }: Item): TimelineRow => ({
  type: 'day-divider',
  key: `day-${id}`,
  timestamp: occurredAt,
}));

function isSameLocalDay(a: Item, b: Item): boolean {
  return new Date(a.occurredAt).toDateString() === new Date(b.occurredAt).toDateString();
}

/** An unsent item has a status line and actions of its own. */
export function isUnsent(item: Item): boolean {
  return item.status === 'queued' || item.status === 'failed';
}

function isSameGroup(earlier: Item | undefined, later: Item | undefined): boolean {
  if (earlier?.kind !== 'sms' || later?.kind !== 'sms') return false;
  return (
    !isUnsent(earlier) &&
    !isUnsent(later) &&
    earlier.fromAddr === later.fromAddr &&
    earlier.toAddr === later.toAddr &&
    earlier.handledByMemberId === later.handledByMemberId &&
    earlier.autoReply === later.autoReply &&
    isSameLocalDay(earlier, later) &&
    Date.parse(later.occurredAt) - Date.parse(earlier.occurredAt) <= MAX_GROUP_GAP_MS
  );
}

function isSentByPerson({ kind, direction, autoReply }: Item): boolean {
  return direction === 'out' && !autoReply && (kind === 'sms' || kind === 'email');
}

/** Keeps scheduled messages in view, below whatever has happened since they were written. */
function moveScheduledItemsLast(items: readonly Item[]): Item[] {
  const scheduledItems = items
    .filter((item): item is Item & { sendAt: string } => item.sendAt !== null)
    .sort((a, b) => Date.parse(a.sendAt) - Date.parse(b.sendAt));
  return [...items.filter((item) => item.sendAt === null), ...scheduledItems];
}

/**
 * Lays out `storedItems`, given oldest first.
 *
 * While `hasOlderItems` is set, the first item gets no day divider. The list anchors its scroll
 * position to the first visible row, and an older page could move that divider.
 */
export function buildTimelineRows(
  storedItems: readonly Item[],
  hasOlderItems: boolean,
): TimelineRow[] {
  const items = moveScheduledItemsLast(storedItems);
  const lastOutbound = items.findLast((item) => isSentByPerson(item) && item.sendAt === null);
  return items.flatMap((item, index): TimelineRow[] => {
    const previous = items[index - 1];
    const isGroupStart = !isSameGroup(previous, item);
    const isGroupEnd = !isSameGroup(item, items[index + 1]);
    const row = createItemRow(item, isGroupStart, isGroupEnd, item === lastOutbound);
    const startsDay = previous ? !isSameLocalDay(previous, item) : !hasOlderItems;
    return startsDay && item.sendAt === null ? [createDividerRow(item), row] : [row];
  });
}
