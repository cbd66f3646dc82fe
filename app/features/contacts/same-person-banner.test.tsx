import { screen, waitFor } from '@testing-library/react-native';
import { renderComponent, startBackend } from '../../../test/app/render-app';
import { pressButton } from '../../../test/app/user-actions';
import { buildConversation, CUSTOMER_PHONE } from '../../../test/stand-ins/model-builders';
import { SamePersonBanner } from './same-person-banner';

const conversation = buildConversation({ suggestedAddress: CUSTOMER_PHONE });

async function renderBanner() {
  const backend = await startBackend();
  const { contact } = backend.addThread({ contact: { name: 'Jo Park' } });
  backend.handle('acceptMergeSuggestion', () => contact);
  backend.handle('dismissMergeSuggestion', () => conversation);
  await renderComponent(backend, <SamePersonBanner conversation={conversation} />);
  return backend;
}

test('names the contact that holds the mentioned number', async () => {
  await renderBanner();

  expect(await screen.findByText('Same person as Jo Park?')).toBeOnTheScreen();
});

test.each([
  ['Join', 'acceptMergeSuggestion'],
  ['Dismiss', 'dismissMergeSuggestion'],
] as const)('%s calls %s with the address shown', async (label, routeName) => {
  const backend = await renderBanner();

  await pressButton(label);

  await waitFor(() =>
    expect(backend.listRequests(routeName)).toEqual([
      { id: conversation.id, address: CUSTOMER_PHONE },
    ]),
  );
});
