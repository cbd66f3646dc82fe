import type { CallAudio, Calling } from '@inbox/app/providers/calling';
import type { CarrierOptions } from '@inbox/dev/carrier/carrier-options';
import { createCarrierCallControl } from '@inbox/dev/carrier/create-carrier-call-control';
import { startSoftphone } from '@inbox/dev/carrier/softphone/start-softphone';
import { spawnCarrier, type CarrierProcess } from '@inbox/dev/carrier/spawn-carrier';
import type { CallEvent } from '@inbox/server/providers/call-control';
import { createWebRtcCalling } from '../../dev/app/calling/create-webrtc-calling';
import { createMemoryLane } from '../stand-ins/memory-lane';
import {
  createNodeCallingPlatform,
  MICROPHONE_FREQUENCY_HZ,
} from '../stand-ins/node-calling-platform';
import { waitUntil } from './wait-until';

/** Connects one server's client to `carrier`. It tracks which of its calls have not ended. */
export function connectToCarrier(carrier: CarrierProcess) {
  const { providerContext, addDevice } = createMemoryLane();
  const client = createCarrierCallControl(carrier.controlUrl, providerContext);
  const handleEvent = jest.fn<Promise<void>, [CallEvent]>().mockResolvedValue();
  const openCallIds = new Set<string>();

  client.onCallEvent(async (event) => {
    openCallIds.add(event.callId);
    await handleEvent(event);
    if (event.type === 'ended') openCallIds.delete(event.callId);
  });
  const callControl: typeof client = {
    ...client,
    placeCall(call) {
      openCallIds.add(call.callId);
      return client.placeCall(call);
    },
  };

  /** Leaves no event behind for the next test's client. */
  async function endOpenCalls() {
    for (const callId of openCallIds) await client.hangUp({ callId });
    await waitUntil(() => expect(openCallIds).toEqual(new Set()));
  }

  function disconnect() {
    openCallIds.clear();
    client.close();
  }

  return { callControl, handleEvent, addDevice, endOpenCalls, disconnect };
}

async function createFixture(carrier: CarrierProcess) {
  const server = connectToCarrier(carrier);
  const customerNumber = '+14155550123';
  const phone = await startSoftphone({ sipPort: carrier.sipPort, number: customerNumber });
  const socket = server.addDevice();
  const platform = createNodeCallingPlatform();
  const { join } = createWebRtcCalling(socket.lane, platform);
  const joinedCalls: CallAudio[] = [];
  const calling: Calling = {
    async join(ticket, options) {
      const audio = await join(ticket, options);
      joinedCalls.push(audio);
      return audio;
    },
  };

  return {
    ...server,
    carrier,
    phone,
    customerNumber,
    businessNumber: '+14155550900',
    device: { ...platform, calling, socket, microphoneFrequencyHz: MICROPHONE_FREQUENCY_HZ },
    async stop() {
      await server.endOpenCalls();
      for (const audio of joinedCalls) audio.leave();
      phone.stop();
      server.disconnect();
    },
  };
}

/** Runs one carrier process, and gives each test a new server client, softphone and device. */
export function setUpTestCarrier(options: Partial<CarrierOptions> = {}) {
  const fixture = {} as Awaited<ReturnType<typeof createFixture>>;
  beforeAll(async () => {
    fixture.carrier = await spawnCarrier(options);
  });
  beforeEach(async () => {
    Object.assign(fixture, await createFixture(fixture.carrier));
  });
  afterEach(() => fixture.stop());
  afterAll(() => fixture.carrier.stop());
  return fixture;
}
