import { hoursRoutes } from '@inbox/core/contract/hours';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { writeAsMember } from '../../platform/member-write';
import { getBusinessHours, updateBusinessHours } from './business-hours';
import {
  dismissWaitingCustomers,
  endBusyPeriod,
  listWaitingCustomers,
  startBusyPeriod,
} from './busy-period';

export function createHoursFeature(context: ServerContext): Feature {
  return {
    routes: bindRoutes(hoursRoutes, {
      getBusinessHours: ({ actor }) => getBusinessHours(context.db, actor.workspaceId),
      updateBusinessHours: ({ input, actor }) =>
        writeAsMember(context, actor, (write) => updateBusinessHours(write, input)),
      startBusyPeriod: ({ input, actor }) =>
        writeAsMember(context, actor, (write) => startBusyPeriod(write, input.until)),
      endBusyPeriod: ({ actor }) => writeAsMember(context, actor, endBusyPeriod),
      listWaitingCustomers: async ({ actor }) => ({
        customers: await listWaitingCustomers(context.db, actor.workspaceId),
      }),
      dismissWaitingCustomers: ({ actor }) =>
        writeAsMember(context, actor, dismissWaitingCustomers),
    }),
  };
}
