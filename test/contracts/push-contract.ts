import type { Alert } from '@inbox/core/models/alert';
import type { Push, PushTarget } from '@inbox/server/providers/push';
import { waitUntil } from '../support/wait-until';

export interface PushFixture {
  push: Push;
  /** Returns a new device, which is online. */
  addDevice: () => Promise<{
    target: PushTarget;
    receivedAlerts: unknown[];
    disconnect: () => unknown;
    connect: () => unknown;
  }>;
}

const TEXT_ALERT: Alert = {
  topic: 'sms',
  priority: 'normal',
  title: 'Rosa Díaz',
  body: 'Are you open Saturday? 🙂',
  conversationId: 'conversation-1',
};
const RING_ALERT: Alert = { ...TEXT_ALERT, topic: 'calls', priority: 'high', callId: 'call-1' };

/** The behaviour that the server relies on in any Push provider. */
export function describePushContract(fixture: PushFixture) {
  test.each([TEXT_ALERT, RING_ALERT])('delivers a $topic alert unchanged', async (alert) => {
    const { target, receivedAlerts } = await fixture.addDevice();

    expect(await fixture.push.sendAlert(target, alert)).toBe('accepted');
    await waitUntil(() => expect(receivedAlerts).toEqual([alert]));
  });

  test('delivers an alert only to its target', async () => {
    const [first, second] = [await fixture.addDevice(), await fixture.addDevice()];
    await fixture.push.sendAlert(first.target, RING_ALERT);
    await fixture.push.sendAlert(second.target, TEXT_ALERT);

    await waitUntil(() => expect(second.receivedAlerts).toEqual([TEXT_ALERT]));
  });

  test('delivers a text alert, but no ring alert, that was sent while the device was offline', async () => {
    const { target, receivedAlerts, disconnect, connect } = await fixture.addDevice();
    await disconnect();
    await fixture.push.sendAlert(target, RING_ALERT);
    await fixture.push.sendAlert(target, TEXT_ALERT);
    await connect();

    await waitUntil(() => expect(receivedAlerts).toEqual([TEXT_ALERT]));
  });

  test('does not repeat a delivered alert after a reconnect', async () => {
    const { target, receivedAlerts, disconnect, connect } = await fixture.addDevice();
    await fixture.push.sendAlert(target, TEXT_ALERT);
    await waitUntil(() => expect(receivedAlerts).toHaveLength(1));
    await disconnect();
    await connect();
    await fixture.push.sendAlert(target, RING_ALERT);

    await waitUntil(() => expect(receivedAlerts).toEqual([TEXT_ALERT, RING_ALERT]));
  });
}
