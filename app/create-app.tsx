import type { ComponentType } from 'react';
import { createDataRuntime, createDevicePlatform, DataProvider, type DataPlatform } from './data';
import { RootNavigator } from './navigation/root-navigator';
import type { ProviderFactories } from './providers/providers';
import { ErrorBoundary, UiProvider } from './ui';

export interface AppOptions {
  /** The server's origin. */
  apiUrl: string;
  providers: ProviderFactories;
  platform?: DataPlatform;
}

/** Returns the root component. An entry point passes it to `registerRootComponent`. */
export function createApp({
  apiUrl,
  providers,
  platform = createDevicePlatform(),
}: AppOptions): ComponentType {
  const runtime = createDataRuntime({ apiUrl, providers, platform });
  return function App() {
    return (
      <UiProvider>
        <DataProvider runtime={runtime}>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </DataProvider>
      </UiProvider>
    );
  };
}
