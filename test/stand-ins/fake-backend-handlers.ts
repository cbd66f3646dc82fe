import type { ApiContract, RouteName } from '@inbox/core/contract/api-contract';
import { encodePageCursor } from '@inbox/core/contract/page-cursor';
import type { ApiErrorBody, RouteInput, RouteOutput } from '@inbox/core/contract/route';
import { PAGE_SIZE } from '@inbox/core/limits';
import type { Conversation } from '@inbox/core/models/conversation';
import type { Attachment, Item } from '@inbox/core/models/item';
import { isEmailAddress } from '@inbox/core/rules/contact-names';
import { matchesInboxFilter } from '@inbox/core/rules/inbox-filters';
import { getSortKey, sortNewestFirst } from '../../app/data/replica/coverage';
import type { FakeBackendState } from './fake-backend-state';
import { buildItem, MEMBER_ID } from './model-builders';

export const SESSION_TOKEN = 'fake-session-token';

/** Thrown by a handler to respond with an error. */
export class FakeApiError extends Error {
  status: number;
  body: ApiErrorBody;

  constructor(status: number, body: ApiErrorBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

export type RouteHandler<Name extends RouteName> = (
  input: RouteInput<ApiContract[Name]>,
) => RouteOutput<ApiContract[Name]> | Promise<RouteOutput<ApiContract[Name]>>;

export type RouteHandlers = { [Name in RouteName]?: RouteHandler<Name> };

function getRow<Row>(table: Map<string, Row>, id: string): Row {
  const row = table.get(id);
  if (!row) throw new FakeApiError(404, { code: 'not_found', message: 'We couldn’t find that.' });
  return row;
}

function getPage<Row extends Conversation | Item>(allRows: Row[], cursor: string | undefined) {
  const cursorKey = cursor && JSON.parse(Buffer.from(cursor, 'base64url').toString()).join();
  const olderRows = sortNewestFirst(allRows).filter(
    (row) => !cursorKey || [getSortKey(row).time, row.id].join() < cursorKey,
  );
  const rows = olderRows.slice(0, PAGE_SIZE);
  const hasNextPage = olderRows.length > PAGE_SIZE;
  return { rows, nextCursor: hasNextPage ? encodePageCursor(getSortKey(rows.at(-1)!)) : null };
}

/** The routes that the data layer itself calls. */
export function createDefaultHandlers(
  { data, publish, addThread, getChanges }: FakeBackendState,
  uploads: Map<string, Attachment>,
): RouteHandlers {
  let prefs = { calls: true, sms: true, email: true, voicemail: true };
  const listItems = (conversationId: string) =>
    [...data.items.values()].filter((item) => item.conversationId === conversationId);

  const findContact = (address: string) =>
    [...data.contacts.values()].find((row) => [...row.phones, ...row.emails].includes(address));

  function updateConversation({ id, ...changes }: Partial<Conversation> & { id: string }) {
    publish({ conversations: [{ ...getRow(data.conversations, id), ...changes }] });
    return getRow(data.conversations, id);
  }

  function acceptSend(
    input: { id: string; to: string; body: string; attachmentIds: string[]; sendAt?: string },
    fields: Partial<Item>,
  ) {
    const { id, to, body, attachmentIds, sendAt = null } = input;
    if (data.items.has(id)) return getRow(data.items, id);
    const contact =
      findContact(to) ?? (isEmailAddress(to) ? { phones: [], emails: [to] } : { phones: [to] });
    const item: Partial<Item> = {
      ...fields,
      id,
      body,
      sendAt,
      toAddr: to,
      direction: 'out',
      occurredAt: new Date().toISOString(),
      status: sendAt ? 'queued' : 'sent',
      attachments: attachmentIds.map((fileId) => getRow(uploads, fileId)),
      handledByMemberId: MEMBER_ID,
    };
    addThread({ contact, items: [item] });
    return getRow(data.items, id);
  }

  return {
    signIn: () => ({ token: SESSION_TOKEN }),
    signOut: () => ({}),
    getAccount: () => data.account,
    getChanges: ({ since, historyId }) => getChanges(since, historyId),
    listConversations({ filter, cursor, q: query = '' }) {
      const matchesQuery = ({ id }: Conversation) =>
        [data.contacts.get(id)?.name, data.contacts.get(id)?.phones, data.contacts.get(id)?.emails]
          .concat(listItems(id).map((item) => item.body))
          .join()
          .toLowerCase()
          .includes(query.toLowerCase());
      const matches = [...data.conversations.values()].filter(
        (row) => matchesInboxFilter(row, filter) && matchesQuery(row),
      );
      const { rows: conversations, nextCursor } = getPage(matches, cursor);
      const contacts = conversations.map(({ id }) => getRow(data.contacts, id));
      return { conversations, contacts, excerpts: {}, nextCursor };
    },
    listItems({ id, cursor }) {
      const { rows, nextCursor } = getPage(listItems(id), cursor);
      const conversation = data.conversations.get(id) ?? null;
      return {
        contact: getRow(data.contacts, id),
        conversation,
        items: rows.reverse(),
        nextCursor,
      };
    },
    findContactByAddress: ({ address }) => ({ contact: findContact(address) ?? null }),
    markConversationRead: ({ id }) => updateConversation({ id, unreadCount: 0 }),
    updateConversation,
    sendText: (input) => acceptSend(input, { kind: 'sms', fromAddr: data.business.number }),
    sendEmail: ({ subject, from = data.business.address, ...input }) =>
      acceptSend(input, { kind: 'email', fromAddr: from, subject }),
    addNote(input) {
      const fields = { fromAddr: '', toAddr: '', handledByMemberId: MEMBER_ID };
      publish({ items: [buildItem({ ...input, ...fields, kind: 'note', direction: 'out' })] });
      return getRow(data.items, input.id);
    },
    retryItem({ id }) {
      publish({ items: [{ ...getRow(data.items, id), status: 'sent', failureReason: null }] });
      return getRow(data.items, id);
    },
    cancelItem({ id }) {
      publish({ tombstones: [{ entity: 'item', id, replacedById: null }] });
      return {};
    },
    getFileLink: ({ id }) => ({
      url: `/v1/files/${id}?signature=fake`,
      expiresAt: '2100-01-01T00:00:00.000Z',
    }),
    getNotificationPrefs: () => prefs,
    updateNotificationPrefs: (changes) => (prefs = { ...prefs, ...changes }),
    registerPushToken: () => ({}),
  };
}
