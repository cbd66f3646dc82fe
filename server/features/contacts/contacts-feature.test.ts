import {
  CUSTOMER_PHONE,
  OTHER_CUSTOMER_PHONE,
  type TestBusiness,
} from '../../../test/support/test-business';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
});

const createContact = (details: Parameters<typeof business.api.createContact>[0] = {}) =>
  business.api.createContact({ name: 'Jo Park', phones: [CUSTOMER_PHONE], ...details });

async function listNames(query?: string) {
  const { contacts } = await business.api.listContacts({ q: query });
  return contacts.map((contact) => contact.name);
}

async function findContact(address: string) {
  return (await business.api.findContactByAddress({ address })).contact;
}

describe('createContact', () => {
  test('stores typed addresses in canonical form, without duplicates', async () => {
    const contact = await createContact({
      phones: ['(415) 555-0123', '415.555.0123'],
      emails: ['Jo <JO@Example.com>'],
    });

    expect(contact).toMatchObject({ phones: [CUSTOMER_PHONE], emails: ['jo@example.com'] });
  });

  test.each([
    ['an incomplete number', { phones: [CUSTOMER_PHONE, '555-0123'] }, 'phones.1'],
    ['the withheld address', { phones: ['anonymous'] }, 'phones.0'],
    ['an invalid email address', { emails: ['jo@'] }, 'emails.0'],
    ['a contact without an address', { phones: [] }, undefined],
    ['21 numbers', { phones: Array<string>(21).fill(CUSTOMER_PHONE) }, 'phones'],
    ['an over-long name', { name: 'a'.repeat(101) }, 'name'],
  ])('rejects %s', async (_, details, field) => {
    await expect(createContact(details)).rejects.toMatchObject({ status: 400, field });
  });

  test('names the unnamed contact that holds the number', async () => {
    await business.receiveText('Hello');

    const { id } = await createContact();

    expect(await business.getNewestConversation()).toMatchObject({ contactId: id });
  });

  test('gives a 409 that lists the named contact that holds the number', async () => {
    const holder = await createContact();

    await expect(createContact({ name: 'Sam' })).rejects.toMatchObject({
      status: 409,
      code: 'address_in_use',
      details: { contacts: [holder] },
    });
  });

  test('simultaneous requests for one number create one contact', async () => {
    await Promise.allSettled([createContact(), createContact(), createContact()]);

    expect(await listNames()).toEqual(['Jo Park']);
  });
});

describe('listContacts', () => {
  test('orders names without regard to case or accents, before unnamed contacts', async () => {
    await business.receiveText('Hello');
    for (const [index, name] of ['Zoe', 'Émile', 'adam'].entries()) {
      await createContact({ name, phones: [], emails: [`${index}@example.com`] });
    }

    expect(await listNames()).toEqual(['adam', 'Émile', 'Zoe', null]);
  });

  test('pages through every contact once', async () => {
    const names = Array.from({ length: 60 }, (_, index) => `Customer ${index + 10}`);
    for (const [index, name] of names.entries()) {
      await createContact({ name, phones: [], emails: [`${index}@example.com`] });
    }

    const firstPage = await business.api.listContacts();
    const lastPage = await business.api.listContacts({ cursor: firstPage.nextCursor! });

    expect([...firstPage.contacts, ...lastPage.contacts].map(({ name }) => name)).toEqual(names);
    expect(lastPage.nextCursor).toBeNull();
  });

  test.each(['park', 'JO P', '555-0123', 'jo@example'])('finds a contact by %j', async (query) => {
    await createContact({ emails: ['jo@example.com'] });
    await createContact({ name: 'Sam Lee', phones: [OTHER_CUSTOMER_PHONE] });

    expect(await listNames(query)).toEqual(['Jo Park']);
  });
});

test('findContactByAddress matches a whole number as typed', async () => {
  const contact = await createContact();

  expect(await findContact('(415) 555-0123')).toEqual(contact);
  expect(await findContact('555-0123')).toBeNull();
});

describe('updateContact', () => {
  test('keeps omitted fields', async () => {
    const { id } = await createContact({ note: 'Gate code 42' });

    const contact = await business.api.updateContact({ id, name: 'Jo Kim' });

    expect(contact).toMatchObject({
      name: 'Jo Kim',
      phones: [CUSTOMER_PHONE],
      note: 'Gate code 42',
    });
  });

  test.each(['72975', 'AMAZON'])('can name the sender %s', async (from) => {
    await business.receiveText('Your parcel has shipped', { from });
    const { id } = await business.getNewestConversation();

    await business.api.updateContact({ id, name: 'Deliveries', phones: [from] });

    expect(await findContact(from)).toMatchObject({ name: 'Deliveries' });
  });

  test('cannot name "No caller ID"', async () => {
    await business.receiveText('Hello', { from: 'anonymous' });
    const { id } = await business.getNewestConversation();

    await expect(business.api.updateContact({ id, name: 'Jo' })).rejects.toThrow('No caller ID');
  });

  test('gives a 409 for the number of an unnamed contact', async () => {
    const { id } = await createContact();
    await business.receiveText('Hello', { from: OTHER_CUSTOMER_PHONE });

    const request = business.api.updateContact({ id, phones: [OTHER_CUSTOMER_PHONE] });

    await expect(request).rejects.toMatchObject({ status: 409, code: 'address_in_use' });
  });

  test('a removed number stays opted out', async () => {
    const { id } = await createContact();
    await business.receiveText('STOP');

    await business.api.updateContact({ id, phones: [OTHER_CUSTOMER_PHONE] });

    await expect(business.sendText('Hello')).rejects.toMatchObject({ code: 'opted_out' });
  });

  test('a removed number stays blocked, as does the contact', async () => {
    const { id } = await createContact();
    await business.api.setContactBlocked({ id, isBlocked: true });

    await business.api.updateContact({ id, phones: [OTHER_CUSTOMER_PHONE] });

    expect((await business.api.listBlockedContacts()).contacts).toMatchObject([
      { name: 'Jo Park', blockedAddresses: [OTHER_CUSTOMER_PHONE] },
      { name: null, blockedAddresses: [CUSTOMER_PHONE] },
    ]);
  });
});

describe('deleteContact', () => {
  async function deleteContactAfterText(body: string) {
    const { id } = await createContact({ note: 'Gate code 42' });
    await business.receiveText(body);
    await business.api.deleteContact({ id });
    return id;
  }

  test('keeps the history under the bare number', async () => {
    const id = await deleteContactAfterText('Hello');

    expect(await business.api.listItems({ id })).toMatchObject({
      contact: { name: null, note: null, phones: [CUSTOMER_PHONE] },
      items: [{ body: 'Hello' }],
    });
  });

  test('removes the contact from the list', async () => {
    await deleteContactAfterText('Hello');

    expect(await listNames()).toEqual([]);
  });

  test('keeps the opt-out', async () => {
    await deleteContactAfterText('STOP');

    await expect(business.sendText('Hello')).rejects.toMatchObject({ code: 'opted_out' });
  });

  test('keeps the block', async () => {
    const { id } = await business.api.blockAddress({ address: CUSTOMER_PHONE });

    await business.api.deleteContact({ id });

    expect(await findContact(CUSTOMER_PHONE)).toMatchObject({ blockedAddresses: [CUSTOMER_PHONE] });
  });

  test('adding the number again lists the contact with its history', async () => {
    const id = await deleteContactAfterText('Hello');

    await createContact();

    expect((await business.api.listContacts()).contacts).toMatchObject([{ id, name: 'Jo Park' }]);
  });

  test('an alphanumeric sender can be added again', async () => {
    await business.receiveText('Your parcel has shipped', { from: 'AMAZON' });
    const { id } = await business.getNewestConversation();
    await business.api.deleteContact({ id });

    expect(await createContact({ phones: ['AMAZON'] })).toMatchObject({ id });
  });

  test('erases a contact without history, and publishes a tombstone', async () => {
    const { id, sequence } = await createContact();

    await business.api.deleteContact({ id });

    const { tombstones } = await business.api.getChanges({ since: sequence });
    expect(tombstones).toMatchObject([{ entity: 'contact', id, replacedById: null }]);
    expect(await findContact(CUSTOMER_PHONE)).toBeNull();
  });
});
