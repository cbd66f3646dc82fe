import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen, startBackend } from '../../../test/app/render-app';
import { pressButton, selectOption } from '../../../test/app/user-actions';
import type { FakeBackendOptions } from '../../../test/stand-ins/fake-backend';
import { OFFLINE_ERROR } from '../../data';

const WAITING = { waitingSince: '2026-10-02T17:04:11.000Z', isUrgent: true };

const findRow = (name = /Dana/) => screen.findByRole('button', { name });

async function renderWaitingConversation(options?: FakeBackendOptions) {
  const backend = await startBackend(options);
  const { conversation } = backend.addThread({ contact: { name: 'Dana' }, conversation: WAITING });
  await renderScreen(backend, 'Tabs');
  const expectStored = (expected: object) =>
    waitFor(() => expect(backend.data.conversations.get(conversation.id)).toMatchObject(expected));
  return { backend, expectStored };
}

async function chooseMenuAction(label: string) {
  fireEvent(await findRow(), 'longPress');
  await pressButton(label);
}

it('clears the waiting time and the urgent flag on Mark done', async () => {
  const { expectStored } = await renderWaitingConversation();

  await chooseMenuAction('Mark done');

  await expectStored({ waitingSince: null, isUrgent: false });
});

it('restores the original waiting time on Undo', async () => {
  const { expectStored } = await renderWaitingConversation();
  await chooseMenuAction('Mark done');

  await pressButton('Undo');

  await expectStored(WAITING);
});

it('marks a conversation unread through a screen reader action', async () => {
  const { expectStored } = await renderWaitingConversation();

  fireEvent(await findRow(), 'accessibilityAction', { nativeEvent: { actionName: 'Mark unread' } });

  await expectStored({ unreadCount: 1 });
});

it('shows a change before the server has answered', async () => {
  const { backend } = await renderWaitingConversation();
  backend.handle('updateConversation', () => new Promise(() => undefined));

  await chooseMenuAction('Mark unread');

  expect(await findRow(/^Unread, Dana/)).toBeOnTheScreen();
});

it('reverts a change that fails, and shows the reason', async () => {
  const { backend } = await renderWaitingConversation();
  backend.setReachable(false);

  await chooseMenuAction('Mark unread');

  await screen.findByText(OFFLINE_ERROR.message);
  expect(await findRow(/^Dana/)).toBeOnTheScreen();
});

it('moves a snoozed conversation to the Snoozed filter', async () => {
  await renderWaitingConversation();

  await chooseMenuAction('Snooze');
  await pressButton(/Tomorrow morning/);

  await screen.findByText('Snoozed conversations will come back here.');
  await selectOption('Snoozed');
  expect(await findRow(/Dana.*Snoozed until tomorrow/)).toBeOnTheScreen();
});

it('offers no action once the plan is canceled', async () => {
  await renderWaitingConversation({ business: { workspace: { planStatus: 'canceled' } } });

  expect(await findRow()).toHaveProp('accessibilityActions', []);
});
