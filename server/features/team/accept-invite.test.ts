import { createApiClient } from '@inbox/dev/client/api-client';
import { TEST_PASSWORD, type TestBusiness } from '../../../test/support/test-business';
import { setUpTestServer } from '../../../test/support/test-server';
import { createUniqueEmail, inviteTeammate } from '../../../test/support/test-teammate';
import { DAY_MS, HOUR_MS } from '../../platform/time';

const server = setUpTestServer();
let business: TestBusiness;
let invite: Awaited<ReturnType<typeof inviteTeammate>>;

async function createBusinessOnBusinessPlan(name: string) {
  const createdBusiness = await server.createBusiness({ name });
  await createdBusiness.setPlan({ plan: 'business' });
  return createdBusiness;
}

beforeEach(async () => {
  await server.context.db.deleteFrom('quotas').execute();
  business = await createBusinessOnBusinessPlan('Acme <b>Plumbing</b>');
  invite = await inviteTeammate(server, business);
});

const joinTeam = (input = {}) =>
  server.api.joinTeam({ code: invite.code, password: TEST_PASSWORD, ...input });

async function signUp(email: string) {
  const { token } = await server.api.signUp({ email, password: TEST_PASSWORD });
  return createApiClient(server.origin, token);
}

async function getInvitedMember() {
  const { members } = await business.api.listMembers();
  return members.find((member) => member.id === invite.memberId);
}

async function countFulfilled(promises: Promise<unknown>[]) {
  return (await Promise.allSettled(promises)).filter(({ status }) => status === 'fulfilled').length;
}

describe('an invitee without an account', () => {
  test('sets a password and is signed in to the workspace', async () => {
    const { token } = await joinTeam();

    expect(await createApiClient(server.origin, token).getAccount()).toMatchObject({
      email: invite.email,
      membership: { workspaceId: business.workspaceId, memberId: invite.memberId },
    });
  });

  test('chooses a display name', async () => {
    await joinTeam({ displayName: ' Sammy ' });

    expect(await getInvitedMember()).toMatchObject({ status: 'active', displayName: 'Sammy' });
  });

  test('keeps the code when the password is rejected', async () => {
    await expect(joinTeam({ password: 'password123' })).rejects.toMatchObject({
      field: 'password',
    });

    await expect(joinTeam()).resolves.toHaveProperty('token');
  });
});

describe('an invitee with an account', () => {
  test('joins with the password of that account', async () => {
    const { userId } = await (await signUp(invite.email)).getAccount();
    await joinTeam();

    expect(await getInvitedMember()).toMatchObject({ status: 'active', userId });
  });

  test('cannot join with another password', async () => {
    await signUp(invite.email);

    await expect(joinTeam({ password: 'brass-ball-valve' })).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  test('is not a member until the code proves the address', async () => {
    const api = await signUp(invite.email);

    expect((await api.getAccount()).membership).toBeNull();
  });

  test('accepts while signed in', async () => {
    const api = await signUp(invite.email);
    await api.acceptInvite({ code: invite.code });

    expect((await api.getAccount()).membership?.workspaceId).toBe(business.workspaceId);
  });

  test('joins only one of two workspaces at once', async () => {
    const api = await signUp(invite.email);
    const otherInvite = await inviteTeammate(
      server,
      await createBusinessOnBusinessPlan('Other'),
      invite.email,
    );

    const results = await Promise.allSettled(
      [invite, otherInvite].map(({ code }) => api.acceptInvite({ code })),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'has_workspace' } },
    ]);
  });
});

describe('an invite code', () => {
  test.each([
    ['in lower case', () => invite.code.toLowerCase()],
    ['with spaces', () => ` ${invite.code.replaceAll('-', ' ')}\n`],
    ['with letters for 0 and 1', () => invite.code.replaceAll('0', 'O').replaceAll('1', 'l')],
    ['as the whole link', () => invite.link],
  ])('is accepted %s', async (_, getTypedCode) => {
    expect(await server.api.lookUpInvite({ code: getTypedCode() })).toEqual({
      businessName: business.name,
      email: invite.email,
      displayName: 'Sam Lee',
      hasAccount: false,
    });
  });

  test('is rejected for a user with another address', async () => {
    const api = await signUp(createUniqueEmail());

    await expect(api.acceptInvite({ code: invite.code })).rejects.toMatchObject({
      code: 'wrong_account',
    });
  });

  test('works once among simultaneous requests', async () => {
    expect(await countFulfilled([joinTeam(), joinTeam(), joinTeam()])).toBe(1);
  });

  test('works until the end of the seventh day', async () => {
    server.clock.advanceBy(7 * DAY_MS - HOUR_MS);

    await expect(joinTeam()).resolves.toHaveProperty('token');
  });

  test('expires after seven days', async () => {
    server.clock.advanceBy(7 * DAY_MS);

    await expect(joinTeam()).rejects.toMatchObject({ code: 'invite_expired', field: 'code' });
  });

  test('is rejected once the invite is revoked', async () => {
    await business.api.removeMember({ id: invite.memberId });

    await expect(joinTeam()).rejects.toMatchObject({ code: 'invalid_invite' });
  });

  test('is throttled after 20 wrong codes', async () => {
    await Promise.allSettled(
      Array.from({ length: 20 }, () => joinTeam({ code: 'AAAA-AAAA-AAAA' })),
    );

    await expect(joinTeam()).rejects.toMatchObject({ status: 429 });
  });
});

describe('the invite page', () => {
  const fetchPage = async () => (await fetch(invite.link)).text();

  test('shows the code and links to the app', async () => {
    const html = await fetchPage();

    expect(html).toContain(`>${invite.code}</code>`);
    expect(html).toContain(`href="businessphoneinbox://join?code=${invite.code}"`);
  });

  test('escapes the business name', async () => {
    expect(await fetchPage()).toContain('<h1>Join Acme &lt;b&gt;Plumbing&lt;/b&gt;</h1>');
  });

  test('does not spend the code', async () => {
    await fetchPage();

    await expect(joinTeam()).resolves.toHaveProperty('token');
  });

  test('explains a truncated link', async () => {
    const response = await fetch(invite.link.slice(0, -3));

    expect(await response.text()).toContain('Part of the link is missing.');
  });

  test('explains an expired invite', async () => {
    server.clock.advanceBy(7 * DAY_MS);

    expect(await fetchPage()).toContain('That invite has expired.');
  });
});
