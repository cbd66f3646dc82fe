import type { Contact } from '@inbox/core/models/contact';
import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen, startBackend } from '../../../test/app/render-app';
import {
  fillField,
  findAlert,
  findTab,
  pressAlertButton,
  pressButton,
} from '../../../test/app/user-actions';
import { FakeApiError, type FakeBackend } from '../../../test/stand-ins/fake-backend';
import { buildContact, CUSTOMER_PHONE } from '../../../test/stand-ins/model-builders';

const otherContact = buildContact({ name: 'Sam Lee', phones: [], emails: ['sam@example.com'] });
let backend: FakeBackend;
let contact: Contact;

beforeEach(async () => {
  backend = await startBackend();
  ({ contact } = backend.addThread({ contact: { name: 'Jo Park', note: 'Gate code 42' } }));
  backend.handle('getContact', ({ id }) => backend.data.contacts.get(id) ?? otherContact);
  backend.handle('createContact', () => contact);
});

describe('the list', () => {
  test('opens a search result that is not cached', async () => {
    backend.handle('listContacts', ({ q: query }) => ({
      contacts: query === 'sam' ? [otherContact] : [contact],
      nextCursor: null,
    }));
    await renderScreen(backend, 'Contacts');

    await fillField('Search contacts', 'sam');
    await pressButton(/Sam Lee/);

    expect(await screen.findByLabelText('Copy sam@example.com')).toBeOnTheScreen();
  });

  test('loads the next page at its end', async () => {
    backend.handle('listContacts', ({ cursor }) =>
      cursor
        ? { contacts: [otherContact], nextCursor: null }
        : { contacts: [contact], nextCursor: 'next' },
    );

    await renderScreen(backend, 'Contacts');

    expect(await screen.findByText('Sam Lee')).toBeOnTheScreen();
  });

  test('shows cached contacts while offline', async () => {
    backend.handle('listContacts', () => {
      backend.setReachable(false);
      return { contacts: [], nextCursor: null };
    });

    await renderScreen(backend, 'Contacts');

    await screen.findByText(/saved on this phone/);
    expect(await screen.findByText('Jo Park')).toBeOnTheScreen();
  });
});

describe('a new contact', () => {
  beforeEach(async () => {
    await renderScreen(backend, 'NewContact', { phone: CUSTOMER_PHONE });
    await fillField('Name', 'Ana Cruz');
    await pressButton('Add another phone');
  });

  test('is saved with its typed numbers, without blank rows', async () => {
    await fillField('Phone 2', '415.555.0124');

    await pressButton('Save');

    await findTab('Inbox');
    expect(backend.listRequests('createContact')).toEqual([
      { name: 'Ana Cruz', phones: [CUSTOMER_PHONE, '+14155550124'], emails: [], note: null },
    ]);
  });

  test('has an incomplete number named beside its field', async () => {
    await fillField('Phone 2', '555-0124');

    await pressButton('Save');

    expect(await screen.findByHintText(/with its area code/)).toHaveDisplayValue('555-0124');
  });
});

describe('adding an address that another contact holds', () => {
  beforeEach(async () => {
    backend.handle('mergeContacts', () => contact);
    backend.handle('updateContact', () => {
      const details = { contacts: [otherContact] };
      throw new FakeApiError(409, { code: 'address_in_use', message: 'Already in use.', details });
    });
    await renderScreen(backend, 'EditContact', { contactId: contact.id });
    await fillField('Email', 'sam@example.com');
    await pressButton('Save');
  });

  test('offers a merge with that contact', async () => {
    expect((await findAlert()).title).toBe('Merge with Sam Lee?');
  });

  test('merges after a confirmation', async () => {
    await pressAlertButton('Merge');

    await findTab('Inbox');
    expect(backend.listRequests('mergeContacts')).toMatchObject([
      { id: contact.id, otherContactIds: [otherContact.id] },
    ]);
  });

  test('keeps the input and merges nothing if the offer is declined', async () => {
    await pressAlertButton('Cancel');

    await screen.findByText('Already in use.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
    expect(backend.listRequests('mergeContacts')).toEqual([]);
  });
});

test('Undo adds a deleted contact again', async () => {
  backend.handle('deleteContact', () => ({}));
  await renderScreen(backend, 'Contact', { contactId: contact.id });
  await pressButton('Delete contact');

  await pressButton('Undo');

  await waitFor(() =>
    expect(backend.listRequests('createContact')).toMatchObject([
      { name: 'Jo Park', note: 'Gate code 42' },
    ]),
  );
});

test('"No caller ID" can be blocked but not named', async () => {
  const withheld = backend.addThread({ contact: { phones: ['anonymous'] } }).contact;

  await renderScreen(backend, 'Contact', { contactId: withheld.id });

  expect(await screen.findByText('Block')).toBeOnTheScreen();
  expect(screen.queryByText(/Add a name/)).toBeNull();
});

describe('the Blocked screen', () => {
  let blockedContacts: Contact[];

  beforeEach(async () => {
    blockedContacts = [contact];
    backend.handle('listBlockedContacts', () => ({ contacts: blockedContacts, nextCursor: null }));
    await renderScreen(backend, 'Blocked');
  });

  test('blocks a typed number', async () => {
    backend.handle('blockAddress', ({ address }) => {
      blockedContacts = [buildContact({ phones: [address] })];
      return blockedContacts[0];
    });

    await fillField('Number or email address to block', '415 555 0166');
    await pressButton('Block');

    expect(await screen.findByLabelText('Unblock (415) 555-0166')).toBeOnTheScreen();
  });

  test('unblocks a contact', async () => {
    backend.handle('setContactBlocked', () => contact);

    await pressButton('Unblock Jo Park');

    await screen.findByText('Unblocked Jo Park');
    expect(backend.listRequests('setContactBlocked')).toEqual([
      { id: contact.id, isBlocked: false },
    ]);
  });

  test('opens what a blocked contact sent', async () => {
    await pressButton(/^(JP )?Jo Park/);

    expect(await screen.findByText('Are you open Saturday?')).toBeOnTheScreen();
  });
});
