// The PROVIDERS_MODULE of a built server under test. Texts go to the test's process over HTTP, so
// the record of what was sent survives the server's death.
import { LOOPBACK_HOST } from '@inbox/dev/server/ports';
import { localNumberSupply } from '@inbox/dev/stand-ins/number-supply';
import { startPaymentService } from '@inbox/dev/stand-ins/payments/start-payment-service';
import type { ProviderFactories } from '@inbox/server/providers/providers';
import { createFakeCallControl } from '../stand-ins/fake-call-control';
import { createFakeTranscription } from '../stand-ins/fake-transcription';
import { createSmsGatewayClient } from './sms-gateway';

export const telephony: ProviderFactories['telephony'] = () => ({
  ...localNumberSupply,
  ...createFakeCallControl(),
  ...createSmsGatewayClient(process.env.SMS_GATEWAY_URL!),
});

export const transcription: ProviderFactories['transcription'] = () => createFakeTranscription();

export { createLocalPush as push } from '@inbox/dev/stand-ins/local-push';

export const payments: ProviderFactories['payments'] = async () => {
  const service = await startPaymentService({
    host: LOOPBACK_HOST,
    publicHost: LOOPBACK_HOST,
    port: 0,
  });
  return { ...service.payments, close: service.stop };
};
