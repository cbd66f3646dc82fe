import { TYPING_LANE } from '@inbox/core/contract/triage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openConversation, TEAM_BUSINESS, TEAMMATE } from '../../../test/app/open-conversation';
import { renderScreen, startBackend } from '../../../test/app/render-app';
import { fillField, pressButton, selectOption } from '../../../test/app/user-actions';
import { waitForRequest } from '../../../test/app/wait-for-request';
import { FakeApiError } from '../../../test/stand-ins/fake-backend';
import { buildThread, CUSTOMER_PHONE, MEMBER_ID } from '../../../test/stand-ins/model-builders';

test('marks the conversation read up to the sequence that it shows', async () => {
  const { backend, conversationId } = await openConversation({ conversation: { unreadCount: 2 } });

  const request = await waitForRequest(backend, 'markConversationRead');

  expect(request).toEqual({ id: conversationId, sequence: 2 });
});

test('leaves an item unread until the app is in front again', async () => {
  const { backend, platform, receiveItem } = await openConversation();
  act(() => platform.setForeground(false));
  receiveItem({ body: 'Still there?' });
  await screen.findByText('Still there?');
  expect(backend.listRequests('markConversationRead')).toEqual([]);

  act(() => platform.setForeground(true));

  await waitForRequest(backend, 'markConversationRead');
});

test('follows a merge, with the draft', async () => {
  const { backend, conversationId, items } = await openConversation();
  await fillField('Message', 'See you Friday');
  const survivor = buildThread({ contact: { name: 'Josephine Park' }, items: [{ body: 'Hi' }] });
  const replacedById = survivor.contact.id;

  backend.publish({
    contacts: [survivor.contact],
    conversations: [survivor.conversation],
    items: [...survivor.items, { ...items[0]!, conversationId: replacedById }],
    tombstones: [
      { entity: 'contact', id: conversationId, replacedById },
      { entity: 'conversation', id: conversationId, replacedById },
    ],
  });

  expect(await screen.findByText('Hi')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('See you Friday');
});

test('offers a call in place of the field when the number has opted out', async () => {
  await openConversation({ contact: { optedOutPhones: [CUSTOMER_PHONE] } });

  expect(screen.getByText(/replied STOP/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call instead' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test.each(['22395', 'anonymous'])('says that %p can’t be called or texted', async (sender) => {
  await openConversation({
    contact: { name: null, phones: [sender], emails: [] },
    items: [{ fromAddr: sender }],
  });

  expect(screen.getByText(/can’t be called or texted/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

test.each([
  ['+442079460958', /in a country your business number can’t call or text/],
  ['+19005550123', /Premium-rate numbers can’t be called or texted/],
])('says before anything is typed that %s can’t be texted', async (phone, expectedReason) => {
  await openConversation({ contact: { phones: [phone] }, items: [{ fromAddr: phone }] });

  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('an arrival re-renders neither the header nor the composer’s buttons', async () => {
  const { backend, receiveItem } = await openConversation();
  // A host element gets a new props object whenever its component renders.
  const getProps = (name: string) => screen.getByRole('button', { name }).props;
  const names = ['Call', 'Attach', 'Saved replies', 'Send later', 'Send'];
  const previousProps = names.map(getProps);

  receiveItem({ body: 'Still there?' });
  await waitForRequest(backend, 'markConversationRead');

  expect(names.filter((name, index) => getProps(name) !== previousProps[index])).toEqual([]);
});

test('is read-only when the plan is canceled', async () => {
  await openConversation({ business: { workspace: { planStatus: 'canceled' } } });

  expect(screen.getByText(/read-only/)).toBeOnTheScreen();
  expect(screen.queryByTestId('composer')).toBeNull();
});

test('unblocks from the blocked notice', async () => {
  const { backend, contact } = await openConversation({
    contact: { blockedAddresses: [CUSTOMER_PHONE] },
  });
  backend.handle('setContactBlocked', () => contact);

  await pressButton('Unblock');

  expect(await waitForRequest(backend, 'setContactBlocked')).toEqual({
    id: contact.id,
    isBlocked: false,
  });
});

test('assigns the conversation to a teammate', async () => {
  const { backend } = await openConversation({ business: TEAM_BUSINESS });

  await pressButton('Conversation options');
  await pressButton('Assign');
  await selectOption('Sam');

  expect(await screen.findByText('Assigned to Sam')).toBeOnTheScreen();
  expect(await waitForRequest(backend, 'updateConversation')).toMatchObject({
    assigneeId: TEAMMATE.id,
  });
});

test('shows that a teammate is replying, but not the user', async () => {
  const { backend, conversationId } = await openConversation({ business: TEAM_BUSINESS });
  await waitFor(() => expect(backend.hasSocket()).toBe(true));

  backend.sendOnLane(TYPING_LANE, { conversationId, memberId: MEMBER_ID });
  backend.sendOnLane(TYPING_LANE, { conversationId, memberId: TEAMMATE.id });

  expect(await screen.findByText('Sam is replying')).toBeOnTheScreen();
});

test('loads an uncached conversation again after an error', async () => {
  const backend = await startBackend();
  const thread = buildThread();
  backend.handle('listItems', () => {
    throw new FakeApiError(500, { code: 'internal', message: 'Something went wrong.' });
  });
  await renderScreen(backend, 'Conversation', { conversationId: thread.contact.id });
  await screen.findByText('This didn’t load');
  backend.handle('listItems', () => ({ ...thread, nextCursor: null }));

  await pressButton('Try again');

  expect(await screen.findByText('Are you open Saturday?')).toBeOnTheScreen();
});
