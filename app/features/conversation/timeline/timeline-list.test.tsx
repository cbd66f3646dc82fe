import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { openConversation, TEAM_BUSINESS, TEAMMATE } from '../../../../test/app/open-conversation';
import { fillField, pressButton, selectOption } from '../../../../test/app/user-actions';
import { waitForRequest } from '../../../../test/app/wait-for-request';
import { OUTBOUND_TEXT } from '../../../../test/stand-ins/item-builders';

const FAILED_TEXT = {
  ...OUTBOUND_TEXT,
  status: 'failed',
  failureReason: 'It’s a landline.',
} as const;

test('shows the delivery status under the last outbound text only', async () => {
  await openConversation({ items: [OUTBOUND_TEXT, { body: 'Thanks' }, OUTBOUND_TEXT] });

  expect(await screen.findAllByText(/Delivered/)).toHaveLength(1);
});

test('labels an auto-reply', async () => {
  await openConversation({ items: [{ ...OUTBOUND_TEXT, autoReply: true }] });

  expect(await screen.findByText(/^Auto-reply · /)).toBeOnTheScreen();
});

test('names the teammate who replied', async () => {
  const items = [{ ...OUTBOUND_TEXT, handledByMemberId: TEAMMATE.id }];
  await openConversation({ business: TEAM_BUSINESS, items });

  expect(await screen.findByText(/^Sam · /)).toBeOnTheScreen();
});

test('names nobody when the owner works alone', async () => {
  await openConversation({ items: [OUTBOUND_TEXT] });

  expect(await screen.findByText(/Delivered/)).toHaveTextContent(/^\d/);
});

test('retries a failed text', async () => {
  await openConversation({ items: [FAILED_TEXT] });
  await screen.findByText('Not sent. It’s a landline.');

  await pressButton('Retry');

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
});

test('offers the words of a deleted text as a draft', async () => {
  await openConversation({ items: [{ body: 'Hi' }, FAILED_TEXT] });

  await pressButton('Delete message');
  await pressButton('Edit as draft');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(FAILED_TEXT.body);
});

test('cancels a scheduled text', async () => {
  const { backend, items } = await openConversation({
    items: [{ ...OUTBOUND_TEXT, status: 'queued', sendAt: '2100-01-01T09:00:00.000Z' }],
  });

  await pressButton('Cancel message');

  expect(await waitForRequest(backend, 'cancelItem')).toEqual({ id: items[0]!.id });
});

test('cancels a text that is queued offline', async () => {
  const { backend } = await openConversation();
  backend.setReachable(false);
  await fillField('Message', 'On my way');
  await pressButton('Send');
  await screen.findByText(/^Queued/);

  await pressButton('Cancel message');

  await waitFor(() => expect(screen.queryByText('On my way')).toBeNull());
});

test('says that a note written offline will be saved, not sent', async () => {
  const { backend } = await openConversation();
  backend.setReachable(false);
  await selectOption('Note');
  await fillField('Private note', 'Gate code 1234');

  await pressButton('Add note');

  expect(await screen.findByText('Queued · Saves when you’re back online')).toBeOnTheScreen();
});

test('opens a web link', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await openConversation({ items: [{ body: 'See example.com/tap' }] });

  await userEvent.press(await screen.findByRole('link'));

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/tap');
});

test('starts a text to a number in a message', async () => {
  await openConversation({ items: [{ body: 'My landlord is on 415.555.0188' }] });

  await userEvent.press(await screen.findByRole('link'));
  await pressButton('Text');

  expect(await screen.findByText('To (415) 555-0188')).toBeOnTheScreen();
});

test('copies a text on a long press', async () => {
  await openConversation({ items: [{ body: '12 Elm Street' }] });

  await userEvent.longPress(await screen.findByText('12 Elm Street'));

  expect(setStringAsync).toHaveBeenCalledWith('12 Elm Street');
});
