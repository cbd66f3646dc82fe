import { formatPlanDate, isTrialEndingSoon } from '@inbox/core/rules/plans';
import type { ComponentProps, ReactNode } from 'react';
import { api, useBusiness, useIsOwner } from '../../data';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Banner } from '../../ui';

type PlanWarning = Pick<ComponentProps<typeof Banner>, 'tone' | 'message'>;

function usePlanWarning(): PlanWarning | null {
  const { planStatus, timeZone } = useBusiness().workspace;
  const isOwner = useIsOwner();
  const { data: subscription } = api.useGetSubscriptionQuery({}, { skip: !isOwner });

  if (planStatus === 'canceled') {
    const message = isOwner
      ? 'Your plan has ended. Calls and texts don’t reach you.'
      : 'This business’s plan has ended. Ask the owner to restart it.';
    return { tone: 'danger', message };
  }
  if (isOwner && planStatus === 'past_due') {
    return { tone: 'warning', message: 'Your last payment didn’t go through.' };
  }
  if (subscription && isTrialEndingSoon(subscription, new Date())) {
    const endDate = formatPlanDate(subscription.periodEndsAt, timeZone);
    return { tone: 'info', message: `Your free trial ends on ${endDate}.` };
  }
  return null;
}

export function PlanBanner(): ReactNode {
  const navigation = useAppNavigation();
  const warning = usePlanWarning();
  if (!warning) return null;
  return (
    <Banner
      {...warning}
      isFullWidth
      action={{ label: 'See plan', onPress: () => navigation.navigate('Plan') }}
    />
  );
}
