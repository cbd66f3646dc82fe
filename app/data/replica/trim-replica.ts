import {
  SNAPSHOT_CONVERSATION_COUNT,
  SNAPSHOT_FILTERS,
  SNAPSHOT_ITEM_COUNT,
} from '@inbox/core/contract/sync';
import { PAGE_SIZE } from '@inbox/core/limits';
import type { Item } from '@inbox/core/models/item';
import { matchesInboxFilter } from '@inbox/core/rules/inbox-filters';
import {
  getNarrowerCoverage,
  getPrefixCoverage,
  getSortKey,
  listConversationsNewestFirst,
  sortNewestFirst,
} from './coverage';
import { createEmptyReplica, getListCoverage, type Replica } from './replica-state';

const MAX_TOTAL_TEXT_LENGTH = 1_000_000;

function getTextLength({ body, quotedText }: Item): number {
  return (body?.length ?? 0) + (quotedText?.length ?? 0);
}

function copyNewestConversations(source: Replica, target: Replica): void {
  const conversations = listConversationsNewestFirst(source.conversations);
  for (const filter of SNAPSHOT_FILTERS) {
    const matches = conversations
      .filter((conversation) => matchesInboxFilter(conversation, filter))
      .slice(0, SNAPSHOT_CONVERSATION_COUNT);
    const coverage = getNarrowerCoverage(
      getListCoverage(source, filter),
      getPrefixCoverage(matches, SNAPSHOT_CONVERSATION_COUNT),
    );
    if (coverage) target.listCoverage[filter] = coverage;
    for (const conversation of matches) {
      target.conversations[conversation.id] = conversation;
      const contact = source.contacts[conversation.contactId];
      if (contact) target.contacts[contact.id] = contact;
    }
  }
}

function copyNewestItems(source: Replica, target: Replica): void {
  const timelines = new Map(
    Object.keys(target.conversations).map((id) => [
      id,
      { items: [] as Item[], isTruncated: false },
    ]),
  );
  let itemCount = 0;
  let textLength = 0;
  const candidates = Object.values(source.items).filter((item) =>
    timelines.has(item.conversationId),
  );
  for (const item of sortNewestFirst(candidates)) {
    const timeline = timelines.get(item.conversationId);
    if (!timeline) continue;
    timeline.isTruncated ||=
      timeline.items.length === PAGE_SIZE ||
      itemCount === SNAPSHOT_ITEM_COUNT ||
      textLength + getTextLength(item) > MAX_TOTAL_TEXT_LENGTH;
    if (timeline.isTruncated) continue;
    timeline.items.push(item);
    target.items[item.id] = item;
    itemCount += 1;
    textLength += getTextLength(item);
  }

  for (const [id, { items, isTruncated }] of timelines) {
    const oldestItem = items.at(-1);
    const copiedCoverage = isTruncated ? oldestItem && getSortKey(oldestItem) : 'complete';
    const coverage = getNarrowerCoverage(source.timelineCoverage[id], copiedCoverage);
    if (coverage) target.timelineCoverage[id] = coverage;
  }
}

/** Returns the newest part of `replica`, bounded in size, with its coverage narrowed to match. */
export function trimReplica(replica: Replica): Replica {
  const { cursor, historyId, business, replacements } = replica;
  const trimmed = { ...createEmptyReplica(), cursor, historyId, business, replacements };
  copyNewestConversations(replica, trimmed);
  copyNewestItems(replica, trimmed);
  return trimmed;
}
