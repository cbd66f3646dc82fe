import { randomUUID } from 'node:crypto';
import { createApiClient } from '@inbox/dev/client/api-client';
import type { Stack } from '@inbox/dev/server/start-stack';
import PostalMime from 'postal-mime';
import { connectRecordingSocket, TEST_PASSWORD, type TestBusiness } from './test-business';
import { waitUntil } from './wait-until';

type MailingServer = Pick<Stack, 'origin' | 'mailCatcher'>;

export const createUniqueEmail = () => `sam.lee@${randomUUID().slice(0, 8)}.example.com`;

/** Runs `action`, and returns the text of the next mail that the server sends to `email`. */
export async function captureMailText(
  server: MailingServer,
  email: string,
  action: () => Promise<unknown>,
) {
  const startIndex = server.mailCatcher.messages.length;
  await action();
  const { raw } = await waitUntil(() => {
    const mail = server.mailCatcher.messages
      .slice(startIndex)
      .find(({ envelopeTo }) => envelopeTo.includes(email));
    if (!mail) throw new Error(`No mail was sent to ${email}`);
    return mail;
  });
  return (await PostalMime.parse(raw)).text!;
}

export const parseInviteCode = (mailText: string) => /^\w{4}-\w{4}-\w{4}$/m.exec(mailText)![0];

/** Invites `email` and reads the code from the mail. `business` must be on the Business plan. */
export async function inviteTeammate(
  server: MailingServer,
  business: TestBusiness,
  email = createUniqueEmail(),
) {
  const mailText = await captureMailText(server, email, () =>
    business.api.inviteTeammate({ email }),
  );
  const { members } = await business.api.listMembers();
  return {
    email,
    memberId: members.find((member) => member.email === email)!.id,
    code: parseInviteCode(mailText),
    link: /^http\S+/m.exec(mailText)![0],
  };
}

/** Puts `business` on the Business plan and adds a signed-in teammate through the API. */
export async function addTeammate(
  server: MailingServer,
  business: TestBusiness,
  details: { email?: string; displayName?: string } = {},
) {
  await business.setPlan({ plan: 'business' });
  const { email, code, memberId } = await inviteTeammate(server, business, details.email);
  const password = TEST_PASSWORD;
  const { token } = await createApiClient(server.origin).joinTeam({
    code,
    password,
    displayName: details.displayName,
  });
  const api = createApiClient(server.origin, token);
  const { userId, deviceId } = await api.getAccount();
  const connectSocket = () => connectRecordingSocket(server.origin, token);
  return { email, password, token, api, memberId, userId, deviceId, connectSocket };
}

export type TestTeammate = Awaited<ReturnType<typeof addTeammate>>;
