import { act, waitFor } from '@testing-library/react-native';
import { renderComponent, startBackend } from '../../test/app/render-app';
import type { FakeBackend } from '../../test/stand-ins/fake-backend';
import { CUSTOMER_PHONE } from '../../test/stand-ins/model-builders';
import { api, useDraft, useTimeline, useVisibleConversation } from '.';

async function renderDataHook<Result>(backend: FakeBackend, useResult: () => Result) {
  const onRender = jest.fn<void, [Result]>();
  function HookCaller() {
    onRender(useResult());
    return null;
  }
  const app = await renderComponent(backend, <HookCaller />);
  await waitFor(() => expect(backend.hasSocket()).toBe(true));
  return { ...app, getResult: () => onRender.mock.lastCall![0] };
}

it('refetches a query after a change from another device', async () => {
  const backend = await startBackend();
  const { getResult } = await renderDataHook(backend, () => api.useGetAccountQuery({}));
  await waitFor(() => expect(getResult().isSuccess).toBe(true));

  backend.data.account.email = 'new@example.com';
  backend.updateBusiness({});

  await waitFor(() => expect(getResult().data?.email).toBe('new@example.com'));
});

it('reports a conversation that does not exist as not found', async () => {
  const conversationId = '00000000-0000-4000-8000-00000000dead';

  const { getResult } = await renderDataHook(await startBackend(), () =>
    useTimeline({ conversationId }),
  );

  await waitFor(() => expect(getResult().status).toBe('notFound'));
});

it('keeps a draft when its address gets a conversation', async () => {
  const backend = await startBackend();
  const { getResult } = await renderDataHook(backend, () => {
    const { conversationId } = useTimeline({ address: CUSTOMER_PHONE });
    return { conversationId, ...useDraft(conversationId ?? CUSTOMER_PHONE, 'sms') };
  });
  act(() => getResult().updateDraft({ body: 'Half a thought' }));

  const { conversation } = backend.addThread();

  await waitFor(() => expect(getResult().conversationId).toBe(conversation.id));
  expect(getResult().draft.body).toBe('Half a thought');
});

describe('a visible conversation', () => {
  async function showConversation() {
    const backend = await startBackend();
    const { contact, conversation } = backend.addThread({ conversation: { unreadCount: 1 } });
    const app = await renderDataHook(backend, () => useVisibleConversation(contact.id));
    const getReadRequestCount = () => backend.listRequests('markConversationRead').length;
    await waitFor(() => expect(getReadRequestCount()).toBe(1));
    const receiveText = () => backend.addThread({ contact, conversation: { unreadCount: 1 } });
    /** The first pull renders the change, and the second follows any request that it caused. */
    async function settleRequests() {
      await act(app.runtime.catchUp);
      await act(app.runtime.catchUp);
    }
    return { ...app, backend, conversation, getReadRequestCount, receiveText, settleRequests };
  }

  it('is marked read again on an arrival', async () => {
    const { receiveText, getReadRequestCount } = await showConversation();

    receiveText();

    await waitFor(() => expect(getReadRequestCount()).toBe(2));
  });

  it('stays unread on an arrival in the background', async () => {
    const { platform, receiveText, getReadRequestCount, settleRequests } = await showConversation();
    act(() => platform.setForeground(false));

    receiveText();
    await settleRequests();

    expect(getReadRequestCount()).toBe(1);
  });

  it('stays unread after Mark unread', async () => {
    const { backend, conversation, getReadRequestCount, settleRequests } = await showConversation();

    backend.publish({ conversations: [{ ...conversation, unreadCount: 1 }] });
    await settleRequests();

    expect(getReadRequestCount()).toBe(1);
  });
});
