import { getDefaultConfig, type MetroConfig } from 'expo/metro-config';
import { parseApiUrl } from './parse-api-url';

// Metro takes its CommonJS `main`, which would add a second build of valibot and react-hook-form.
const FORM_RESOLVER_PACKAGE = '@hookform/resolvers/valibot';

/** Throws without a valid EXPO_PUBLIC_API_URL, so that the build fails and not the app's launch. */
export function createMetroConfig(projectDirectory: string): MetroConfig {
  const config = getDefaultConfig(projectDirectory);
  return {
    ...config,
    // The URL is inlined into cached modules, and Metro's own cache key ignores it.
    cacheVersion: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
    resolver: {
      ...config.resolver,
      resolveRequest(context, moduleName, platform) {
        const mainFields = moduleName === FORM_RESOLVER_PACKAGE ? ['module'] : context.mainFields;
        return context.resolveRequest({ ...context, mainFields }, moduleName, platform);
      },
    },
  };
}
