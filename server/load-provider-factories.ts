import { pathToFileURL } from 'node:url';
import { StartupError } from './platform/startup-error';
import type { ProviderFactories } from './providers/providers';
import type { Environment } from './settings';

const PROVIDER_NAMES: (keyof ProviderFactories)[] = [
  'telephony',
  'transcription',
  'push',
  'payments',
];

function createModuleError(problem: string, cause?: unknown): StartupError {
  return new StartupError(`PROVIDERS_MODULE ${problem}. See docs/providers.md.`, { cause });
}

async function importModule(modulePath: string): Promise<Record<string, unknown>> {
  try {
    return (await import(pathToFileURL(modulePath).href)) as Record<string, unknown>;
  } catch (error) {
    throw createModuleError(`(${modulePath}) cannot be loaded: ${String(error)}`, error);
  }
}

/** Imports the operator's module. A relative path is resolved against the working directory. */
export async function loadProviderFactories(environment: Environment): Promise<ProviderFactories> {
  const modulePath = environment.PROVIDERS_MODULE?.trim();
  if (!modulePath) {
    throw createModuleError(
      `must be set to the path of a module that exports ${PROVIDER_NAMES.join(', ')}`,
    );
  }
  const moduleExports = await importModule(modulePath);
  const missingNames = PROVIDER_NAMES.filter((name) => typeof moduleExports[name] !== 'function');
  if (missingNames.length > 0) {
    throw createModuleError(
      `(${modulePath}) exports no factory function for ${missingNames.join(', ')}`,
    );
  }
  return moduleExports as ProviderFactories;
}
