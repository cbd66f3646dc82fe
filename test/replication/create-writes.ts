import { randomUUID } from 'node:crypto';
import type { Item } from '@inbox/core/models/item';
import { createApiClient } from '@inbox/dev/client/api-client';
import { LANDLINE_SUFFIX } from '@inbox/dev/stand-ins/sms-network';
import { removeTeammates } from '@inbox/server/features/team/remove-members';
import { addMilliseconds, HOUR_MS } from '@inbox/server/platform/time';
import { writeWorkspace } from '@inbox/server/platform/workspace-write';
import type { TestBusiness } from '../support/test-business';
import { createTestCall, receiveCall } from '../support/test-calls';
import { createWeek } from '../support/test-hours';
import { receiveEmail, sendEmail } from '../support/test-mail';
import type { TestServer } from '../support/test-server';
import { createUniqueEmail, inviteTeammate } from '../support/test-teammate';
import { waitUntil } from '../support/wait-until';

/** `choice` selects the write's target and values. A write first creates what it needs. */
type Writes = Record<string, (choice: number) => Promise<unknown>>;

const selectElement = <Element>(elements: Element[], choice: number) =>
  elements[choice % elements.length]!;
const selectPhone = (choice: number) => `+1415555012${choice % 4}`;
const selectEmail = (choice: number) => `customer-${choice % 4}@example.org`;
const getFutureTime = (delayMs = HOUR_MS) => addMilliseconds(new Date(), delayMs).toISOString();
/** Half of the deadlines pass during the test, so their jobs write too. */
const selectDeadline = (choice: number) => getFutureTime(selectElement([200, HOUR_MS], choice));

/** Returns an ID that is both a contact's and a conversation's. */
async function selectContactId({ api }: TestBusiness, choice: number) {
  const blocked = await api.listConversations({ filter: 'blocked' });
  const { conversations } = await api.getChanges();
  return selectElement([...conversations, ...blocked.conversations], choice).id;
}

function createMessageWrites(server: TestServer, business: TestBusiness): Writes {
  const { api } = business;
  const sendText = (to: string) => api.sendText({ id: randomUUID(), to, body: 'On my way' });

  async function sendFailingText() {
    const { id, conversationId } = await sendText(`+1415${LANDLINE_SUFFIX}`);
    await waitUntil(async () =>
      expect((await api.listItems({ id: conversationId })).items).toContainEqual(
        expect.objectContaining<Partial<Item>>({ id, status: 'failed' }),
      ),
    );
    return id;
  }

  return {
    receiveText: (choice) =>
      business.receiveText(selectElement(['Hello', 'Thanks', 'STOP', 'START', 'URGENT'], choice), {
        id: randomUUID(),
        from: selectPhone(choice),
      }),
    receiveEmail: (choice) =>
      receiveEmail(server, { from: selectEmail(choice), to: business.address }),
    sendText: (choice) => sendText(selectPhone(choice)),
    sendEmail: (choice) => sendEmail(business, { to: selectEmail(choice) }),
    scheduleEmail: (choice) =>
      sendEmail(business, { to: selectEmail(choice), sendAt: selectDeadline(choice) }),
    retryItem: async () => api.retryItem({ id: await sendFailingText() }),
    cancelFailedItem: async () => api.cancelItem({ id: await sendFailingText() }),
    async cancelItem(choice) {
      const { id } = await sendEmail(business, {
        to: selectEmail(choice),
        sendAt: getFutureTime(),
      });
      return api.cancelItem({ id });
    },
    addNote: async (choice) =>
      api.addNote({
        id: randomUUID(),
        conversationId: await selectContactId(business, choice),
        body: 'Has a dog',
      }),
    markConversationRead: async (choice) =>
      api.markConversationRead({ id: await selectContactId(business, choice) }),
    async updateConversation(choice) {
      const updates = [
        { unreadCount: 1 },
        { waitingSince: null },
        { snoozedUntil: selectDeadline(choice) },
        { assigneeId: business.memberId },
        { isUrgent: true },
      ];
      const id = await selectContactId(business, choice);
      return api.updateConversation({ id, ...selectElement(updates, choice) });
    },
  };
}

function createCallWrites(server: TestServer, business: TestBusiness): Writes {
  const { api } = business;
  const startRinging = (choice: number) =>
    receiveCall(server, business, { from: selectPhone(choice) });

  async function placeCall(choice: number) {
    const call = createTestCall(server, randomUUID());
    await api.placeCall({ id: call.id, to: selectPhone(choice) });
    return call;
  }

  return {
    missCall: async (choice) => (await startRinging(choice)).end(),
    receiveVoicemail: async (choice) => (await startRinging(choice)).leaveVoicemail('Call me'),
    declineCall: async (choice) => api.declineCall({ id: (await startRinging(choice)).id }),
    async answerCall(choice) {
      const call = await startRinging(choice);
      await api.answerCall({ id: call.id });
      await call.connect();
      await call.end();
    },
    placeCall: async (choice) => (await placeCall(choice)).connect(),
    endCall: async (choice) => api.endCall({ id: (await placeCall(choice)).id }),
  };
}

function createContactWrites(server: TestServer, business: TestBusiness): Writes {
  const { api } = business;
  const selectId = (choice: number) => selectContactId(business, choice);

  async function createSuggestion(choice: number) {
    const address = selectPhone(choice);
    await business.receiveText('Hello', { id: randomUUID(), from: address });
    await receiveEmail(server, {
      from: createUniqueEmail(),
      to: business.address,
      text: `Call me on ${address}`,
    });
    return { id: (await business.getNewestConversation()).id, address };
  }

  return {
    createContact: (choice) =>
      api.createContact({ name: `Jo ${choice}`, emails: [createUniqueEmail()] }),
    async updateContact(choice) {
      const updates = [
        { name: `Jo ${choice}` },
        { note: 'Gate code 12' },
        { emails: [createUniqueEmail()] },
      ];
      return api.updateContact({ id: await selectId(choice), ...selectElement(updates, choice) });
    },
    deleteContact: async (choice) => api.deleteContact({ id: await selectId(choice) }),
    mergeContacts: async (choice) =>
      api.mergeContacts({
        id: await selectId(choice),
        otherContactIds: [await selectId(choice + 1)],
      }),
    acceptMergeSuggestion: async (choice) =>
      api.acceptMergeSuggestion(await createSuggestion(choice)),
    dismissMergeSuggestion: async (choice) =>
      api.dismissMergeSuggestion(await createSuggestion(choice)),
    blockAddress: (choice) => api.blockAddress({ address: selectEmail(choice) }),
    setContactBlocked: async (choice) =>
      api.setContactBlocked({ id: await selectId(choice), isBlocked: choice % 3 === 0 }),
  };
}

function createSettingWrites(server: TestServer, { api }: TestBusiness): Writes {
  const addAddress = () => api.addAddress({ localPart: `jobs-${randomUUID().slice(0, 8)}` });
  const addDomain = () => api.addDomain({ name: `${randomUUID()}.example.com` });

  async function putSavedReply() {
    const id = randomUUID();
    await api.putSavedReply({ id, title: 'Late', body: 'Running late.' });
    return id;
  }

  async function checkDomain() {
    const { id, dnsRecords } = await addDomain();
    dnsRecords.forEach(server.dnsServer.publishRecord);
    await api.checkDomain({ id });
    await api.addAddress({ localPart: 'jobs', domainId: id });
    return id;
  }

  return {
    updateWorkspace: (choice) => api.updateWorkspace({ name: `Acme ${choice}` }),
    updateBusinessHours: (choice) =>
      api.updateBusinessHours({
        days: createWeek({ open: choice % 2 === 0 }),
        ringOutsideHours: true,
        missedCallTextEnabled: true,
        urgentEnabled: true,
      }),
    startBusyPeriod: () => api.startBusyPeriod({ until: getFutureTime() }),
    endBusyPeriod: () => api.endBusyPeriod(),
    dismissWaitingCustomers: () => api.dismissWaitingCustomers(),
    updateSignature: (choice) => api.updateSignature({ name: `Pat ${choice}`, text: 'Acme' }),
    putSavedReply,
    moveSavedReply: async () => api.moveSavedReply({ id: await putSavedReply(), position: 0 }),
    deleteSavedReply: async () => api.deleteSavedReply({ id: await putSavedReply() }),
    addAddress,
    removeAddress: async () => api.removeAddress({ id: (await addAddress()).id }),
    addDomain,
    checkDomain,
    removeDomain: async () => api.removeDomain({ id: await checkDomain() }),
  };
}

function createTeamWrites(server: TestServer, business: TestBusiness): Writes {
  const { api, password, workspaceId } = business;
  const createInvite = () => inviteTeammate(server, business);
  return {
    inviteTeammate: createInvite,
    resendInvite: async () => api.resendInvite({ id: (await createInvite()).memberId }),
    removeMember: async () => api.removeMember({ id: (await createInvite()).memberId }),
    updateDisplayName: (choice) => api.updateDisplayName({ displayName: `Pat ${choice}` }),
    async joinTeam(choice) {
      const { code, memberId } = await createInvite();
      await server.api.joinTeam({ code, password });
      return api.updateConversation({
        id: await selectContactId(business, choice),
        assigneeId: memberId,
      });
    },
    async acceptInvite() {
      const { code, email } = await createInvite();
      const { token } = await server.api.signUp({ email, password });
      return createApiClient(server.origin, token).acceptInvite({ code });
    },
    removeTeammates: () =>
      writeWorkspace(server.context, workspaceId, (write) =>
        removeTeammates(server.context, write),
      ),
  };
}

/** Returns every write that changes replicated data, by route name where it has a route. */
export function createWrites(server: TestServer, business: TestBusiness): Writes {
  return {
    ...createMessageWrites(server, business),
    ...createCallWrites(server, business),
    ...createContactWrites(server, business),
    ...createSettingWrites(server, business),
    ...createTeamWrites(server, business),
  };
}
