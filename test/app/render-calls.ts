import { randomUUID } from 'node:crypto';
import { CALLS_LANE, type CallParty, type CallUpdate } from '@inbox/core/contract/calls';
import { screen, waitFor } from '@testing-library/react-native';
import { PermissionStatus } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import type { SystemCallScreen } from '../../app/providers/calling';
import type { Push } from '../../app/providers/push';
import type { FakeBackendOptions } from '../stand-ins/fake-backend';
import { createFakeCalling } from '../stand-ins/fake-calling';
import { buildThread, CUSTOMER_PHONE, type ThreadOverrides } from '../stand-ins/model-builders';
import { renderScreen, startBackend } from './render-app';
import { pressButton } from './user-actions';

interface RenderCallsOptions extends FakeBackendOptions {
  systemCallScreen?: SystemCallScreen;
  push?: Push;
  items?: ThreadOverrides['items'];
}

/** Denies the next request for the microphone. */
export function denyMicrophone() {
  const denial = {
    status: PermissionStatus.DENIED,
    granted: false,
    canAskAgain: false,
    expires: 'never',
  } as const;
  jest.mocked(getRecordingPermissionsAsync).mockResolvedValueOnce(denial);
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce(denial);
}

/** Opens the Dialer with a fake calling provider, and one customer, Maria Lopez. */
export async function renderCalls(options: RenderCallsOptions = {}) {
  const { systemCallScreen, push, items, ...backendOptions } = options;
  const calling = createFakeCalling(systemCallScreen);
  const thread = buildThread({ contact: { name: 'Maria Lopez' }, items });
  const callId: string = randomUUID();
  const party: CallParty = {
    conversationId: thread.contact.id,
    address: CUSTOMER_PHONE,
    name: 'Maria Lopez',
    lastMessage: 'My sink is leaking',
    canReceiveTexts: true,
  };

  const backend = await startBackend(backendOptions);
  backend.addThread(thread);
  backend.handle('placeCall', () => ({ ticket: 'outbound-ticket', party }));
  backend.handle('answerCall', () => ({ ticket: 'inbound-ticket' }));
  backend.handle('declineCall', () => ({}));
  backend.handle('endCall', () => ({}));
  const providers = { calling: () => calling, push: push && (() => push) };
  await renderScreen(backend, 'Tabs', { screen: 'Dialer' }, { providers });
  await waitFor(() => expect(backend.hasSocket()).toBe(true));

  function sendUpdate(status: CallUpdate['status'], fields: Partial<CallUpdate> = {}) {
    const update = { callId, status, party, outcome: null, handledByMemberId: null, ...fields };
    backend.sendOnLane(CALLS_LANE, update);
  }

  async function startRing(fields?: Partial<CallUpdate>) {
    sendUpdate('ringing', fields);
    await screen.findByRole('button', { name: 'Answer' });
  }

  return {
    backend,
    calling,
    thread,
    callId,
    party,
    sendUpdate,
    startRing,
    async answerCall() {
      await startRing();
      await pressButton('Answer');
      await waitFor(() => expect(calling.join).toHaveBeenCalled());
      sendUpdate('active');
      await screen.findByRole('timer');
    },
  };
}
