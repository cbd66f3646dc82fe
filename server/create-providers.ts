import type { Logger } from 'pino';
import type { CleanupStack } from './platform/cleanup-stack';
import type { Lane } from './platform/socket/lane';
import type { ProviderFactories, Providers } from './providers/providers';

interface ProviderDependencies {
  getLane: (name: string) => Lane;
  logger: Logger;
  cleanups: CleanupStack;
}

export async function createProviders(
  factories: ProviderFactories,
  { getLane, logger, cleanups }: ProviderDependencies,
): Promise<Providers> {
  async function createProvider<Name extends keyof Providers>(
    name: Name,
  ): Promise<Providers[Name]> {
    const provider = await factories[name]({
      lane: getLane(name),
      logger: logger.child({ provider: name }),
    });
    cleanups.add(() => provider.close?.());
    return provider;
  }

  return {
    push: await createProvider('push'),
    payments: await createProvider('payments'),
    transcription: await createProvider('transcription'),
    telephony: await createProvider('telephony'),
  };
}
