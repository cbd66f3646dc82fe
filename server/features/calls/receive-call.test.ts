import { randomUUID } from 'node:crypto';
import { CUSTOMER_PHONE, type TestBusiness } from '../../../test/support/test-business';
import { receiveCall } from '../../../test/support/test-calls';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer({ RING_ACKNOWLEDGE_TIMEOUT_MS: '600000' });
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

const CLOSED_DAYS = Array.from({ length: 7 }, () => ({
  open: false,
  start: '09:00',
  end: '17:00',
}));

async function getGreeting() {
  const call = await receiveCall(server, business);
  return (await call.waitForCommand('sendToVoicemail')).greeting;
}

test('a caller who hangs up during the ring is one unread missed call', async () => {
  const call = await receiveCall(server, business);

  await call.end();

  expect(await business.getNewestConversation()).toMatchObject({
    snippet: 'Missed call',
    unreadCount: 1,
    waitingSince: expect.any(String),
  });
});

test('a call is ordered by when it reached the business', async () => {
  const call = await receiveCall(server, business);
  server.clock.advanceBy(10_000);
  await business.receiveText('Please pick up');

  await call.end();

  expect(await business.listNewestItems()).toMatchObject([{ kind: 'call' }, { kind: 'sms' }]);
});

test('redelivered events make one item', async () => {
  const callId = randomUUID();
  const deliverIncoming = () => receiveCall(server, business, { callId });

  const [call] = await Promise.all([deliverIncoming(), deliverIncoming()]);
  await Promise.all([call.end(), call.end()]);
  await deliverIncoming();

  expect(await call.getState()).toBe('ended');
  expect(await business.listNewestItems()).toHaveLength(1);
});

test('a first text and a first call at the same instant make one conversation', async () => {
  const [call] = await Promise.all([receiveCall(server, business), business.receiveText('Hello')]);
  await call.end();

  const { conversations, contacts } = await business.api.listConversations();
  expect(conversations).toMatchObject([{ unreadCount: 2 }]);
  expect(contacts).toMatchObject([{ phones: [CUSTOMER_PHONE] }]);
});

test('withheld callers share one conversation', async () => {
  for (const from of ['anonymous', 'Restricted', '\0']) {
    await (await receiveCall(server, business, { from })).end();
  }

  expect(await business.listNewestItems()).toHaveLength(3);
});

test('a canceled plan refuses the call and stores nothing', async () => {
  await business.setPlan({ planStatus: 'canceled' });

  const call = await receiveCall(server, business);
  await call.waitForCommand('hangUp');
  await call.end('hung_up');

  expect((await business.api.listConversations()).conversations).toEqual([]);
});

test('a call to a number without a business is refused', async () => {
  const call = await receiveCall(server, { ...business, number: '+12125550199' });

  expect(await call.waitForCommand('hangUp')).toMatchObject({ callId: call.id });
});

test('a blocked contact’s voicemail is kept without a ring, alert or text', async () => {
  await business.api.registerPushToken({ pushToken: 'blocking-owner' });
  await business.api.updateBusinessHours({ missedCallTextEnabled: true });
  const { id } = await business.api.blockAddress({ address: CUSTOMER_PHONE });

  const call = await receiveCall(server, business);
  await call.waitForCommand('sendToVoicemail');
  await call.leaveVoicemail('Your warranty has expired');
  await server.context.backgroundTasks.waitUntilIdle();

  expect((await business.api.listItems({ id })).items).toMatchObject([{ kind: 'voicemail' }]);
  expect(server.push.sentAlerts).toEqual([]);
});

test('a member with calls turned off is not rung', async () => {
  await business.api.updateNotificationPrefs({ calls: false });

  expect(await getGreeting()).toContain("You've reached Acme Plumbing.");
});

test('outside hours the closed greeting plays at once', async () => {
  await business.api.updateBusinessHours({ days: CLOSED_DAYS, closedGreeting: 'We are closed.' });

  expect(await getGreeting()).toBe('We are closed.');
});

test('outside hours the usual greeting plays if there is no closed one', async () => {
  await business.api.updateBusinessHours({ days: CLOSED_DAYS, greeting: 'Hello.' });

  expect(await getGreeting()).toBe('Hello.');
});

test('ringOutsideHours rings while closed', async () => {
  await business.api.updateBusinessHours({ days: CLOSED_DAYS, ringOutsideHours: true });

  const call = await receiveCall(server, business);

  expect(await call.getState()).toBe('ringing');
});

test('during "On a job" callers hear, and get by text, when the owner is free', async () => {
  server.clock.setTime('2026-11-02T18:00:00Z');
  await business.api.startBusyPeriod({ until: '2026-11-02T19:30:00Z' });

  const call = await receiveCall(server, business);
  const { greeting } = await call.waitForCommand('sendToVoicemail');
  await call.end();

  const [, text] = await business.listNewestItems();
  expect(greeting).toMatch(/^We're on a job until 2:30 PM/);
  expect(text?.body).toMatch(/^We're on a job until 2:30 PM/);
});

test('two missed calls get one missed-call text', async () => {
  await business.api.updateBusinessHours({ missedCallTextEnabled: true, missedCallText: 'Sorry!' });

  await (await receiveCall(server, business)).end();
  await (await receiveCall(server, business)).end();

  expect(await business.listNewestItems()).toMatchObject([
    { kind: 'call' },
    { kind: 'sms', body: 'Sorry!', autoReply: true },
    { kind: 'call' },
  ]);
});
