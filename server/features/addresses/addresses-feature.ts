import { addressRoutes } from '@inbox/core/contract/addresses';
import type { ServerContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { ApiError } from '../../platform/http/api-error';
import { bindRoutes } from '../../platform/http/bind-routes';
import { writeAsMember } from '../../platform/member-write';
import { consumeQuota } from '../../platform/quotas';
import { MINUTE_MS } from '../../platform/time';
import { registerAppDomainRecords } from './app-domain-records';
import { listAddresses } from './business-addresses';
import { checkDomain } from './check-domain';
import { bindDomainJobs } from './domain-jobs';
import { toDomain } from './domain-records';
import { addDomain, getDomain, listDomains, removeDomain } from './domains';
import { addExtraAddress, removeExtraAddress } from './extra-addresses';

const CHECKS_PER_MINUTE = 30;

/** Limits the DNS queries and RSA key generations that one workspace can cause. */
async function assertCheckAllowed(
  { db, clock }: ServerContext,
  workspaceId: string,
): Promise<void> {
  const key = `domain-checks:${workspaceId}`;
  if (await consumeQuota(db, { key, limit: CHECKS_PER_MINUTE, windowMs: MINUTE_MS }, clock.now())) {
    return;
  }
  const message = 'That’s too many checks in a row. Try again in a minute.';
  throw new ApiError(429, { code: 'too_many_checks', message });
}

export function createAddressesFeature(context: ServerContext): Feature {
  const { db, settings } = context;
  return {
    routes: bindRoutes(addressRoutes, {
      async getAddressSettings({ actor: { workspaceId } }) {
        const domains = await listDomains(db, workspaceId);
        return {
          defaultDomain: settings.mailDomain,
          domains: domains.map((domain) => toDomain(domain, settings)),
          addresses: await listAddresses(db, workspaceId),
        };
      },
      addAddress: ({ input, actor }) =>
        writeAsMember(context, actor, (write) =>
          addExtraAddress(write, settings.mailDomain, input),
        ),
      async removeAddress({ input, actor }) {
        await writeAsMember(context, actor, (write) => removeExtraAddress(write, input.id));
        return {};
      },
      async addDomain({ input, actor }) {
        await assertCheckAllowed(context, actor.workspaceId);
        const domain = await addDomain(context, actor, input.name);
        return toDomain(await checkDomain(context, domain), settings);
      },
      getDomain: async ({ input, actor }) =>
        toDomain(await getDomain(db, actor.workspaceId, input.id), settings),
      async checkDomain({ input, actor: { workspaceId } }) {
        await assertCheckAllowed(context, workspaceId);
        const domain = await getDomain(db, workspaceId, input.id);
        return toDomain(await checkDomain(context, domain), settings);
      },
      async removeDomain({ input, actor }) {
        await writeAsMember(context, actor, (write) => removeDomain(write, input.id));
        return {};
      },
    }),
    jobs: bindDomainJobs(context),
    registerHttp: (scope) => registerAppDomainRecords(scope, context),
  };
}
