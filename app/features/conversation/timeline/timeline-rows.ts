import type { Item } from '@inbox/core/models/item';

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

export type TimelineRow =
  | ItemRow
  | { type: 'day-divider'; key: string; timestamp: string }
  | { type: 'scheduled-divider'; key: string };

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

/**
 * Lays out `items`, given oldest first. Scheduled items follow all others, soonest first.
 *
 * While `hasOlderItems` is set, the first item gets no day divider. The list anchors its scroll
 * position to the first visible row, and an older page could move that divider.
 */
export function buildTimelineRows(items: readonly Item[], hasOlderItems: boolean): TimelineRow[] {
  const history = items.filter((item) => item.sendAt === null);
  const scheduled = items
    .filter((item) => item.sendAt !== null)
    .sort((a, b) => (a.sendAt ?? '').localeCompare(b.sendAt ?? ''));
  const lastOutbound = history.findLast(isSentByPerson);
  const orderedItems = [...history, ...scheduled];

  return orderedItems.flatMap((item, index): TimelineRow[] => {
    const previous = orderedItems[index - 1];
    const row: ItemRow = {
      type: 'item',
      key: item.id,
      item,
      isGroupStart: !isSameGroup(previous, item),
      isGroupEnd: !isSameGroup(item, orderedItems[index + 1]),
      isLastOutbound: item === lastOutbound,
    };
    if (item.sendAt !== null) {
      return item === scheduled[0] ? [{ type: 'scheduled-divider', key: 'scheduled' }, row] : [row];
    }
    const startsDay = previous ? !isSameLocalDay(previous, item) : !hasOlderItems;
    return startsDay
      ? [{ type: 'day-divider', key: `day-${item.id}`, timestamp: item.occurredAt }, row]
      : [row];
  });
}
