import { setTimeout as sleep } from 'node:timers/promises';
import { startWithCleanup } from '@inbox/server/platform/cleanup-stack';
import { toListenError } from '@inbox/server/platform/startup-error';
import { createCallRegistry, type CallRegistry } from './calls/call-registry';
import type { CarrierOptions } from './carrier-options';
import type { Command, CommandResult } from './control/control-protocol';
import { startControlServer } from './control/control-server';
import { createEventQueue, type EventQueue } from './control/event-queue';
import { startPhoneNetwork, type PhoneNetwork } from './sip/phone-network';

const DRAIN_TIMEOUT_MS = 2000;

export interface RunningCarrier {
  sipPort: number;
  controlUrl: string;
  /** Ends every call, and tells the phones and any connected server. */
  stop: () => Promise<void>;
}

interface Components {
  calls: CallRegistry;
  network: PhoneNetwork;
  eventQueue: EventQueue;
}

async function executeCommand(
  { calls, network, eventQueue }: Components,
  command: Command,
): Promise<CommandResult> {
  switch (command.name) {
    case 'place_call':
      return calls
        .addOutboundCall(command.callId, () => network.dial(command))
        .device.issueTicket();
    case 'admit':
      return calls.findById(command.callId)?.admit?.() ?? null;
    case 'join':
      return calls.findByTicket(command.ticket)?.device.join(command.offer) ?? null;
    case 'send_to_voicemail':
      calls.findById(command.callId)?.sendToVoicemail?.(command);
      return null;
    case 'hang_up':
      calls.findById(command.callId)?.end('hung_up');
      return null;
    case 'publish_event':
      await eventQueue.publish(command.event);
      return null;
  }
}

export function startCarrier(options: CarrierOptions): Promise<RunningCarrier> {
  const { host, publicHost, sipPort } = options;
  const eventQueue = createEventQueue();
  const calls = createCallRegistry(options, (event) => void eventQueue.publish(event));

  return startWithCleanup(async (cleanups) => {
    const network = await startPhoneNetwork({
      address: { host, publicHost, port: sipPort },
      peerTimeoutMs: options.peerTimeoutMs,
      onCall: calls.addInboundCall,
    }).catch((error: unknown) => {
      throw toListenError(error, { host, port: sipPort, settingName: 'PORT' });
    });
    cleanups.add(network.stop);

    const controlServer = await startControlServer({
      port: options.controlPort,
      acknowledgementTimeoutMs: options.acknowledgementTimeoutMs,
      eventQueue,
      executeCommand: (command) => executeCommand({ calls, network, eventQueue }, command),
    });
    cleanups.add(controlServer.stop);
    cleanups.add(() => Promise.race([eventQueue.drain(), sleep(DRAIN_TIMEOUT_MS)]));
    cleanups.add(calls.endAllCalls);

    return { sipPort: network.port, controlUrl: controlServer.url, stop: cleanups.run };
  });
}
