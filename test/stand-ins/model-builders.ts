import { randomUUID } from 'node:crypto';
import type { Account } from '@inbox/core/contract/auth';
import type { Business, Member, Workspace } from '@inbox/core/models/business';
import type { BusinessHours } from '@inbox/core/models/business-hours';
import type { Contact } from '@inbox/core/models/contact';
import type { Conversation } from '@inbox/core/models/conversation';
import { ITEM_DEFAULTS, type Item } from '@inbox/core/models/item';
import { getItemSnippet } from '@inbox/core/rules/snippets';

export const WORKSPACE_ID = '00000000-0000-4000-8000-000000000001';
const USER_ID = '00000000-0000-4000-8000-000000000002';
/** The signed-in member. */
export const MEMBER_ID = '00000000-0000-4000-8000-000000000003';
const DEVICE_ID = '00000000-0000-4000-8000-000000000004';
export const BUSINESS_NUMBER = '+14155550999';
export const BUSINESS_ADDRESS = 'acme-plumbing@inbox.test';
export const CUSTOMER_PHONE = '+14155550123';

const CREATED_AT = '2026-10-01T09:00:00.000Z';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    userId: USER_ID,
    email: 'rosa@example.com',
    deviceId: DEVICE_ID,
    membership: { memberId: MEMBER_ID, workspaceId: WORKSPACE_ID },
    allowedCountries: ['US', 'CA'],
    ...overrides,
  };
}

/** Defaults to the signed-in owner. */
export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: MEMBER_ID,
    workspaceId: WORKSPACE_ID,
    userId: USER_ID,
    email: 'rosa@example.com',
    displayName: 'Rosa',
    role: 'owner',
    status: 'active',
    invitedAt: CREATED_AT,
    ...overrides,
  };
}

export interface BusinessOverrides extends Partial<Omit<Business, 'workspace' | 'hours'>> {
  workspace?: Partial<Workspace>;
  hours?: Partial<BusinessHours>;
}

export function buildBusiness({
  workspace,
  hours,
  ...overrides
}: BusinessOverrides = {}): Business {
  return {
    sequence: 1,
    workspace: {
      id: WORKSPACE_ID,
      name: 'Acme Plumbing',
      plan: 'solo',
      planStatus: 'active',
      timeZone: 'America/Los_Angeles',
      ownerId: USER_ID,
      createdAt: CREATED_AT,
      ...workspace,
    },
    number: BUSINESS_NUMBER,
    address: BUSINESS_ADDRESS,
    senderAddresses: [BUSINESS_ADDRESS],
    members: [buildMember()],
    hours: {
      workspaceId: WORKSPACE_ID,
      days: Array.from({ length: 7 }, () => ({ open: true, start: '00:00', end: '00:00' })),
      holidays: [],
      afterHoursSms: 'We are closed and will text you back.',
      afterHoursEmail: 'We are closed and will write back.',
      greeting: 'Please leave a message.',
      closedGreeting: null,
      ringOutsideHours: false,
      missedCallTextEnabled: false,
      missedCallText: 'Sorry we missed your call.',
      textBackOfferDismissed: false,
      urgentEnabled: false,
      busySince: null,
      busyUntil: null,
      ...hours,
    },
    savedReplies: [],
    signature: { workspaceId: WORKSPACE_ID, name: 'Acme Plumbing', text: '', logoUrl: null },
    ...overrides,
  };
}

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: randomUUID(),
    workspaceId: WORKSPACE_ID,
    sequence: 1,
    name: null,
    phones: [CUSTOMER_PHONE],
    emails: [],
    note: null,
    optedOutPhones: [],
    blockedAddresses: [],
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Defaults to a text that has just been received. */
export function buildItem(overrides: Partial<Item> = {}): Item {
  return {
    ...ITEM_DEFAULTS,
    id: randomUUID(),
    conversationId: randomUUID(),
    sequence: 1,
    kind: 'sms',
    direction: 'in',
    occurredAt: new Date().toISOString(),
    status: 'received',
    fromAddr: CUSTOMER_PHONE,
    toAddr: BUSINESS_NUMBER,
    ...overrides,
  };
}

export function buildConversation({
  id = randomUUID(),
  ...overrides
}: Partial<Conversation> = {}): Conversation {
  return {
    id,
    contactId: id,
    workspaceId: WORKSPACE_ID,
    sequence: 1,
    lastActivityAt: new Date().toISOString(),
    unreadCount: 0,
    snippet: 'Are you open Saturday?',
    lastItemKind: 'sms',
    lastItemDirection: 'in',
    lastItemStatus: 'received',
    hasCalls: false,
    hasTexts: true,
    hasEmails: false,
    waitingSince: null,
    snoozedUntil: null,
    assigneeId: null,
    isUrgent: false,
    isBlocked: false,
    suggestedAddress: null,
    ...overrides,
  };
}

export interface ThreadOverrides {
  contact?: Partial<Contact>;
  conversation?: Partial<Conversation>;
  /** Oldest first. Each defaults to one second after the previous one. */
  items?: Partial<Item>[];
}

/** Builds a contact, its items, and a conversation that summarizes them. */
export function buildThread(overrides: ThreadOverrides = {}) {
  const contact = buildContact(overrides.contact);
  const itemOverrides = overrides.items ?? [{ body: 'Are you open Saturday?' }];
  const items = itemOverrides.map((item, index) =>
    buildItem({
      conversationId: contact.id,
      occurredAt: new Date(Date.now() - (itemOverrides.length - index) * 1000).toISOString(),
      ...item,
    }),
  );
  const lastItem = items.at(-1) ?? buildItem();
  const conversation = buildConversation({
    id: contact.id,
    lastActivityAt: lastItem.occurredAt,
    snippet: getItemSnippet(lastItem),
    lastItemKind: lastItem.kind,
    lastItemDirection: lastItem.direction,
    lastItemStatus: lastItem.status,
    hasCalls: items.some(({ kind }) => kind === 'call' || kind === 'voicemail'),
    hasTexts: items.some(({ kind }) => kind === 'sms'),
    hasEmails: items.some(({ kind }) => kind === 'email'),
    ...overrides.conversation,
  });
  return { contact, conversation, items };
}
