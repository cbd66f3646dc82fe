import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen, startBackend } from '../../../test/app/render-app';
import { fillField, pressButton } from '../../../test/app/user-actions';
import { waitForRequest } from '../../../test/app/wait-for-request';
import {
  buildMember,
  CUSTOMER_PHONE,
  type BusinessOverrides,
} from '../../../test/stand-ins/model-builders';

const OFFER_TITLE = 'Text callers you miss?';
const ENDED_BUSY_PERIOD = {
  busySince: '2020-10-05T20:00:00.000Z',
  busyUntil: '2020-10-05T21:30:00.000Z',
};

async function openInboxWithCall(status: 'missed' | 'answered', business?: BusinessOverrides) {
  const backend = await startBackend({ business });
  const { contact } = backend.addThread({
    contact: { name: 'Jo Park' },
    items: [{ kind: 'call', status }],
  });
  backend.handle('updateBusinessHours', (hours) => backend.updateBusiness({ hours }).hours);
  backend.handle('listWaitingCustomers', () => ({
    customers: [
      {
        conversationId: contact.id,
        name: contact.name,
        phone: CUSTOMER_PHONE,
        kind: 'call',
        occurredAt: '2020-10-05T20:15:00.000Z',
      },
    ],
  }));
  await renderScreen(backend, 'Tabs');
  await screen.findAllByText('Jo Park');
  return backend;
}

test.each([
  ['Turn on', { missedCallTextEnabled: true }],
  ['No thanks', { textBackOfferDismissed: true }],
])('"%s" answers the text-back offer in one tap', async (label, expectedRequest) => {
  const backend = await openInboxWithCall('missed');

  await pressButton(label);

  await waitFor(() => expect(screen.queryAllByText(OFFER_TITLE).length).toBe(0));
  expect(backend.listRequests('updateBusinessHours')).toEqual([expectedRequest]);
});

test('saving the offered text in the owner’s own words turns it on', async () => {
  const backend = await openInboxWithCall('missed');

  await pressButton('Edit the text');
  await fillField('Message', 'Under a sink.');
  await pressButton('Save');

  expect(await waitForRequest(backend, 'updateBusinessHours')).toEqual({
    missedCallTextEnabled: true,
    missedCallText: 'Under a sink.',
  });
});

test('text-back is not offered before a call is missed', async () => {
  await openInboxWithCall('answered');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('text-back is not offered to a teammate', async () => {
  await openInboxWithCall('missed', { members: [buildMember({ role: 'teammate' })] });

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('lists who to call back after a job has ended', async () => {
  await openInboxWithCall('missed', { hours: ENDED_BUSY_PERIOD });

  expect(await screen.findByRole('button', { name: 'Call back Jo Park' })).toBeOnTheScreen();
  expect(screen.getByText(/^Called · .*Oct \d, 2020 at/)).toBeOnTheScreen();
});

test('text-back is not offered while there are customers to call back', async () => {
  await openInboxWithCall('missed', { hours: ENDED_BUSY_PERIOD });
  await screen.findByText('While you were on a job');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});
