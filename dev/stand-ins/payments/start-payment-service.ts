import type { AddressInfo } from 'node:net';
import formbody from '@fastify/formbody';
import { toListenError } from '@inbox/server/platform/startup-error';
import { fastify } from 'fastify';
import * as v from 'valibot';
import { sendCheckoutPage } from './checkout-page';
import { CHECKOUT_DECISIONS, createLocalPayments, type LocalPayments } from './local-payments';

export interface LocalPaymentService extends LocalPayments {
  origin: string;
  stop: () => Promise<void>;
}

interface ServiceAddress {
  host: string;
  publicHost: string;
  port: number;
}

interface CheckoutRoute {
  Params: { checkoutRef: string };
}

const decisionFormSchema = v.object({ decision: v.picklist(CHECKOUT_DECISIONS) });

/** Starts the payments stand-in and the hosted checkout page that belongs to it. */
export async function startPaymentService({
  host,
  publicHost,
  port,
}: ServiceAddress): Promise<LocalPaymentService> {
  const http = fastify({ forceCloseConnections: true });
  const getOrigin = (): string =>
    `http://${publicHost}:${(http.server.address() as AddressInfo).port}`;
  const localPayments = createLocalPayments(
    (checkoutRef) => `${getOrigin()}/checkouts/${checkoutRef}`,
  );

  await http.register(formbody);
  http.get<CheckoutRoute>('/checkouts/:checkoutRef', ({ params }, reply) =>
    sendCheckoutPage(reply, localPayments.findCheckout(params.checkoutRef)),
  );
  http.post<CheckoutRoute>('/checkouts/:checkoutRef', ({ params, body }, reply) => {
    const checkout = localPayments.findCheckout(params.checkoutRef);
    if (!checkout || !v.is(decisionFormSchema, body)) {
      return sendCheckoutPage(reply.code(400), checkout);
    }
    localPayments.decideCheckout(params.checkoutRef, body.decision);
    return reply.redirect(checkout.returnUrl, 303);
  });

  await http.listen({ host, port }).catch((error: unknown) => {
    throw toListenError(error, { host, port, settingName: 'PORT' });
  });
  return { ...localPayments, origin: getOrigin(), stop: () => http.close() };
}
