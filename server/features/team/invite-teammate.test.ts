import type { TestBusiness } from '../../../test/support/test-business';
import { setUpTestServer } from '../../../test/support/test-server';
import {
  addTeammate,
  captureMailText,
  createUniqueEmail,
  inviteTeammate,
  parseInviteCode,
} from '../../../test/support/test-teammate';
import { DAY_MS } from '../../platform/time';
import { DAILY_INVITE_LIMIT } from './invite-teammate';

const server = setUpTestServer();
let business: TestBusiness;

beforeEach(async () => {
  business = await server.createBusiness();
  await business.setPlan({ plan: 'business' });
});

const sendInvite = (email = createUniqueEmail()) => business.api.inviteTeammate({ email });
const sendInvites = (count: number) => Array.from({ length: count }, () => sendInvite());

async function resendInvite({ email, memberId }: { email: string; memberId: string }) {
  return parseInviteCode(
    await captureMailText(server, email, () => business.api.resendInvite({ id: memberId })),
  );
}

test('lists a pasted address as an invited teammate', async () => {
  await sendInvite(' Jo Park <Jo.Park@Example.com> ');

  expect((await business.api.listMembers()).members).toMatchObject([
    { role: 'owner', status: 'active' },
    { role: 'teammate', status: 'invited', email: 'jo.park@example.com', displayName: 'Jo Park' },
  ]);
});

test('rejects an invite on the Solo plan', async () => {
  await business.setPlan({ plan: 'solo' });

  await expect(sendInvite()).rejects.toMatchObject({ status: 403, code: 'plan_required' });
});

test('rejects an invite from a teammate', async () => {
  const teammate = await addTeammate(server, business);

  await expect(teammate.api.inviteTeammate({ email: createUniqueEmail() })).rejects.toMatchObject({
    code: 'owner_only',
  });
});

test('rejects the address of an active member', async () => {
  await expect(sendInvite(business.email)).rejects.toMatchObject({
    code: 'already_member',
    field: 'email',
  });
});

test('rejects an address that has a pending invite', async () => {
  const { email } = await sendInvite();

  await expect(sendInvite(email)).rejects.toMatchObject({ code: 'already_invited' });
});

test('ten simultaneous invites leave five', async () => {
  const results = await Promise.allSettled(sendInvites(10));

  const errorCodes = results.flatMap((result) =>
    result.status === 'rejected' ? [result.reason.code] : [],
  );
  const { members } = await business.api.listMembers();
  expect(errorCodes).toEqual(Array(5).fill('teammate_limit'));
  expect(members.filter((member) => member.status === 'invited')).toHaveLength(5);
});

test('active teammates and pending invites share the limit', async () => {
  await addTeammate(server, business);
  await Promise.all(sendInvites(4));

  await expect(sendInvite()).rejects.toMatchObject({ status: 409, code: 'teammate_limit' });
});

test('a revoked invite no longer counts toward the limit', async () => {
  const [revokedMember] = await Promise.all(sendInvites(5));
  await business.api.removeMember({ id: revokedMember.id });

  await expect(sendInvite()).resolves.toMatchObject({ status: 'invited' });
});

test('resending invalidates the previous code', async () => {
  const invite = await inviteTeammate(server, business);
  await resendInvite(invite);

  await expect(server.api.lookUpInvite({ code: invite.code })).rejects.toMatchObject({
    code: 'invalid_invite',
  });
});

test('resending renews an expired invite', async () => {
  const invite = await inviteTeammate(server, business);
  server.clock.advanceBy(8 * DAY_MS);
  const code = await resendInvite(invite);

  await expect(server.api.lookUpInvite({ code })).resolves.toMatchObject({ email: invite.email });
});

test('cannot resend the invite of another workspace', async () => {
  const { id } = await sendInvite();
  const otherBusiness = await server.createBusiness();

  await expect(otherBusiness.api.resendInvite({ id })).rejects.toMatchObject({ status: 404 });
});

test('limits the invite mails of one day', async () => {
  const { id } = await sendInvite();
  for (let mailCount = 1; mailCount < DAILY_INVITE_LIMIT; mailCount++) {
    await business.api.resendInvite({ id });
  }

  await expect(business.api.resendInvite({ id })).rejects.toMatchObject({ status: 429 });
});
