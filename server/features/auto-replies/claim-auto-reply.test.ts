import {
  CUSTOMER_PHONE,
  OTHER_CUSTOMER_PHONE,
  type TestBusiness,
} from '../../../test/support/test-business';
import { CLOSED_WEEK, createWeek } from '../../../test/support/test-hours';
import { setUpTestServer } from '../../../test/support/test-server';
import { waitUntil } from '../../../test/support/wait-until';
import { HOUR_MS } from '../../platform/time';
import { writeWorkspace } from '../../platform/workspace-write';
import { findOrCreateContact } from '../contacts/contact-store';
import { getBusinessHours } from '../hours/business-hours';
import { insertItem } from '../inbox/item-store';
import { queueAutoReplyText } from '../texts/automatic-texts';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

/** Auto-replies are stored with the inbound item, so the list is complete once it is received. */
async function listAutoReplies() {
  const { db } = server.context;
  const rows = await db
    .selectFrom('items')
    .select('body')
    .where('workspaceId', '=', business.workspaceId)
    .where('autoReply', '=', true)
    .orderBy('sequence')
    .execute();
  return rows.map((row) => row.body);
}

const receiveTextAt = (time: string) => business.receiveText('Hello', { received_at: time });

function receiveMissedCall(fromAddr = CUSTOMER_PHONE) {
  return writeWorkspace(server.context, business.workspaceId, async (write) => {
    const contact = await findOrCreateContact(write, fromAddr);
    const call = { kind: 'call', direction: 'in', status: 'missed' } as const;
    const item = await insertItem(write, contact, { ...call, fromAddr, toAddr: business.number });
    const hours = await getBusinessHours(write.tx, business.workspaceId);
    await queueAutoReplyText(server.context, write, { contact, item, hours });
  });
}

test('a new business, open all day, sends no auto-reply at 23:59:30', async () => {
  await receiveTextAt('2026-11-02T23:59:30-05:00');

  expect(await listAutoReplies()).toEqual([]);
});

test.each([
  ['2026-11-02T13:30:00Z', 1],
  ['2026-11-02T21:30:00Z', 0],
])('in New York, open 09:00-17:00, a text at %s gets %d replies', async (time, expectedCount) => {
  await business.api.updateBusinessHours({ days: createWeek() });

  await receiveTextAt(time);

  expect(await listAutoReplies()).toHaveLength(expectedCount);
});

describe('while closed', () => {
  beforeEach(() =>
    business.api.updateBusinessHours({ days: CLOSED_WEEK, afterHoursSms: 'Closed.' }),
  );

  test('twenty simultaneous texts from one contact get exactly one reply', async () => {
    await Promise.all(Array.from({ length: 20 }, (_, index) => business.receiveText(`${index}`)));

    expect(await listAutoReplies()).toEqual(['Closed.']);
    await waitUntil(() =>
      expect(business.listSentTexts()).toMatchObject([{ to: CUSTOMER_PHONE, body: 'Closed.' }]),
    );
  });

  test('each contact gets a reply', async () => {
    await business.receiveText('Hello');
    await business.receiveText('Hello', { from: OTHER_CUSTOMER_PHONE });

    expect(await listAutoReplies()).toHaveLength(2);
  });

  test.each([
    ['2026-11-03T07:59:59Z', 1],
    ['2026-11-03T08:00:00Z', 2],
  ])('the 12 hours run from the last reply: a text at %s makes %d', async (time, expectedCount) => {
    await receiveTextAt('2026-11-02T20:00:00Z');
    await receiveTextAt('2026-11-03T06:00:00Z');

    await receiveTextAt(time);

    expect(await listAutoReplies()).toHaveLength(expectedCount);
  });

  test('a delivered auto-reply keeps the unread count, snippet and need for a reply', async () => {
    await business.receiveText('Are you open?');
    await waitUntil(async () =>
      expect((await business.listNewestItems())[1]).toMatchObject({ status: 'delivered' }),
    );

    expect(await business.getNewestConversation()).toMatchObject({
      unreadCount: 1,
      snippet: 'Are you open?',
      waitingSince: expect.any(String),
    });
  });

  test.each(['72975', 'AMAZON', 'anonymous'])('the sender %s gets no reply', async (from) => {
    await business.receiveText('Your code is 1234', { from });

    expect(await listAutoReplies()).toEqual([]);
  });

  test('an opted-out number gets only the opt-out confirmation', async () => {
    await business.receiveText('STOP');
    await business.receiveText('Are you open?');

    expect(await listAutoReplies()).toEqual([expect.stringContaining('unsubscribed')]);
  });

  test('a blocked number gets no reply', async () => {
    await business.api.blockAddress({ address: CUSTOMER_PHONE });
    await business.receiveText('Are you open?');

    expect(await listAutoReplies()).toEqual([]);
  });

  test('an empty reply text turns the reply off', async () => {
    await business.api.updateBusinessHours({ afterHoursSms: '' });
    await business.receiveText('Are you open?');

    expect(await listAutoReplies()).toEqual([]);
  });
});

describe('missed-call text-back', () => {
  const textBack = { missedCallTextEnabled: true, missedCallText: 'Sorry we missed you.' };

  test('is off by default', async () => {
    await receiveMissedCall();

    expect(await listAutoReplies()).toEqual([]);
  });

  test('shares the 12-hour slot with the after-hours text', async () => {
    await business.api.updateBusinessHours({ ...textBack, days: CLOSED_WEEK });

    await receiveMissedCall();
    await business.receiveText('Hello?');

    expect(await listAutoReplies()).toEqual([textBack.missedCallText]);
  });

  test('is not sent to an opted-out number', async () => {
    await business.api.updateBusinessHours(textBack);
    await business.receiveText('STOP');

    await receiveMissedCall();

    expect(await listAutoReplies()).not.toContain(textBack.missedCallText);
  });
});

describe('on a job until 2:30 PM', () => {
  beforeEach(async () => {
    server.clock.setTime('2026-11-02T13:00:00-05:00');
    await business.api.startBusyPeriod({ until: '2026-11-02T14:30:00-05:00' });
  });

  test('texts and missed calls are told the local end time', async () => {
    await business.receiveText('Are you free?');
    await receiveMissedCall(OTHER_CUSTOMER_PHONE);

    const notice = expect.stringContaining('on a job until 2:30 PM');
    expect(await listAutoReplies()).toEqual([notice, notice]);
  });

  test('the period ends by itself', async () => {
    server.clock.setTime('2026-11-02T14:30:00-05:00');
    await business.receiveText('Are you free?');

    expect(await listAutoReplies()).toEqual([]);
  });

  test('a callback that is delayed past the end gets no notice', async () => {
    server.clock.advanceBy(2 * HOUR_MS);
    await receiveTextAt('2026-11-02T14:00:00-05:00');

    expect(await listAutoReplies()).toEqual([]);
  });
});

describe('URGENT', () => {
  const enableUrgent = () => business.api.updateBusinessHours({ urgentEnabled: true });

  const waitForAlertPriorities = (expectedPriorities: string[]) =>
    waitUntil(() => {
      const alerts = server.push.sentAlerts.filter((alert) => alert.deviceId === business.deviceId);
      expect(alerts.map((alert) => alert.priority).sort()).toEqual(expectedPriorities);
    });

  beforeEach(async () => {
    await business.api.updateBusinessHours({ days: CLOSED_WEEK, afterHoursSms: 'Closed.' });
    await business.api.registerPushToken({ pushToken: `token-${business.deviceId}` });
  });

  test('is an ordinary text by default', async () => {
    await business.receiveText('URGENT');

    await waitForAlertPriorities(['normal']);
    expect(await business.getNewestConversation()).toMatchObject({ isUrgent: false });
  });

  test('is invited by the after-hours text', async () => {
    await enableUrgent();
    await business.receiveText('My basement is flooding');

    expect(await listAutoReplies()).toEqual(["Closed. If it can't wait, reply URGENT."]);
  });

  test.each([
    [
      'is invited by the missed-call text while closed',
      false,
      "Sorry. If it can't wait, reply URGENT.",
    ],
    ['is not invited by the missed-call text while open', true, 'Sorry.'],
  ])('%s', async (_title, open, expectedReply) => {
    await enableUrgent();
    await business.api.updateBusinessHours({
      days: createWeek({ open, start: '00:00', end: '00:00' }),
      missedCallTextEnabled: true,
      missedCallText: 'Sorry.',
    });
    await receiveMissedCall();

    expect(await listAutoReplies()).toEqual([expectedReply]);
  });

  test('raises a high-priority alert and flags the conversation', async () => {
    await enableUrgent();
    await business.receiveText('urgent!');

    await waitForAlertPriorities(['high']);
    expect(await business.getNewestConversation()).toMatchObject({ isUrgent: true });
  });

  test('raises one high-priority alert per contact in 12 hours', async () => {
    await enableUrgent();
    for (const hourCount of [0, 11, 1]) {
      server.clock.advanceBy(hourCount * HOUR_MS);
      await business.receiveText('URGENT');
    }

    await waitForAlertPriorities(['high', 'high', 'normal']);
  });
});
