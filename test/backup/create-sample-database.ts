import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { subscribeBusiness } from '@inbox/dev/stand-ins/payments/subscribe-business';
import { LANDLINE_SUFFIX } from '@inbox/dev/stand-ins/sms-network';
import { listAllItems } from '../support/list-all-items';
import { CUSTOMER_PHONE, OTHER_CUSTOMER_PHONE, type TestBusiness } from '../support/test-business';
import { receiveCall } from '../support/test-calls';
import { CLOSED_WEEK } from '../support/test-hours';
import { createSolidPng } from '../support/test-images';
import { addVerifiedDomain, receiveEmail, sendEmail } from '../support/test-mail';
import { startTestServer, type TestServer } from '../support/test-server';
import { addTeammate, captureMailText, inviteTeammate } from '../support/test-teammate';
import { waitUntil } from '../support/wait-until';
import { signInToWebAccount } from '../support/web-account-client';
import { readBusinessContents } from './read-business-contents';

export const OWNER_EMAIL = 'owner@example.com';
export const SCHEDULED_TEXT_BODY = 'Your boiler service is due.';

// The deadlines in a saved dump must not pass by themselves.
const DISTANT_TIME = '2100-01-01T00:00:00Z';

async function uploadPicture({ api }: TestBusiness) {
  const { id } = await api.uploadFile({ name: 'picture.png', content: await createSolidPng() });
  return id;
}

async function addAccountData(server: TestServer, business: TestBusiness) {
  const { api, email } = business;
  await subscribeBusiness(server.context, business.workspaceId, 'business');
  await addTeammate(server, business, { email: 'sam@example.com', displayName: 'Sam' });
  await inviteTeammate(server, business, 'alex@example.com');
  await captureMailText(server, email, () => server.api.requestPasswordReset({ email }));
  await signInToWebAccount(server.origin, business);
  const domain = await addVerifiedDomain(server, business, 'acme.example.com');
  await api.addAddress({ localPart: 'jobs', domainId: domain.id });
  await api.updateNotificationPrefs({ email: false });
  await api.putSavedReply({ id: randomUUID(), title: 'Late', body: 'Running late.' });
  await api.updateSignature({
    name: 'Pat',
    text: 'Acme',
    logoUploadId: await uploadPicture(business),
  });
}

async function addCalls(server: TestServer, business: TestBusiness) {
  const answeredCall = await receiveCall(server, business);
  await business.api.answerCall({ id: answeredCall.id });
  await answeredCall.connect();
  await answeredCall.end();
  await (await receiveCall(server, business)).end();
  await (await receiveCall(server, business)).leaveVoicemail('The radiator is cold');
}

async function addMessages(server: TestServer, business: TestBusiness) {
  const picture = await createSolidPng();
  await business.api.updateBusinessHours({ days: CLOSED_WEEK, holidays: ['2099-12-25'] });
  await business.receiveText('It’s this one 🚰', {
    media: [{ name: 'tap.png', content_base64: picture.toString('base64') }],
  });
  await business.receiveText('STOP', { from: OTHER_CUSTOMER_PHONE });
  await business.sendText('This part fits.', { attachmentIds: [await uploadPicture(business)] });
  await business.sendText('Hello', { to: `+1415${LANDLINE_SUFFIX}` });
  await business.sendText(SCHEDULED_TEXT_BODY, { sendAt: DISTANT_TIME });
  await receiveEmail(server, {
    to: business.address,
    text: `Call me on ${CUSTOMER_PHONE}`,
    html: `<p>Call me on ${CUSTOMER_PHONE}</p><img src="cid:tap">`,
    attachments: [{ filename: 'tap.png', cid: 'tap', content: picture }],
  });
  await sendEmail(business, { attachmentIds: [await uploadPicture(business)] });
}

async function addTriageData({ api, getNewestConversation, memberId }: TestBusiness) {
  const { id } = await getNewestConversation();
  await api.dismissMergeSuggestion({ id, address: CUSTOMER_PHONE });
  const duplicate = await api.createContact({ name: 'Jo', emails: ['jo@example.net'] });
  await api.mergeContacts({ id, otherContactIds: [duplicate.id], name: 'Jo Müller' });
  await api.addNote({ id: randomUUID(), conversationId: id, body: 'Has a dog' });
  await api.updateConversation({ id, assigneeId: memberId, snoozedUntil: DISTANT_TIME });
  await api.blockAddress({ address: OTHER_CUSTOMER_PHONE });
}

function waitForJobs({ api }: TestBusiness) {
  return waitUntil(async () => {
    const pendingItems = (await listAllItems(api)).filter(
      (item) => (item.status === 'queued' && !item.sendAt) || item.transcriptStatus === 'pending',
    );
    assert.deepEqual(pendingItems, []);
  });
}

/** Has a server write one invented business with every kind of data, and returns its contents. */
export async function createSampleDatabase(databaseUrl: string) {
  const server = await startTestServer(databaseUrl);
  try {
    const business = await server.createBusiness({ email: OWNER_EMAIL, localPart: 'acme' });
    await addAccountData(server, business);
    await addCalls(server, business);
    await addMessages(server, business);
    await addTriageData(business);
    await waitForJobs(business);
    return await readBusinessContents(business.api);
  } finally {
    await server.stop();
  }
}
