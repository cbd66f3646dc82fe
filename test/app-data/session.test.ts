import { randomUUID } from 'node:crypto';
import { api } from '../../app/data/api/api';
import { draftChanged } from '../../app/data/drafts/drafts-slice';
import { FakeApiError } from '../stand-ins/fake-backend';
import { createFakePlatform } from '../stand-ins/fake-platform';
import {
  buildAccount,
  buildMember,
  CUSTOMER_PHONE,
  WORKSPACE_ID,
} from '../stand-ins/model-builders';
import { waitUntil } from '../support/wait-until';
import { startBackend, startRuntime, startSignedInRuntime } from './test-runtime';

async function expireSessionWithQueuedText() {
  const app = await startSignedInRuntime();
  app.setOnline(false);
  app.runtime.outbox.sendMessage({ kind: 'sms', to: CUSTOMER_PHONE, body: 'On my way' });
  app.backend.setSessionValid(false);
  app.setOnline(true);
  await app.runtime.waitForStatus('signedOut');
  app.backend.setSessionValid(true);
  return app;
}

describe('start-up', () => {
  it('is unreachable without a server or a cached session, until a retry succeeds', async () => {
    const backend = await startBackend();
    backend.setReachable(false);
    const runtime = startRuntime(backend.apiUrl, createFakePlatform());
    await runtime.waitForStatus('unreachable');

    backend.setReachable(true);
    await runtime.catchUp();

    expect(runtime.getStatus()).toBe('signedOut');
  });

  it('has the cached inbox before any response', async () => {
    const { backend, platform, runtime } = await startSignedInRuntime();
    const { conversation } = backend.addThread();
    await runtime.catchUp();
    runtime.stop();

    const restartedRuntime = startRuntime(backend.apiUrl, platform);

    expect(restartedRuntime.getStatus()).toBe('signedIn');
    expect(Object.keys(restartedRuntime.getState().replica.conversations)).toEqual([
      conversation.id,
    ]);
  });

  it('keeps the token out of the key-value storage', async () => {
    const { backend, platform, runtime } = await startSignedInRuntime();
    runtime.stop();

    expect([...platform.records.values()].join()).not.toContain(backend.token);
  });
});

describe('mutations', () => {
  it('end onboarding once the account has a membership', async () => {
    const backend = await startBackend({ account: { membership: null } });
    backend.handle('createWorkspace', () => {
      backend.data.account = buildAccount();
      return backend.data.business;
    });
    const runtime = startRuntime(backend.apiUrl, createFakePlatform({ token: backend.token }));
    await runtime.waitForStatus('onboarding');

    const input = { name: 'Acme', localPart: 'acme', timeZone: 'UTC' };
    await runtime.store.dispatch(api.endpoints.createWorkspace.initiate(input));

    expect(runtime.getStatus()).toBe('signedIn');
  });

  it('reject with the status, sentence and field of the server', async () => {
    const { backend, runtime } = await startSignedInRuntime();
    const body = { code: 'invalid_input', message: 'That name is taken.', field: 'name' };
    backend.handle('updateWorkspace', () => {
      throw new FakeApiError(400, body);
    });

    const result = await runtime.store.dispatch(api.endpoints.updateWorkspace.initiate({}));

    expect(result.error).toEqual({ status: 400, ...body });
  });

  it('reject with code "offline" without a connection', async () => {
    const { runtime, setOnline } = await startSignedInRuntime();
    setOnline(false);

    const result = await runtime.store.dispatch(api.endpoints.updateWorkspace.initiate({}));

    expect(result.error).toMatchObject({ status: 0, code: 'offline' });
  });
});

describe('an expired session', () => {
  it('sends the queued text after the same member signs in again', async () => {
    const { backend, runtime } = await expireSessionWithQueuedText();

    await runtime.session.startSession('second-token');

    await waitUntil(() =>
      expect(backend.listRequests('sendText')).toMatchObject([{ body: 'On my way' }]),
    );
  });

  it('clears the cached files', async () => {
    const { backend, platform, runtime } = await startSignedInRuntime();
    platform.cachedFileNames.add('photo.jpg');

    backend.setSessionValid(false);
    await runtime.waitForStatus('signedOut');

    expect(platform.cachedFileNames.size).toBe(0);
  });

  it('discards the queued text, with a toast, after another member signs in', async () => {
    const { backend, platform, runtime } = await expireSessionWithQueuedText();
    const memberId = randomUUID();
    backend.data.account = buildAccount({ membership: { memberId, workspaceId: WORKSPACE_ID } });
    backend.updateBusiness({ members: [buildMember({ id: memberId })] });

    await runtime.session.startSession('second-token');

    expect(runtime.getState().outbox).toEqual([]);
    expect(backend.listRequests('sendText')).toEqual([]);
    expect(platform.toasts).toMatchObject([{ title: 'Unsent messages removed' }]);
  });
});

describe('sign-out', () => {
  it('wipes the token, cache, outbox, drafts and files while offline', async () => {
    const { backend, platform, runtime, setOnline } = await startSignedInRuntime();
    backend.addThread({ items: [{ body: 'private' }] });
    await runtime.catchUp();
    setOnline(false);
    const file = { uri: 'file:///quote.pdf', name: 'quote.pdf', contentType: 'application/pdf' };
    const attachments = [await runtime.outbox.importAttachment(file)];
    runtime.outbox.sendMessage({ kind: 'sms', to: CUSTOMER_PHONE, body: 'private', attachments });
    runtime.store.dispatch(
      draftChanged({ key: 'new', channel: 'sms', changes: { body: 'private' } }),
    );

    await runtime.session.signOut();

    expect(platform.tokenStore.readToken()).toBeNull();
    expect([...platform.records.values()].join()).not.toMatch(/private|Acme|rosa/);
    expect(platform.files.size).toBe(0);
  });

  it('drops a response that arrives afterwards', async () => {
    const { backend, runtime } = await startSignedInRuntime();
    backend.handle('getChanges', async () => {
      await runtime.session.signOut();
      return backend.getChanges(undefined);
    });

    await runtime.catchUp();

    expect(runtime.getState().replica.business).toBeNull();
    expect(runtime.getStatus()).toBe('signedOut');
  });
});
