import type { Domain, EmailAddress } from '@inbox/core/contract/addresses';
import type { Member, Workspace } from '@inbox/core/models/business';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { renderScreen, startBackend } from '../../../test/app/render-app';
import { fillField, pressAlertButton, pressButton } from '../../../test/app/user-actions';
import { FakeApiError } from '../../../test/stand-ins/fake-backend';
import {
  buildMember,
  BUSINESS_ADDRESS,
  WORKSPACE_ID,
} from '../../../test/stand-ins/model-builders';

const FREE_ADDRESS: EmailAddress = {
  id: '00000000-0000-4000-8000-000000000010',
  workspaceId: WORKSPACE_ID,
  address: BUSINESS_ADDRESS,
  localPart: 'acme-plumbing',
  domainId: null,
  isPrimary: true,
  isActive: true,
};

const DOMAIN: Domain = {
  id: '00000000-0000-4000-8000-000000000011',
  workspaceId: WORKSPACE_ID,
  name: 'acme.com',
  verification: 'pending',
  dnsRecords: [
    {
      purpose: 'mx',
      type: 'MX',
      host: 'acme.com',
      relativeHost: '@',
      value: 'mx.inbox.test',
      priority: 10,
      status: 'missing',
    },
  ],
  checkedAt: null,
  otherMailServers: [],
  suggestedSubdomain: null,
  isVerifiedElsewhere: false,
};

interface Scenario {
  workspace?: Partial<Workspace>;
  role?: Member['role'];
  domain?: Domain;
}

async function renderAddresses({ workspace, role = 'owner', domain = DOMAIN }: Scenario = {}) {
  const backend = await startBackend({
    business: { members: [buildMember({ role })], workspace: { plan: 'business', ...workspace } },
  });
  backend.handle('getAddressSettings', () => ({
    defaultDomain: 'inbox.test',
    domains: [domain],
    addresses: [FREE_ADDRESS],
  }));
  backend.handle('getDomain', () => domain);
  backend.handle('addDomain', () => domain);
  backend.handle('removeDomain', () => ({}));
  await renderScreen(backend, 'Addresses');
  return backend;
}

test('on Solo, adding is locked with a note to manage the plan on the web', async () => {
  await renderAddresses({ workspace: { plan: 'solo' } });

  expect(await screen.findByRole('button', { name: 'Add a domain' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add an address' })).toBeDisabled();
  expect(screen.getByText(/Manage your plan on the web/)).toBeOnTheScreen();
});

test.each<[string, Scenario, RegExp]>([
  ['a teammate', { role: 'teammate' }, /Only the owner/],
  ['a canceled plan', { workspace: { planStatus: 'canceled' } }, /plan has ended/],
])('is read-only for %s', async (_, scenario, expectedNote) => {
  await renderAddresses(scenario);

  await screen.findByText('Your free address');
  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});

test('adding a domain opens its records', async () => {
  const backend = await renderAddresses();
  await pressButton('Add a domain');
  await fillField('Domain', 'https://Acme.com/');
  await pressButton('Add domain');

  expect(await screen.findByText('mx.inbox.test')).toBeOnTheScreen();
  expect(backend.listRequests('addDomain')).toEqual([{ name: 'acme.com' }]);
});

test('a refused address stays in its field, with the reason', async () => {
  const backend = await renderAddresses();
  const message = 'You already have that address.';
  backend.handle('addAddress', () => {
    throw new FakeApiError(409, { code: 'address_taken', field: 'localPart', message });
  });
  await pressButton('Add an address');
  await fillField('Name before the @', 'hello');
  await pressButton('Add address');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name before the @')).toHaveDisplayValue('hello');
});

test('capitals in a new address are lowered as they are typed', async () => {
  await renderAddresses();
  await pressButton('Add an address');
  await fillField('Name before the @', 'Hello');

  expect(screen.getByLabelText('Name before the @')).toHaveDisplayValue('hello');
});

test('shares the records as plain text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await renderAddresses();
  await pressButton(/acme\.com/);
  await pressButton('Share these records');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(
      'Type: MX\nHost: acme.com\nValue: mx.inbox.test\nPriority: 10',
    ),
  });
});

test('copies a record’s value', async () => {
  await renderAddresses();
  await pressButton(/acme\.com/);
  await pressButton(/^Receive mail: copy value/);

  expect(setStringAsync).toHaveBeenCalledWith('mx.inbox.test');
});

test('shows the result of checking a domain', async () => {
  const domain = { ...DOMAIN };
  const backend = await renderAddresses({ domain });
  backend.handle('checkDomain', () => Object.assign(domain, { verification: 'verified' as const }));
  await pressButton(/acme\.com/);
  await pressButton('Check now');

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

test('offers a subdomain if the domain gets its mail elsewhere', async () => {
  const backend = await renderAddresses({
    domain: {
      ...DOMAIN,
      otherMailServers: ['mx.other.test'],
      suggestedSubdomain: 'inbox.acme.com',
    },
  });
  await pressButton(/acme\.com/);
  await pressButton('Use inbox.acme.com instead');

  await waitFor(() => expect(backend.listRequests('removeDomain')).toEqual([{ id: DOMAIN.id }]));
  expect(backend.listRequests('addDomain')).toEqual([{ name: 'inbox.acme.com' }]);
});

test('removes a domain after a confirmation', async () => {
  const backend = await renderAddresses();
  await pressButton(/acme\.com/);
  await pressButton('Remove domain');
  await pressAlertButton('Remove');

  expect(await screen.findByText('Your domains')).toBeOnTheScreen();
  expect(backend.listRequests('removeDomain')).toEqual([{ id: DOMAIN.id }]);
});
