import { randomUUID } from 'node:crypto';
import type { InboundSmsRecord } from '@inbox/core/contract/sms-callbacks';
import type { ServerMessage } from '@inbox/core/contract/socket';
import { onboardBusiness, type BusinessDetails } from '@inbox/dev/client/onboard-business';
import { connectSocket } from '@inbox/dev/client/socket-client';
import type { Stack } from '@inbox/dev/server/start-stack';
import { listAllNumbers } from '@inbox/dev/stand-ins/number-supply';
import type { Row } from '@inbox/server/platform/db/database';
import { markBusinessChanged, writeWorkspace } from '@inbox/server/platform/workspace-write';

export const TEST_PASSWORD = 'copper-elbow-joint';
export const CUSTOMER_PHONE = '+14155550123';
export const OTHER_CUSTOMER_PHONE = '+14155550124';

/** Opens a socket that records every message it receives. */
export async function connectRecordingSocket(origin: string, token: string) {
  const messages: ServerMessage[] = [];
  const socket = await connectSocket(origin, token, (message) => messages.push(message));
  const listLanePayloads = (lane: string) =>
    messages.flatMap((message) =>
      message.type === 'lane' && message.lane === lane ? [message.payload] : [],
    );
  return { ...socket, messages, listLanePayloads };
}

async function createTestBusiness(stack: Stack, details: BusinessDetails) {
  const business = await onboardBusiness(stack.origin, details);
  const { api, number, token } = business;
  const { membership, deviceId, userId } = await api.getAccount();
  const { workspaceId, memberId } = membership!;

  async function getNewestConversation() {
    const { conversations } = await api.listConversations();
    return conversations[0]!;
  }

  return {
    ...business,
    workspaceId,
    memberId,
    userId,
    deviceId,
    getNewestConversation,
    /** Returns the items of the newest conversation, oldest first. */
    async listNewestItems() {
      const { items } = await api.listItems({ id: (await getNewestConversation()).id });
      return items;
    },
    receiveText: (body: string, record: Partial<InboundSmsRecord> = {}) =>
      stack.smsNetwork.postInboundText({
        from: CUSTOMER_PHONE,
        to: number,
        body,
        received_at: stack.server.context.clock.now().toISOString(),
        ...record,
      }),
    sendText: (body: string, input: Partial<Parameters<typeof api.sendText>[0]> = {}) =>
      api.sendText({ id: randomUUID(), to: CUSTOMER_PHONE, body, ...input }),
    /** Returns the texts that reached customers from this business. */
    listSentTexts: () => stack.smsNetwork.sentTexts.filter((text) => text.from === number),
    connectSocket: () => connectRecordingSocket(stack.origin, token),
    /** Writes the plan directly, without billing's side effects. */
    setPlan: (plan: Partial<Pick<Row<'workspaces'>, 'plan' | 'planStatus'>>) =>
      writeWorkspace(stack.server.context, workspaceId, async (write) => {
        await write.tx.updateTable('workspaces').set(plan).where('id', '=', workspaceId).execute();
        await markBusinessChanged(write);
      }),
  };
}

export type TestBusiness = Awaited<ReturnType<typeof createTestBusiness>>;

/** Returns a function that onboards a new business through the API on each call. */
export function createBusinessFactory(stack: Stack) {
  const unusedNumbers = listAllNumbers();
  return (details: Partial<BusinessDetails> = {}) => {
    const suffix = randomUUID().slice(0, 8);
    return createTestBusiness(stack, {
      email: `owner@${suffix}.example.com`,
      password: TEST_PASSWORD,
      name: 'Acme Plumbing',
      localPart: `acme-${suffix}`,
      timeZone: 'America/New_York',
      number: unusedNumbers.shift()!,
      ...details,
    });
  };
}
