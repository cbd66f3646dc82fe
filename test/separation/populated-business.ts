import { randomUUID } from 'node:crypto';
import { subscribeBusiness } from '@inbox/dev/stand-ins/payments/subscribe-business';
import { listBillingHistory } from '@inbox/server/features/billing/charges';
import { addMilliseconds, HOUR_MS } from '@inbox/server/platform/time';
import { CUSTOMER_PHONE, OTHER_CUSTOMER_PHONE } from '../support/test-business';
import { receiveCall } from '../support/test-calls';
import { createSolidPng } from '../support/test-images';
import { CUSTOMER_EMAIL, receiveEmail } from '../support/test-mail';
import type { TestServer } from '../support/test-server';
import { addTeammate, inviteTeammate } from '../support/test-teammate';

/** With these settings a business's call rings, and so its rows stay unchanged, for a whole test. */
export const LONG_RING_ENVIRONMENT = {
  RING_TIMEOUT_MS: String(HOUR_MS),
  RING_ACKNOWLEDGE_TIMEOUT_MS: String(HOUR_MS),
};

export const getTimeInOneHour = () => addMilliseconds(new Date(), HOUR_MS).toISOString();

/**
 * Creates a business with a row of every kind that a route can name. All of its text holds
 * `secretWord`, and every such business has the same customers.
 */
export async function createPopulatedBusiness(server: TestServer) {
  const secretWord = `secret${randomUUID().slice(0, 8)}`;
  const business = await server.createBusiness({ name: secretWord, localPart: secretWord });
  const { api, workspaceId } = business;
  await subscribeBusiness(server.context, workspaceId, 'business');
  const [charge] = await listBillingHistory(server.context.db, workspaceId);
  const teammate = await addTeammate(server, business, { displayName: secretWord });
  const invite = await inviteTeammate(server, business);
  const { code: inviteCode } = await inviteTeammate(server, business);
  const domain = await api.addDomain({ name: `${secretWord}.example.com` });
  const address = await api.addAddress({ localPart: 'hello', domainId: domain.id });
  const file = await api.uploadFile({ name: secretWord, content: await createSolidPng() });
  const savedReplyId = randomUUID();
  await api.putSavedReply({ id: savedReplyId, title: secretWord, body: secretWord });

  const contact = await api.createContact({
    name: secretWord,
    phones: [CUSTOMER_PHONE],
    emails: [CUSTOMER_EMAIL],
  });
  const otherContact = await api.createContact({
    name: secretWord,
    phones: [OTHER_CUSTOMER_PHONE],
  });
  await api.blockAddress({ address: `spam@${secretWord}.example.org` });
  await receiveEmail(server, { to: business.address, text: secretWord });
  const [email] = await business.listNewestItems();
  await business.receiveText(secretWord);
  const scheduledText = await business.sendText(secretWord, { sendAt: getTimeInOneHour() });
  await (await receiveCall(server, business)).end();
  const ringingCall = await receiveCall(server, business);

  return {
    ...business,
    secretWord,
    teammate,
    inviteCode,
    ids: {
      address: address.id,
      charge: charge!.id,
      contact: contact.id,
      domain: domain.id,
      email: email!.id,
      file: file.id,
      invitedMember: invite.memberId,
      otherContact: otherContact.id,
      ringingCall: ringingCall.id,
      savedReply: savedReplyId,
      scheduledText: scheduledText.id,
      sender: business.address,
      teammate: teammate.memberId,
    },
  };
}

export type PopulatedBusiness = Awaited<ReturnType<typeof createPopulatedBusiness>>;
