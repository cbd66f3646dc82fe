// The PROVIDERS_MODULE of a built server under test. Texts go to the test's process over HTTP, so
// the record of what was sent survives the server's death.
import { createCarrierCallControl } from '@inbox/dev/carrier/create-carrier-call-control';
import { LOOPBACK_HOST } from '@inbox/dev/server/ports';
import { localNumberSupply } from '@inbox/dev/stand-ins/number-supply';
import { startPaymentService } from '@inbox/dev/stand-ins/payments/start-payment-service';
import type { CallControl } from '@inbox/server/providers/call-control';
import type { ProviderContext } from '@inbox/server/providers/provider-context';
import type { ProviderFactories } from '@inbox/server/providers/providers';
import { createFakeCallControl } from '../stand-ins/fake-call-control';
import { createFakeTranscription } from '../stand-ins/fake-transcription';
import { createSmsGatewayClient } from './sms-gateway';

const { CARRIER_CONTROL_URL, SMS_GATEWAY_URL } = process.env;

/** Logs each incoming call, so that a test can tell which server process received it. */
function connectToCarrier(controlUrl: string, context: ProviderContext): CallControl {
  const callControl = createCarrierCallControl(controlUrl, context);
  return {
    ...callControl,
    onCallEvent: (handleEvent) =>
      callControl.onCallEvent((event) => {
        if (event.type === 'incoming') context.logger.info(`Incoming call to ${event.to}`);
        return handleEvent(event);
      }),
  };
}

export const telephony: ProviderFactories['telephony'] = (context) => ({
  ...localNumberSupply,
  ...(CARRIER_CONTROL_URL
    ? connectToCarrier(CARRIER_CONTROL_URL, context)
    : createFakeCallControl()),
  ...createSmsGatewayClient(SMS_GATEWAY_URL!),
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
