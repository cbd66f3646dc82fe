import { onboardingRoutes } from '@inbox/core/contract/onboarding';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { bindRoutes } from '../../platform/http/bind-routes';
import { getUnavailableReason } from '../addresses/free-addresses';
import { findReservation } from '../numbers/reservations';
import { createWorkspace } from './create-workspace';

export function createOnboardingFeature(context: ServerContext): Feature {
  const { mailDomain } = context.settings;
  return {
    routes: bindRoutes(onboardingRoutes, {
      async getOnboarding({ actor }) {
        return { mailDomain, reservation: await findReservation(context, actor.userId) };
      },
      async checkLocalPart({ input: { localPart } }) {
        const message = await getUnavailableReason(context.db, { localPart, mailDomain });
        return { isAvailable: message === null, message };
      },
      createWorkspace: ({ input, actor }) => createWorkspace(context, actor.userId, input),
    }),
  };
}
