import type { Business } from '@inbox/core/models/business';
import { getBusyUntil } from '@inbox/core/rules/busy-period';
import { isOpenAt } from '@inbox/core/rules/hours';
import { useBusiness } from '../../data';
import { useClockValue } from './use-clock-value';

export type OpenStatus = 'open' | 'closed' | 'busy';

function getOpenStatus({ hours, workspace }: Business, now: Date): OpenStatus {
  if (getBusyUntil(hours, now)) return 'busy';
  return isOpenAt({ ...hours, timeZone: workspace.timeZone }, now) ? 'open' : 'closed';
}

export function useOpenStatus(): OpenStatus {
  const business = useBusiness();
  return useClockValue((now) => getOpenStatus(business, now.toJSDate()));
}
