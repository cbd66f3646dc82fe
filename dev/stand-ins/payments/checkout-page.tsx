import { formatPrice } from '@inbox/server/features/billing/quotes';
import { sendCardPage } from '@inbox/server/platform/pages/send-card-page';
import type { FastifyReply } from 'fastify';
import type { LocalCheckout } from './local-payments';

export function sendCheckoutPage(reply: FastifyReply, checkout?: LocalCheckout): FastifyReply {
  if (!checkout || checkout.result) {
    return sendCardPage(
      reply.code(410),
      'This checkout is closed',
      checkout ? (
        <a className="button" href={checkout.returnUrl}>
          Back to your account
        </a>
      ) : (
        <p className="secondary">Start again from your account.</p>
      ),
    );
  }
  return sendCardPage(
    reply,
    'Test checkout',
    <>
      <p className="notice warning">This page stands in for a payment provider. No money moves.</p>
      <div>
        <p className="price">{formatPrice(checkout.amountCents)}</p>
        <p>{checkout.description}</p>
        <p className="secondary">{checkout.customerEmail}</p>
      </div>
      <form method="post">
        <button name="decision" value="approve">
          Approve
        </button>
        <button name="decision" value="decline" className="danger">
          Decline
        </button>
        <button name="decision" value="approve_once" className="plain">
          Pay once, then fail renewals
        </button>
      </form>
      <a className="button plain" href={checkout.returnUrl}>
        Back without paying
      </a>
    </>,
  );
}
