import { numberRoutes } from '@inbox/core/contract/numbers';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { ApiError } from '../../platform/http/api-error';
import { bindRoutes } from '../../platform/http/bind-routes';
import { bindJob, createRecurringJob } from '../../platform/jobs/jobs';
import { releaseNumberJob } from './business-numbers';
import { searchNumbers } from './inventory';
import { releaseExpiredReservations, reserveNumber } from './reservations';

export function createNumbersFeature(context: ServerContext): Feature {
  return {
    routes: bindRoutes(numberRoutes, {
      listAvailableNumbers: ({ input, actor }) => searchNumbers(context, actor.userId, input),
      async reserveNumber({ input, actor }) {
        if (actor.membership) {
          throw new ApiError(409, {
            code: 'has_number',
            message: 'Your business already has its number.',
          });
        }
        return reserveNumber(context, actor.userId, input.e164);
      },
    }),
    jobs: [
      bindJob(releaseNumberJob, (number) => context.providers.telephony.release(number)),
      createRecurringJob('release-expired-reservations', '*/15 * * * *', () =>
        releaseExpiredReservations(context),
      ),
    ],
  };
}
