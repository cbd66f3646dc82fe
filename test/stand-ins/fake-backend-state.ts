import type { Account } from '@inbox/core/contract/auth';
import {
  SNAPSHOT_CONVERSATION_COUNT,
  type Changes,
  type Tombstone,
} from '@inbox/core/contract/sync';
import type { Contact } from '@inbox/core/models/contact';
import type { Conversation } from '@inbox/core/models/conversation';
import type { Item } from '@inbox/core/models/item';
import { sortNewestFirst } from '../../app/data/replica/coverage';
import { buildAccount, buildBusiness, buildThread } from './model-builders';
import type { BusinessOverrides, ThreadOverrides } from './model-builders';

export interface FakeBackendOptions {
  account?: Partial<Account>;
  business?: BusinessOverrides;
}

interface PublishedRows extends Partial<Pick<Changes, 'contacts' | 'conversations' | 'items'>> {
  tombstones?: Omit<Tombstone, 'sequence'>[];
}

/** One business's rows and change feed. `onWrite` is called after each write. */
export function createFakeBackendState(options: FakeBackendOptions, onWrite: () => void) {
  const data = {
    sequence: 1,
    historyId: 'initial-history',
    account: buildAccount(options.account),
    business: buildBusiness(options.business),
    contacts: new Map<string, Contact>(),
    conversations: new Map<string, Conversation>(),
    items: new Map<string, Item>(),
    tombstones: [] as Tombstone[],
  };

  /** Stores the rows under the next sequence, and announces it on the socket. */
  function publish({ contacts, conversations, items, tombstones }: PublishedRows) {
    const sequence = ++data.sequence;
    for (const row of contacts ?? []) data.contacts.set(row.id, { ...row, sequence });
    for (const row of conversations ?? []) data.conversations.set(row.id, { ...row, sequence });
    for (const row of items ?? []) data.items.set(row.id, { ...row, sequence });
    for (const tombstone of tombstones ?? []) {
      data[`${tombstone.entity}s`].delete(tombstone.id);
      data.tombstones.push({ ...tombstone, sequence });
    }
    onWrite();
  }

  function addThread(overrides?: ThreadOverrides) {
    const thread = buildThread(overrides);
    const { contact, conversation, items } = thread;
    publish({ contacts: [contact], conversations: [conversation], items });
    return thread;
  }

  function updateBusiness({ workspace, hours, ...changes }: BusinessOverrides) {
    data.business = {
      ...data.business,
      ...changes,
      workspace: { ...data.business.workspace, ...workspace },
      hours: { ...data.business.hours, ...hours },
      sequence: data.sequence + 1,
    };
    publish({});
    return data.business;
  }

  function getChanges(since: number | undefined, historyId = data.historyId): Changes {
    const isSnapshot = since === undefined || since > data.sequence || historyId !== data.historyId;
    const isChanged = (row: { sequence: number }) => isSnapshot || row.sequence > since;
    const conversations = sortNewestFirst([...data.conversations.values()].filter(isChanged));
    return {
      sequence: data.sequence,
      historyId: data.historyId,
      isSnapshot,
      business: isChanged(data.business) ? data.business : null,
      conversations: conversations.slice(0, isSnapshot ? SNAPSHOT_CONVERSATION_COUNT : undefined),
      contacts: [...data.contacts.values()].filter(isChanged),
      items: [...data.items.values()].filter(isChanged),
      tombstones: isSnapshot ? [] : data.tombstones.filter(isChanged),
    };
  }

  return { data, publish, addThread, updateBusiness, getChanges };
}

export type FakeBackendState = ReturnType<typeof createFakeBackendState>;
