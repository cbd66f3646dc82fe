import { startWithCleanup } from '@inbox/server/platform/cleanup-stack';
import { createCarrierCallControl } from '../carrier/create-carrier-call-control';
import { spawnCarrier, type CarrierProcess } from '../carrier/spawn-carrier';
import { startCustomerPhone } from '../customer-phone/start-customer-phone';
import { createLocalPush } from '../stand-ins/local-push';
import { createLocalTranscription } from '../stand-ins/transcription/local-transcription';
import { startStack, type Stack, type StackOptions } from './start-stack';

export interface FullStack extends Stack {
  carrier: CarrierProcess;
  sipPort: number;
  customerPhoneUrl: string;
}

/** Starts everything that `npm run dev:server` runs. The browser tests use it too. */
export function startFullStack(options: StackOptions): Promise<FullStack> {
  const { addresses, environment } = options;
  const { host, publicHost, ports } = addresses;
  const modelDirectory = environment?.SPEECH_MODEL_DIRECTORY;

  return startWithCleanup(async (cleanups) => {
    const carrier = await spawnCarrier({ host, publicHost, sipPort: ports.sip });
    cleanups.add(carrier.stop);
    const stack = await startStack(options, {
      push: createLocalPush,
      callControl: (context) => createCarrierCallControl(carrier.controlUrl, context),
      transcription: () => createLocalTranscription({ modelDirectory }),
    });
    cleanups.add(stack.stop);
    const { sipPort } = carrier;
    const customerPhone = await startCustomerPhone({ ...stack, sipPort }, addresses);
    cleanups.add(customerPhone.stop);

    return { ...stack, carrier, sipPort, customerPhoneUrl: customerPhone.url, stop: cleanups.run };
  });
}
