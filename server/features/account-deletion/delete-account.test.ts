import { randomUUID } from 'node:crypto';
import { UNAUTHORIZED_CLOSE_CODE } from '@inbox/core/contract/socket';
import { createApiClient } from '@inbox/dev/client/api-client';
import { submitCheckout } from '@inbox/dev/stand-ins/payments/subscribe-business';
import { listTablesContaining } from '../../../test/support/list-tables-containing';
import { TEST_PASSWORD } from '../../../test/support/test-business';
import { receiveCall } from '../../../test/support/test-calls';
import { addVerifiedDomain, receiveEmail } from '../../../test/support/test-mail';
import { setUpTestServer } from '../../../test/support/test-server';
import { createSubscriber, type TestSubscriber } from '../../../test/support/test-subscriber';
import { addTeammate, inviteTeammate } from '../../../test/support/test-teammate';
import { waitUntil } from '../../../test/support/wait-until';
import { signInToWebAccount } from '../../../test/support/web-account-client';
import { eraseWorkspace } from './erase-workspace';

const server = setUpTestServer();
const password = TEST_PASSWORD;
let business: TestSubscriber;

beforeEach(async () => {
  business = await createSubscriber(server);
});

const waitUntilErased = () =>
  waitUntil(async () =>
    expect(await listTablesContaining(server.context.db, [business.workspaceId])).toEqual([]),
  );

async function deleteBusiness() {
  await business.api.deleteAccount({ password });
  await waitUntilErased();
}

describe('deletion by the owner', () => {
  test('needs the right password', async () => {
    await expect(business.api.deleteAccount({ password: 'wrong-password' })).rejects.toMatchObject({
      status: 400,
      field: 'password',
    });
  });

  test('leaves no row of the business in any table', async () => {
    const [customerPhone, customerEmail] = ['+12125550177', 'erased.customer@example.com'];
    await business.subscribeTo('business');
    const teammate = await addTeammate(server, business);
    const invite = await inviteTeammate(server, business);
    const domain = await addVerifiedDomain(server, business, 'erased-plumbing.com');
    await business.api.addAddress({ localPart: 'hello', domainId: domain.id });
    await signInToWebAccount(server.origin, business);
    await receiveCall(server, business);
    await business.receiveText('Hello', { from: customerPhone });
    await receiveEmail(server, { from: customerEmail, to: business.address });
    const file = await business.api.uploadFile({ name: 'quote.txt', content: Buffer.from('$80') });
    const text = await business.sendText('On my way', { to: customerPhone });
    const email = await business.api.sendEmail({
      id: randomUUID(),
      to: customerEmail,
      subject: 'Quote',
      body: '',
      attachmentIds: [file.id],
    });
    const identifiers = [
      business.userId,
      business.email,
      teammate.memberId,
      invite.memberId,
      domain.name,
      customerPhone,
      customerEmail,
      file.id,
      text.id,
      text.conversationId,
      email.id,
    ];
    expect(await listTablesContaining(server.context.db, identifiers)).toEqual(
      expect.arrayContaining(['contacts', 'files', 'items', 'members', 'users', 'web_sessions']),
    );

    await deleteBusiness();

    expect(await listTablesContaining(server.context.db, identifiers)).toEqual([]);
  });

  test('leaves other businesses intact', async () => {
    const otherBusiness = await server.createBusiness();
    await Promise.all([business.receiveText('Erased'), otherBusiness.receiveText('Kept')]);
    await deleteBusiness();

    expect(await otherBusiness.listNewestItems()).toMatchObject([{ body: 'Kept' }]);
  });

  test('closes the sockets of all members', async () => {
    const teammate = await addTeammate(server, business);
    const sockets = [await business.connectSocket(), await teammate.connectSocket()];
    await business.api.deleteAccount({ password });

    expect(await Promise.all(sockets.map((socket) => socket.closed))).toEqual([
      UNAUTHORIZED_CLOSE_CODE,
      UNAUTHORIZED_CLOSE_CODE,
    ]);
  });

  test('hangs up a call in progress', async () => {
    const call = await receiveCall(server, business);
    await business.api.deleteAccount({ password });

    expect(await call.waitForCommand('hangUp')).toMatchObject({ callId: call.id });
  });

  test('prevents signing in', async () => {
    await business.api.deleteAccount({ password });

    await expect(server.api.signIn({ email: business.email, password })).rejects.toMatchObject({
      status: 401,
    });
  });

  test('frees the sign-in email at once', async () => {
    await business.api.deleteAccount({ password });

    await expect(server.api.signUp({ email: business.email, password })).resolves.toHaveProperty(
      'token',
    );
  });

  test('releases the number at once', async () => {
    await business.api.deleteAccount({ password });

    await expect(business.receiveText('Hello')).rejects.toMatchObject({ status: 404 });
  });

  test('keeps the released number from other businesses', async () => {
    await deleteBusiness();

    await expect(server.createBusiness({ number: business.number })).rejects.toMatchObject({
      code: 'number_taken',
    });
  });

  test('stops receiving email at once', async () => {
    await business.api.deleteAccount({ password });

    await expect(receiveEmail(server, { to: business.address })).rejects.toMatchObject({
      responseCode: 550,
    });
  });

  test('retires the free address for good', async () => {
    await deleteBusiness();

    await expect(server.createBusiness({ localPart: business.localPart })).rejects.toMatchObject({
      code: 'address_taken',
    });
  });

  test('cancels the subscription with the provider', async () => {
    await business.subscribeTo('solo');
    const { providerRef } = await business.getSubscription();
    await business.api.deleteAccount({ password });

    await waitUntil(() => expect(server.paymentService.declinedRefs).toContain(providerRef));
  });

  test('closes a checkout that is still open', async () => {
    const checkoutUrl = await business.startCheckout('solo');
    const closeSpy = jest.spyOn(server.paymentService.payments, 'closeCheckout');
    await business.api.deleteAccount({ password });
    await waitUntil(() => expect(closeSpy).toHaveBeenCalled());
    await submitCheckout(checkoutUrl, 'approve');

    expect(business.listChargedCents()).toEqual([]);
  });

  test('works on the web while the plan is canceled', async () => {
    await business.runDailyBillingAfterDays(14);
    const client = await signInToWebAccount(server.origin, business);
    await client.submitForm('/account/delete', { password });

    await waitUntilErased();
  });
});

describe('erasure', () => {
  test('continues in the job queue after one batch', async () => {
    for (let index = 0; index < 51; index += 1) {
      await business.api.uploadFile({ name: 'note.txt', content: Buffer.from('Note') });
    }
    await business.api.deleteAccount({ password });

    await waitUntilErased();
  });

  test('can be repeated after it has finished', async () => {
    await deleteBusiness();

    await expect(eraseWorkspace(server.context.db, business.workspaceId)).resolves.toBeUndefined();
  });
});

describe('deletion by a teammate', () => {
  test('deletes their own user', async () => {
    const teammate = await addTeammate(server, business);
    await teammate.api.deleteAccount({ password });

    expect(await listTablesContaining(server.context.db, [teammate.userId])).toEqual([]);
  });

  test('leaves the business, which keeps their name for past replies', async () => {
    const teammate = await addTeammate(server, business, { displayName: 'Sam' });
    await teammate.api.deleteAccount({ password });

    expect((await business.api.listMembers()).members).toMatchObject([
      { role: 'owner', status: 'active' },
      { displayName: 'Sam', status: 'removed' },
    ]);
  });
});

test('a user who stopped onboarding after reserving a number can be deleted', async () => {
  const { token } = await server.api.signUp({ email: 'undecided@example.com', password });
  const api = createApiClient(server.origin, token);
  await api.reserveNumber({ e164: '+18885550999' });
  await api.deleteAccount({ password });

  expect(await listTablesContaining(server.context.db, ['undecided@example.com'])).toEqual([]);
});
