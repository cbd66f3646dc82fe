import assert from 'node:assert/strict';
import { CALLS_LANE, callUpdateSchema } from '@inbox/core/contract/calls';
import { startSoftphone } from '@inbox/dev/carrier/softphone/start-softphone';
import { startWithCleanup } from '@inbox/server/platform/cleanup-stack';
import { awaitWithTimeout, MINUTE_MS } from '@inbox/server/platform/time';
import * as v from 'valibot';
import { createDataRuntime } from '../../app/data/create-data-runtime';
import { createWebRtcCalling } from '../../dev/app/calling/create-webrtc-calling';
import { createFakePlatform } from '../stand-ins/fake-platform';
import { createNodeCallingPlatform } from '../stand-ins/node-calling-platform';
import { listAllItems } from '../support/list-all-items';
import { waitUntil } from '../support/wait-until';
import type { Cluster, Instance } from './cluster';
import type { Report } from './report';

/** Connects the app's data layer to one server, and waits until a call rings on it. */
async function connectRingingDevice({ origin }: Instance, token: string) {
  const runtime = createDataRuntime({
    apiUrl: origin,
    providers: { calling: ({ lane }) => createWebRtcCalling(lane, createNodeCallingPlatform()) },
    platform: createFakePlatform({ token }),
  });
  const firstUpdate = new Promise((resolve) => runtime.getLane(CALLS_LANE).onMessage(resolve));
  const stop = runtime.start();
  const { callId } = v.parse(callUpdateSchema, await firstUpdate);
  return { callId, calling: runtime.providers.calling!, stop };
}

/** Calls a new business, kills the server that received the call, and connects to the other. */
function killServerDuringRing(cluster: Cluster) {
  return startWithCleanup(async (cleanups) => {
    const { api, number, token } = await cluster.createBusiness();
    await api.updateBusinessHours({ greeting: 'Hello.' });
    const phone = await startSoftphone({ sipPort: cluster.sipPort, number: '+14155550123' });
    cleanups.add(phone.stop);

    const call = await phone.dial(number);
    const receiver = await waitUntil(() => {
      const instance = cluster.instances.find(({ hasLogged }) =>
        hasLogged(`Incoming call to ${number}`),
      );
      assert.ok(instance, 'No server has received the call');
      return instance;
    });
    const firstDevice = await connectRingingDevice(receiver, token);
    await receiver.kill();
    cleanups.add(receiver.start);
    firstDevice.stop();

    const survivor = cluster.instances.find((instance) => instance !== receiver)!;
    const device = await connectRingingDevice(survivor, token);
    cleanups.add(device.stop);
    const waitForOnlyItem = (expected: { kind: string; status: string }) =>
      waitUntil(async () => {
        const items = await listAllItems(api);
        assert.deepEqual(
          items.map(({ kind, status }) => ({ kind, status })),
          [expected],
        );
      });
    return { api, call, device, waitForOnlyItem, stop: cleanups.run };
  });
}

type InterruptedCall = Awaited<ReturnType<typeof killServerDuringRing>>;

async function answerCall({ api, call, device, waitForOnlyItem }: InterruptedCall) {
  const { ticket } = await api.answerCall({ id: device.callId });
  const audio = await device.calling.join(ticket, { onDisconnect: () => undefined });
  await call.waitForAnswer();
  await waitForOnlyItem({ kind: 'call', status: 'answered' });
  audio.leave();
}

async function leaveVoicemail({ call, waitForOnlyItem }: InterruptedCall) {
  await call.waitForBeep();
  await call.playTone(440, 3);
  call.hangUp();
  await waitForOnlyItem({ kind: 'voicemail', status: 'missed' });
}

export async function runCallScenarios({ runCheck }: Report, cluster: Cluster) {
  async function runScenario(completeCall: (call: InterruptedCall) => Promise<void>) {
    const interruptedCall = await awaitWithTimeout(killServerDuringRing(cluster), MINUTE_MS);
    await awaitWithTimeout(completeCall(interruptedCall), MINUTE_MS).finally(interruptedCall.stop);
  }

  await runCheck('a call that is ringing when its server is killed is answered', () =>
    runScenario(answerCall),
  );
  await runCheck('a call that is ringing when its server is killed reaches voicemail', () =>
    runScenario(leaveVoicemail),
  );
}
