import type { Subscription } from '@inbox/core/contract/billing';
import type { Plan } from '@inbox/core/models/business';
import { PLAN_FEATURES, PLAN_NAMES } from '@inbox/core/rules/plans';
import type { ReactNode } from 'react';
import { formatPrice, getPriceCents, type Prices } from '../../features/billing/quotes';
import { PATHS } from '../paths';
import { IconList } from './icon-list';

interface PlanComparisonProps {
  subscription: Subscription;
  prices: Prices;
}

/** Returns null if `plan` is the current plan and is paid for. */
export function getPlanChangeLabel(subscription: Subscription, plan: Plan): string | null {
  const planName = PLAN_NAMES[plan];
  if (subscription.status === 'trialing') return `Choose ${planName}`;
  if (subscription.status === 'canceled') return `Restart with ${planName}`;
  if (subscription.plan !== plan) return plan === 'solo' ? 'Switch to Solo' : 'Upgrade to Business';
  return subscription.status === 'past_due' ? `Pay for ${planName}` : null;
}

function PlanCard({ subscription, prices, plan }: PlanComparisonProps & { plan: Plan }): ReactNode {
  const changeLabel = getPlanChangeLabel(subscription, plan);
  const isCurrent = subscription.plan === plan && subscription.status !== 'canceled';
  return (
    <article className={isCurrent ? 'card selected' : 'card'}>
      <div className="stack">
        <div className="inline">
          <h3>{PLAN_NAMES[plan]}</h3>
          {isCurrent && <span className="badge accent">Your plan</span>}
        </div>
        <p className="price">
          {formatPrice(getPriceCents(prices, plan))} <span>a month</span>
        </p>
        <IconList icon="check" lines={PLAN_FEATURES[plan]} />
      </div>
      {changeLabel && (
        <a
          className={plan === subscription.plan ? 'button' : 'button accent'}
          href={`${PATHS.plans}/${plan}`}
        >
          {changeLabel}
        </a>
      )}
    </article>
  );
}

export function PlanComparison(props: PlanComparisonProps): ReactNode {
  return (
    <section className="stack">
      <h2>Plans</h2>
      <div className="columns">
        <PlanCard {...props} plan="solo" />
        <PlanCard {...props} plan="business" />
      </div>
    </section>
  );
}
