import type { Item } from '@inbox/core/models/item';
import {
  buildInboundEmail,
  CUSTOMER_EMAIL,
  OUTBOUND_TEXT,
} from '../../../test/stand-ins/item-builders';
import {
  buildContact,
  buildItem,
  BUSINESS_ADDRESS,
  CUSTOMER_PHONE,
} from '../../../test/stand-ins/model-builders';
import {
  createCustomer,
  getDefaultChannel,
  getDefaultEmailAddressing,
  getDefaultPhone,
  getReplyAllCc,
} from './addressing';

const WORK_PHONE = '+14155550124';
const customer = buildContact({ phones: [CUSTOMER_PHONE, WORK_PHONE], emails: [CUSTOMER_EMAIL] });

const createContext = (items: Partial<Item>[], preferredAddress?: string) => ({
  customer,
  items: items.map(buildItem),
  preferredAddress,
});

describe('getDefaultChannel', () => {
  test.each<[string, Partial<Item>[], string]>([
    ['a text, then an email', [{}, buildInboundEmail()], 'email'],
    ['an email, then a text', [buildInboundEmail(), {}], 'sms'],
    ['an email, then a call', [buildInboundEmail(), { kind: 'call' }], 'sms'],
    ['an email that was answered by text', [buildInboundEmail(), OUTBOUND_TEXT], 'email'],
    [
      'only an outbound email',
      [{ kind: 'email', direction: 'out', toAddr: CUSTOMER_EMAIL }],
      'email',
    ],
    ['no history', [], 'sms'],
  ])('follows %s', (_, items, expectedChannel) => {
    expect(getDefaultChannel(createContext(items))).toBe(expectedChannel);
  });

  test('follows the preferred address over the history', () => {
    expect(getDefaultChannel(createContext([{}], CUSTOMER_EMAIL))).toBe('email');
  });
});

describe('getDefaultPhone', () => {
  test('returns the number that was used last', () => {
    expect(getDefaultPhone(createContext([{}, { fromAddr: WORK_PHONE }]))).toBe(WORK_PHONE);
  });

  test('returns the preferred number over the history', () => {
    expect(getDefaultPhone(createContext([{}], WORK_PHONE))).toBe(WORK_PHONE);
  });

  test('skips a number that a text failed to reach', () => {
    const failedText = { ...OUTBOUND_TEXT, toAddr: WORK_PHONE, status: 'failed' } as const;

    expect(getDefaultPhone(createContext([{}, failedText]))).toBe(CUSTOMER_PHONE);
  });

  test('skips a number that was removed from the contact', () => {
    expect(getDefaultPhone(createContext([{ fromAddr: '+14155550188' }]))).toBe(CUSTOMER_PHONE);
  });

  test.each(['22395', 'MyBank', 'anonymous'])('never returns the sender %p', (sender) => {
    const context = { customer: createCustomer(sender), items: [buildItem({ fromAddr: sender })] };

    expect(getDefaultPhone(context)).toBeUndefined();
  });
});

describe('getDefaultEmailAddressing', () => {
  test('replies to Reply-To from the address that was written to', () => {
    const email = buildInboundEmail(
      { replyTo: CUSTOMER_EMAIL },
      { fromAddr: 'form@example.com', toAddr: 'hello@acme.example' },
    );

    expect(getDefaultEmailAddressing(createContext([email]))).toEqual({
      to: CUSTOMER_EMAIL,
      from: 'hello@acme.example',
      cc: [],
      replyToItemId: email.id,
    });
  });

  test.each(['isAutomatic', 'mayBeForged'])('skips a newer email with %s set', (flag) => {
    const email = buildInboundEmail();
    const newerEmail = buildInboundEmail({ [flag]: true, replyTo: 'other@example.net' });

    const addressing = getDefaultEmailAddressing(createContext([email, newerEmail]));

    expect(addressing).toMatchObject({ to: CUSTOMER_EMAIL, replyToItemId: email.id });
  });

  test('starts a new email to a preferred address that has not written', () => {
    const context = createContext([buildInboundEmail()], 'jo@work.example');

    expect(getDefaultEmailAddressing(context)).toEqual({ to: 'jo@work.example', cc: [] });
  });
});

test('getReplyAllCc lists every other recipient once', () => {
  const email = buildInboundEmail({
    to: [BUSINESS_ADDRESS, 'pat@example.org'],
    cc: ['hello@acme.example', 'pat@example.org', CUSTOMER_EMAIL, 'lee@example.org'],
  });

  const cc = getReplyAllCc(buildItem(email), [BUSINESS_ADDRESS, 'hello@acme.example']);

  expect(cc).toEqual(['pat@example.org', 'lee@example.org']);
});
