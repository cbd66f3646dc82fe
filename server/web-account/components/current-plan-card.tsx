import type { Subscription } from '@inbox/core/contract/billing';
import { describeSubscription, PLAN_NAMES } from '@inbox/core/rules/plans';
import type { ReactNode } from 'react';
import { PATHS } from '../paths';
import { Form } from './form';

interface PlanActionsProps {
  subscription: Subscription;
  csrfToken: string;
}

function PlanActions({ subscription, csrfToken }: PlanActionsProps): ReactNode {
  const { status, plan, cancelAtPeriodEnd } = subscription;
  if (status === 'trialing') return null;
  if (status === 'canceled') {
    return (
      <div className="actions">
        <a className="button" href={`${PATHS.plans}/${plan}`}>
          Restart plan
        </a>
      </div>
    );
  }
  if (cancelAtPeriodEnd) {
    return (
      <div className="actions">
        <Form action={PATHS.resume} csrfToken={csrfToken}>
          <button>Resume plan</button>
        </Form>
      </div>
    );
  }
  return (
    <div className="actions">
      {status === 'past_due' ? (
        <a className="button" href={`${PATHS.plans}/${plan}`}>
          Pay now
        </a>
      ) : (
        <Form action={PATHS.changeCard} csrfToken={csrfToken}>
          <button className="accent">Change card</button>
        </Form>
      )}
      <a className="button plain" href={PATHS.cancel}>
        Cancel plan
      </a>
    </div>
  );
}

export function CurrentPlanCard({
  subscription,
  timeZone,
  csrfToken,
}: PlanActionsProps & { timeZone: string }): ReactNode {
  const { statusLabel, tone, explanation } = describeSubscription(subscription, timeZone);
  return (
    <section className="card">
      <div className="stack">
        <div className="inline">
          <h2>{PLAN_NAMES[subscription.plan]} plan</h2>
          <span className={`badge ${tone}`}>{statusLabel}</span>
        </div>
        <p className="secondary">{explanation}</p>
      </div>
      <PlanActions subscription={subscription} csrfToken={csrfToken} />
    </section>
  );
}
