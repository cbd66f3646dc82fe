import type { Contact } from '@inbox/core/models/contact';
import {
  CUSTOMER_PHONE,
  OTHER_CUSTOMER_PHONE,
  type TestBusiness,
} from '../../../test/support/test-business';
import { setUpTestServer } from '../../../test/support/test-server';
import { writeWorkspace } from '../../platform/workspace-write';
import { suggestSamePerson } from './suggest-same-person';

const server = setUpTestServer();
const KNOWN_EMAIL = 'jo@example.com';
let business: TestBusiness;
let knownContact: Contact;

beforeEach(async () => {
  business = await server.createBusiness();
  knownContact = await business.api.createContact({
    name: 'Jo Park',
    phones: [OTHER_CUSTOMER_PHONE],
    emails: [KNOWN_EMAIL],
  });
});

/** Scans `text` as a message from `from`, and returns that sender's conversation. */
async function scanMessage(text: string, from = CUSTOMER_PHONE) {
  await business.receiveText(text, { from });
  const { id: conversationId } = await business.getNewestConversation();
  await writeWorkspace(server.context, business.workspaceId, (write) =>
    suggestSamePerson(write, { conversationId, text }),
  );
  return business.getNewestConversation();
}

test('suggests the address of another contact without merging', async () => {
  const conversation = await scanMessage('My other phone is 415-555-0124');

  expect(conversation.suggestedAddress).toBe(OTHER_CUSTOMER_PHONE);
  expect((await business.api.listContacts()).contacts).toHaveLength(2);
});

test.each([
  ['the sender’s own number', CUSTOMER_PHONE, CUSTOMER_PHONE],
  ['an unknown number', '415-555-0177', CUSTOMER_PHONE],
  ['a withheld caller', KNOWN_EMAIL, 'anonymous'],
])('makes no suggestion for %s', async (_, text, from) => {
  expect((await scanMessage(text, from)).suggestedAddress).toBeNull();
});

test('makes no suggestion for a blocked contact', async () => {
  await business.api.setContactBlocked({ id: knownContact.id, isBlocked: true });

  expect((await scanMessage(KNOWN_EMAIL)).suggestedAddress).toBeNull();
});

test('accepting joins the contacts and clears the suggestion', async () => {
  const { id } = await scanMessage(KNOWN_EMAIL);

  await business.api.acceptMergeSuggestion({ id, address: KNOWN_EMAIL });

  expect(await business.api.listItems({ id })).toMatchObject({
    contact: { name: 'Jo Park', phones: [CUSTOMER_PHONE, OTHER_CUSTOMER_PHONE] },
    conversation: { suggestedAddress: null },
  });
});

describe('after a dismissal', () => {
  beforeEach(async () => {
    const { id } = await scanMessage(KNOWN_EMAIL);
    await business.api.dismissMergeSuggestion({ id, address: KNOWN_EMAIL });
  });

  test.each([KNOWN_EMAIL, OTHER_CUSTOMER_PHONE])('%s is not suggested', async (address) => {
    expect((await scanMessage(`Again: ${address}`)).suggestedAddress).toBeNull();
  });

  test('the reverse merge is not suggested', async () => {
    expect((await scanMessage(CUSTOMER_PHONE, OTHER_CUSTOMER_PHONE)).suggestedAddress).toBeNull();
  });
});
