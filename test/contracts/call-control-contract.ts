import { measureRms, SAMPLE_RATE_HZ } from '@inbox/dev/carrier/audio/pcm';
import { normalizeSender, WITHHELD_ADDRESS } from '@inbox/core/rules/phone-numbers';
import { createCallSteps, type CallFixture } from './call-fixture';

/** The behaviour that the server relies on in any CallControl. */
export function describeCallControlContract(fixture: CallFixture) {
  const steps = createCallSteps(fixture);
  const listEventTypes = () => steps.listEvents().map((event) => event.type);

  describe('inbound calls', () => {
    test('reports the caller and the dialed number', async () => {
      await steps.ringInboundCall();

      expect(steps.listEvents()).toMatchObject([
        { type: 'incoming', from: fixture.customerNumber, to: fixture.businessNumber },
      ]);
    });

    test('reports a withheld caller without a number', async () => {
      await fixture.phone.dial(fixture.businessNumber, { isCallerIdWithheld: true });

      const { from } = await steps.waitForEvent('incoming');
      expect(normalizeSender(from)).toBe(WITHHELD_ADDRESS);
    });

    test('ends the call when the caller hangs up while it rings', async () => {
      const { phoneCall } = await steps.ringInboundCall();
      phoneCall.hangUp();

      expect(await steps.waitForEndReason()).toBe('remote_hung_up');
    });

    test('ends the call when the caller hangs up after the answer', async () => {
      const { phoneCall } = await steps.answerInboundCall();
      phoneCall.hangUp();

      expect(await steps.waitForEndReason()).toBe('remote_hung_up');
    });

    test('hangUp rejects a ringing call', async () => {
      const { callId, phoneCall } = await steps.ringInboundCall();
      await fixture.callControl.hangUp({ callId });

      await expect(phoneCall.waitForAnswer()).rejects.toThrow();
    });

    test('hangUp ends an answered call once, however often it is called', async () => {
      const { callId, phoneCall } = await steps.answerInboundCall();
      await fixture.callControl.hangUp({ callId });
      await fixture.callControl.hangUp({ callId });

      expect(await phoneCall.ended).toBe('remote_hung_up');
      expect(await steps.waitForEndReason()).toBe('hung_up');
      expect(listEventTypes()).toEqual(['incoming', 'answered', 'ended']);
    });

    test('redelivers a failed event before the next event of its call', async () => {
      fixture.handleEvent.mockRejectedValueOnce(new Error('The database is unavailable'));
      const { phoneCall } = await steps.ringInboundCall();
      phoneCall.hangUp();

      await steps.waitForEvent('ended');
      expect(listEventTypes()).toEqual(['incoming', 'incoming', 'ended']);
    });
  });

  describe('tickets', () => {
    test('admit returns null for an ended call', async () => {
      const { callId } = await steps.ringInboundCall();
      await fixture.callControl.hangUp({ callId });

      expect(await fixture.callControl.admit({ callId })).toBeNull();
    });

    test('a ticket works once', async () => {
      const { ticket } = await steps.answerInboundCall();

      await expect(steps.joinCall(ticket)).rejects.toThrow();
    });

    test('a second admit replaces the first ticket', async () => {
      const { callId, ticket, phoneCall } = await steps.admitInboundCall();
      const newer = await fixture.callControl.admit({ callId });

      await expect(steps.joinCall(ticket)).rejects.toThrow();
      await steps.joinCall(newer!.ticket);
      await phoneCall.waitForAnswer();
    });

    test('sendToVoicemail invalidates the ticket', async () => {
      const { callId, ticket } = await steps.admitInboundCall();
      await steps.sendToVoicemail(callId);

      await expect(steps.joinCall(ticket)).rejects.toThrow();
    });
  });

  describe('voicemail', () => {
    const LONG_GREETING = 'You have reached Acme Plumbing. Please leave a message.';

    async function reachVoicemail(options?: Parameters<typeof steps.sendToVoicemail>[1]) {
      const call = await steps.ringInboundCall();
      await steps.sendToVoicemail(call.callId, options);
      await call.phoneCall.waitForAnswer();
      return call;
    }

    test('speaks the greeting before the beep', async () => {
      const { phoneCall } = await reachVoicemail({ greeting: 'Please leave a message.' });
      await phoneCall.waitForBeep();

      const firstSecond = phoneCall.getReceivedAudio().subarray(0, SAMPLE_RATE_HZ);
      expect(firstSecond).toHaveLength(SAMPLE_RATE_HZ);
      expect(measureRms(firstSecond)).toBeGreaterThan(0.01);
    });

    test('delivers the recording with the "ended" event', async () => {
      const { phoneCall } = await reachVoicemail();
      await phoneCall.waitForBeep();
      await phoneCall.playTone(500, 2);
      phoneCall.hangUp();

      const { recording } = await steps.waitForEvent('ended');
      expect(recording?.contentType).toMatch(/^audio\//);
      expect(recording?.content.length).toBeGreaterThan(0);
      expect(recording?.durationSec).toBeCloseTo(2, 0);
    });

    test('ends the call at maxDurationSec', async () => {
      const { phoneCall } = await reachVoicemail({ maxDurationSec: 2 });
      await phoneCall.playTone(500, 30);

      const { recording } = await steps.waitForEvent('ended');
      expect(recording?.durationSec).toBeLessThanOrEqual(2);
    });

    test('delivers no recording if the caller hangs up during the greeting', async () => {
      const { phoneCall } = await reachVoicemail({ greeting: LONG_GREETING });
      await phoneCall.playTone(500, 0.2);
      phoneCall.hangUp();

      expect((await steps.waitForEvent('ended')).recording).toBeUndefined();
    });

    test('a repeated sendToVoicemail keeps the recording in progress', async () => {
      const { callId, phoneCall } = await reachVoicemail();
      await phoneCall.waitForBeep();
      await phoneCall.playTone(500, 1);
      await steps.sendToVoicemail(callId);
      phoneCall.hangUp();

      expect((await steps.waitForEvent('ended')).recording?.durationSec).toBeCloseTo(1, 0);
    });
  });

  describe('outbound calls', () => {
    test('shows the business number to the callee', async () => {
      const { phoneCall } = await steps.ringOutboundCall();

      expect(phoneCall.from).toBe(fixture.businessNumber);
    });

    test('reports the answer and the end under the callId that the server chose', async () => {
      const { callId, phoneCall } = await steps.ringOutboundCall();
      phoneCall.answer();
      await steps.waitForEvent('answered');
      phoneCall.hangUp();

      await steps.waitForEvent('ended');
      expect(steps.listEvents()).toEqual([
        { type: 'answered', callId },
        { type: 'ended', callId, reason: 'remote_hung_up' },
      ]);
    });

    test('reports a busy callee', async () => {
      const { phoneCall } = await steps.ringOutboundCall();
      phoneCall.rejectAsBusy();

      expect(await steps.waitForEndReason()).toBe('busy');
    });

    test('hangUp stops the ringing', async () => {
      const { callId, phoneCall } = await steps.ringOutboundCall();
      await fixture.callControl.hangUp({ callId });

      expect(await phoneCall.ended).toBe('remote_hung_up');
    });
  });
}
