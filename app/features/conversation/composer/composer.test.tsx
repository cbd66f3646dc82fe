import { TYPING_LANE } from '@inbox/core/contract/triage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import { openConversation, TEAM_BUSINESS } from '../../../../test/app/open-conversation';
import { renderScreen } from '../../../../test/app/render-app';
import { fillField, pressButton, selectOption } from '../../../../test/app/user-actions';
import { waitForRequest } from '../../../../test/app/wait-for-request';
import { buildInboundEmail } from '../../../../test/stand-ins/item-builders';
import { CUSTOMER_PHONE, WORKSPACE_ID } from '../../../../test/stand-ins/model-builders';
import { CLOSED_WEEK } from '../../../../test/support/test-hours';

const WORK_PHONE = '+14155550124';

const getMessageField = () => screen.getByLabelText('Message');

test('shows a text and clears the field before the server answers', async () => {
  const { backend } = await openConversation();
  backend.handle('sendText', () => new Promise(() => undefined));
  await fillField('Message', 'On my way');

  await pressButton('Send');

  expect(await screen.findByText('On my way')).toBeOnTheScreen();
  expect(getMessageField()).toHaveDisplayValue('');
});

test('keeps an over-long text and names the limit', async () => {
  const body = 'a'.repeat(1601);
  await openConversation();
  await fillField('Message', body);

  await pressButton('Send');

  expect(screen.getByRole('alert')).toHaveTextContent('A text can be up to 1,600 characters.');
  expect(getMessageField()).toHaveDisplayValue(body);
});

test('counts the segments of a text', async () => {
  await openConversation();

  await fillField('Message', 'a'.repeat(161));

  expect(screen.getByText('2 segments')).toBeOnTheScreen();
});

test('sends to the chosen number', async () => {
  const { backend } = await openConversation({ contact: { phones: [CUSTOMER_PHONE, WORK_PHONE] } });
  await pressButton(/^To /);
  await selectOption('(415) 555-0124');
  await fillField('Message', 'On my way');

  await pressButton('Send');

  expect(await waitForRequest(backend, 'sendText')).toMatchObject({ to: WORK_PHONE });
});

test('items that arrive while typing change neither the channel nor the recipient', async () => {
  const { backend, receiveItem } = await openConversation({
    contact: { phones: [CUSTOMER_PHONE, WORK_PHONE] },
  });
  await fillField('Message', 'On my way');
  receiveItem({ fromAddr: WORK_PHONE });
  receiveItem(buildInboundEmail());
  await screen.findByText('Leaking tap');

  await pressButton('Send');

  expect(await waitForRequest(backend, 'sendText')).toMatchObject({ to: CUSTOMER_PHONE });
});

test('restores a draft and its channel after a restart', async () => {
  const { backend, platform, conversationId } = await openConversation();
  await selectOption('Email');
  await fillField('Subject', 'Your quote');
  await fillField('Message', 'It comes to $90.');
  screen.unmount();

  await renderScreen(backend, 'Conversation', { conversationId }, { platform });

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Your quote');
  expect(getMessageField()).toHaveDisplayValue('It comes to $90.');
});

test('a keystroke re-renders the composer but not the timeline', async () => {
  // A host element gets a new props object whenever its component renders.
  const getProps = (testId: string) => screen.getByTestId(testId).props;
  await openConversation();
  await screen.findByText('Are you open Saturday?');
  const [composerProps, listProps, rowProps] = ['composer', 'timeline', 'timeline-sms'].map(
    getProps,
  );

  fireEvent.changeText(getMessageField(), 'Y');

  expect(getProps('composer')).not.toBe(composerProps);
  expect(getProps('timeline')).toBe(listProps);
  expect(getProps('timeline-sms')).toBe(rowProps);
});

test('inserts a saved reply at the cursor', async () => {
  const reply = {
    id: '1',
    workspaceId: WORKSPACE_ID,
    title: 'Hours',
    body: 'We open at 9.',
    position: 0,
  };
  await openConversation({ business: { savedReplies: [reply] } });
  await fillField('Message', 'Hi Jo. Thanks!');
  fireEvent(getMessageField(), 'selectionChange', {
    nativeEvent: { selection: { start: 6, end: 6 } },
  });

  await pressButton('Saved replies');
  await pressButton(/Hours/);

  expect(getMessageField()).toHaveDisplayValue('Hi Jo. We open at 9. Thanks!');
});

test('schedules a text for when the business opens', async () => {
  const opening = DateTime.utc().plus({ days: 3 }).set({ hour: 9 }).startOf('hour');
  const days = CLOSED_WEEK.map((day, index) => ({ ...day, open: index + 1 === opening.weekday }));
  const { backend } = await openConversation({
    business: { workspace: { timeZone: 'UTC' }, hours: { days } },
  });
  await fillField('Message', 'Good morning');

  await pressButton('Send later');
  await pressButton(/^When we open/);

  expect(await waitForRequest(backend, 'sendText')).toMatchObject({ sendAt: opening.toISO() });
});

test('reports a burst of keystrokes to the team once', async () => {
  const { backend, conversationId, receiveItem } = await openConversation({
    business: TEAM_BUSINESS,
  });
  // An item that arrives live shows that the socket is open.
  receiveItem({ body: 'Hello?' });
  await screen.findByText('Hello?');
  const dateNow = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  for (const text of ['Y', 'Ye', 'Yes']) fireEvent.changeText(getMessageField(), text);

  dateNow.mockRestore();
  await waitFor(() => expect(backend.listLaneMessages(TYPING_LANE)).toEqual([{ conversationId }]));
});

describe('a private note', () => {
  async function writeNote() {
    const conversation = await openConversation();
    await selectOption('Note');
    await fillField('Private note', 'Owes us $200');
    return conversation;
  }

  test('is added without sending a text', async () => {
    const { backend } = await writeNote();

    await pressButton('Add note');

    expect(await waitForRequest(backend, 'addNote')).toMatchObject({ body: 'Owes us $200' });
    expect(backend.listRequests('sendText')).toEqual([]);
  });

  test.each(['Text', 'Email'])('does not carry over to %s', async (channelLabel) => {
    await writeNote();

    await selectOption(channelLabel);

    expect(getMessageField()).toHaveDisplayValue('');
  });

  test('leaves the composer on Note, so that a second note is not sent as a text', async () => {
    await writeNote();

    await pressButton('Add note');

    expect(screen.getByRole('radio', { name: 'Note' })).toBeChecked();
  });
});
