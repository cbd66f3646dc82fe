import { getDefaultConfig, type MetroConfig } from 'expo/metro-config';
import { parseApiUrl } from './parse-api-url';

/** Throws without a valid EXPO_PUBLIC_API_URL, so that the build fails and not the app's launch. */
export function createMetroConfig(projectDirectory: string): MetroConfig {
  return {
    ...getDefaultConfig(projectDirectory),
    // The URL is inlined into cached modules, and Metro's own cache key ignores it.
    cacheVersion: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
  };
}
