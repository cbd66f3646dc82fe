import { once } from 'node:events';
import { WebSocket } from 'ws';
import { createCallSteps, waitForTone } from '../../../test/contracts/call-fixture';
import { connectToCarrier, setUpTestCarrier } from '../../../test/support/test-carrier';
import { waitUntil } from '../../../test/support/wait-until';
import { encodeWav } from '../audio/codecs';
import { createSilence } from '../audio/pcm';

const PARTIES = { from: '+14155550123', to: '+14155550900' };
const fixture = setUpTestCarrier({ acknowledgementTimeoutMs: 3000 });
const steps = createCallSteps(fixture);
let secondServer: ReturnType<typeof connectToCarrier> | undefined;

afterEach(async () => {
  await secondServer?.endOpenCalls();
  secondServer?.disconnect();
});

async function startSecondServer() {
  secondServer = connectToCarrier(fixture.carrier);
  // The carrier has handled the subscription once it has answered a later command.
  await secondServer.callControl.hangUp({ callId: 'unknown' });
  return secondServer;
}

function ringWithoutAcknowledgement() {
  fixture.handleEvent.mockReturnValueOnce(new Promise(() => undefined));
  return steps.ringInboundCall();
}

test('delivers each event to one of two servers', async () => {
  const { handleEvent } = await startSecondServer();
  await fixture.carrier.replayCall(PARTIES);
  fixture.disconnect();

  expect(fixture.handleEvent.mock.calls).toMatchObject([[{ type: 'incoming' }]]);
  expect(handleEvent.mock.calls).toMatchObject([[{ type: 'ended' }]]);
});

test('redelivers an event whose server disconnected before acknowledging it', async () => {
  const { callId } = await ringWithoutAcknowledgement();
  fixture.disconnect();
  const { handleEvent } = await startSecondServer();

  await waitUntil(() =>
    expect(handleEvent.mock.calls).toMatchObject([[{ type: 'incoming', callId }]]),
  );
});

test('redelivers an event that is not acknowledged in time', async () => {
  await ringWithoutAcknowledgement();

  await waitUntil(() => expect(fixture.handleEvent).toHaveBeenCalledTimes(2));
});

test('a call keeps its audio when its server disconnects, and another server can end it', async () => {
  const { callId, phoneCall } = await steps.answerInboundCall();
  fixture.disconnect();
  const { callControl, handleEvent } = await startSecondServer();
  await waitForTone(phoneCall, fixture.device.microphoneFrequencyHz);

  await callControl.hangUp({ callId });
  await waitUntil(() =>
    expect(handleEvent).toHaveBeenCalledWith({ type: 'ended', callId, reason: 'hung_up' }),
  );
});

test('replayCall resolves once the server has handled the voicemail', async () => {
  const voicemail = encodeWav(createSilence(3));
  await fixture.carrier.replayCall({ ...PARTIES, voicemail });

  expect(steps.listEvents()).toMatchObject([
    { type: 'incoming', ...PARTIES },
    { type: 'ended', recording: { content: voicemail, durationSec: 3 } },
  ]);
});

test('refuses a connection from a web page', async () => {
  const socket = new WebSocket(fixture.carrier.controlUrl, { origin: 'http://127.0.0.1' });

  await expect(once(socket, 'open')).rejects.toThrow('401');
});
