import { act, screen, waitFor } from '@testing-library/react-native';
import { openConversation } from '../../../../test/app/open-conversation';
import { fillField, pressButton, selectOption } from '../../../../test/app/user-actions';
import { waitForRequest } from '../../../../test/app/wait-for-request';
import type { FakeBackend } from '../../../../test/stand-ins/fake-backend';
import { buildInboundEmail, CUSTOMER_EMAIL } from '../../../../test/stand-ins/item-builders';
import { BUSINESS_ADDRESS } from '../../../../test/stand-ins/model-builders';

const CUSTOM_ADDRESS = 'hello@acme.example';
const business = { senderAddresses: [BUSINESS_ADDRESS, CUSTOM_ADDRESS] };

async function sendReply(backend: FakeBackend) {
  await fillField('Message', 'Friday works.');
  await pressButton('Send');
  return waitForRequest(backend, 'sendEmail');
}

test('shows the sender’s address beside the name that they chose', async () => {
  await openConversation({ items: [buildInboundEmail({ fromName: 'Your Bank' })] });

  expect(await screen.findByText(`From: Your Bank <${CUSTOMER_EMAIL}>`)).toBeOnTheScreen();
});

test('unfolds quoted text', async () => {
  await openConversation({ items: [buildInboundEmail({}, { quotedText: '> Any day works.' })] });
  expect(screen.queryByText('> Any day works.')).toBeNull();

  await pressButton('Show quoted text');

  expect(screen.getByText('> Any day works.')).toBeOnTheScreen();
});

test('expands a long email', async () => {
  const body = `${'A long line about the tap.\n'.repeat(40)}The end.`;
  await openConversation({ items: [buildInboundEmail({}, { body })] });
  expect(screen.queryByText(/The end/)).toBeNull();

  await pressButton('Show more');

  expect(screen.getByText(/The end/)).toBeOnTheScreen();
});

test('warns about a sender that may be forged', async () => {
  await openConversation({ items: [buildInboundEmail({ mayBeForged: true })] });

  expect(await screen.findByText('This sender may be forged')).toBeOnTheScreen();
});

test('requests remote images only after a tap', async () => {
  const { backend } = await openConversation({ items: [buildInboundEmail({ hasHtml: true })] });
  backend.handle('getEmailHtml', () => ({ html: '<p>Hi</p>', hasRemoteImages: true }));

  await pressButton('View formatted');
  await pressButton('Show pictures');

  await waitFor(() =>
    expect(backend.listRequests('getEmailHtml')).toMatchObject([
      { remoteImages: 'blocked' },
      { remoteImages: 'allowed' },
    ]),
  );
});

test.each([
  ['tel:%2B12125550177', '(212) 555-0177'],
  ['mailto:Pat%40example.org?subject=Quote', 'pat@example.org'],
])('opens the link %s in the address menu', async (url, expectedTitle) => {
  const { backend } = await openConversation({ items: [buildInboundEmail({ hasHtml: true })] });
  backend.handle('getEmailHtml', () => ({ html: '<p>Hi</p>', hasRemoteImages: false }));
  await pressButton('View formatted');
  const webView = await screen.findByLabelText('Formatted email');

  act(() => void webView.props.onShouldStartLoadWithRequest({ url }));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('replies to Reply-To from the address that was written to', async () => {
  const email = buildInboundEmail({ replyTo: 'pat@example.org' }, { toAddr: CUSTOM_ADDRESS });
  const { backend } = await openConversation({ business, items: [email, { body: 'Hello?' }] });

  await pressButton('Reply');

  expect(await sendReply(backend)).toMatchObject({
    to: 'pat@example.org',
    from: CUSTOM_ADDRESS,
    subject: 'Re: Leaking tap',
    replyToItemId: email.id,
  });
});

test('Reply all copies the other recipients, less those that were removed', async () => {
  const email = buildInboundEmail({ cc: ['pat@example.org', 'lee@example.org'] });
  const { backend } = await openConversation({ items: [email] });

  await pressButton('Reply all');
  await pressButton('Remove lee@example.org from Cc');

  expect(await sendReply(backend)).toMatchObject({ to: CUSTOMER_EMAIL, cc: ['pat@example.org'] });
});

test('sends from the chosen address', async () => {
  const { backend } = await openConversation({ business, items: [buildInboundEmail()] });

  await pressButton(/^From /);
  await selectOption(CUSTOM_ADDRESS);

  expect(await sendReply(backend)).toMatchObject({ from: CUSTOM_ADDRESS });
});

test('sends from the free address once the one that was written to is gone', async () => {
  const items = [buildInboundEmail({}, { toAddr: CUSTOM_ADDRESS })];
  const { backend } = await openConversation({ items });

  expect(await sendReply(backend)).toMatchObject({ from: BUSINESS_ADDRESS });
});

test('a typed subject starts a new thread', async () => {
  const { backend } = await openConversation({ items: [buildInboundEmail()] });

  await fillField('Subject', 'Your invoice');

  expect(await sendReply(backend)).not.toHaveProperty('replyToItemId');
});
