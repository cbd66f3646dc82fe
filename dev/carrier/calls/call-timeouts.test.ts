import { createCallSteps } from '../../../test/contracts/call-fixture';
import { openRawSipClient } from '../../../test/support/raw-sip-client';
import { setUpTestCarrier } from '../../../test/support/test-carrier';

describe('an unresponsive party', () => {
  const PEER_TIMEOUT_MS = 3000;
  const fixture = setUpTestCarrier({ peerTimeoutMs: PEER_TIMEOUT_MS });
  const steps = createCallSteps(fixture);

  test('a device that stops sending ends the call', async () => {
    const { phoneCall } = await steps.answerInboundCall();
    fixture.device.suspend();

    expect(await steps.waitForEndReason()).toBe('device_left');
    expect(await phoneCall.ended).toBe('remote_hung_up');
  });

  test('a caller that stops responding ends the call', async () => {
    const client = await openRawSipClient(fixture.carrier.sipPort);
    client.sendRequest('INVITE', { sdp: client.formatSdp() });
    const { callId } = await steps.waitForEvent('incoming');
    await steps.sendToVoicemail(callId);

    expect(await steps.waitForEndReason().finally(client.close)).toBe('remote_hung_up');
  });

  test('a caller that sends no audio stays connected while it answers OPTIONS', async () => {
    const { phoneCall } = await steps.answerInboundCall();
    await phoneCall.recordAudio(PEER_TIMEOUT_MS / 1000 + 1);

    expect(steps.listEvents().at(-1)?.type).toBe('answered');
  });
});

describe('a call that nobody answers', () => {
  const fixture = setUpTestCarrier({ ringTimeoutMs: 1000 });
  const steps = createCallSteps(fixture);

  test('an outbound call ends as "no_answer" and the phone stops ringing', async () => {
    const { phoneCall } = await steps.ringOutboundCall();

    expect(await steps.waitForEndReason()).toBe('no_answer');
    expect(await phoneCall.ended).toBe('remote_hung_up');
  });

  test('an inbound call that no server routes is rejected', async () => {
    const { phoneCall } = await steps.ringInboundCall();

    expect(await phoneCall.ended).toBe('no_answer');
  });
});

describe('a ticket that no device uses', () => {
  const fixture = setUpTestCarrier({ joinTimeoutMs: 100 });
  const steps = createCallSteps(fixture);

  test('fails an inbound call', async () => {
    const { phoneCall } = await steps.admitInboundCall();

    expect(await steps.waitForEndReason()).toBe('failed');
    expect(await phoneCall.ended).toBe('no_answer');
  });

  test('fails an outbound call', async () => {
    await steps.placeOutboundCall();

    expect(await steps.waitForEndReason()).toBe('failed');
  });
});
