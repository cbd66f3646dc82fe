import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { render, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { createApp } from '../../app/create-app';
import { createDataRuntime, DataProvider, useSession } from '../../app/data';
import { selectSessionStatus } from '../../app/data/session/session-selectors';
import type { RootRoutes } from '../../app/navigation/routes';
import { SignedInNavigator } from '../../app/navigation/signed-in-navigator';
import type { ProviderFactories } from '../../app/providers/providers';
import { UiProvider } from '../../app/ui';
import {
  startFakeBackend,
  type FakeBackend,
  type FakeBackendOptions,
} from '../stand-ins/fake-backend';
import { createFakePlatform, type FakePlatform } from '../stand-ins/fake-platform';

interface RenderOptions {
  providers?: ProviderFactories;
  /** Defaults to a signed-in device. `createFakePlatform()` is a signed-out one. */
  platform?: FakePlatform;
}

const runningBackends: FakeBackend[] = [];

afterEach(() => Promise.all(runningBackends.splice(0).map((backend) => backend.close())));

/** Starts a fake backend that closes after the current test. */
export async function startBackend(options?: FakeBackendOptions) {
  const backend = await startFakeBackend(options);
  runningBackends.push(backend);
  return backend;
}

function getAppOptions(
  { apiUrl, token }: FakeBackend,
  { providers = {}, platform = createFakePlatform({ token }) }: RenderOptions,
) {
  return { apiUrl, providers, platform };
}

/** Launches the whole app. It is still loading when this returns. */
export function renderApp(backend: FakeBackend, options: RenderOptions = {}) {
  const appOptions = getAppOptions(backend, options);
  const App = createApp(appOptions);
  render(<App />);
  return { platform: appOptions.platform };
}

function SignedInOnly({ children }: PropsWithChildren) {
  return useSession().status === 'signedIn' ? children : null;
}

/** Renders `element` with the app's contexts, once the business has loaded. */
export async function renderComponent(
  backend: FakeBackend,
  element: ReactNode,
  options: RenderOptions & { initialState?: InitialState } = {},
) {
  const appOptions = getAppOptions(backend, options);
  const runtime = createDataRuntime(appOptions);
  render(
    <UiProvider>
      <DataProvider runtime={runtime}>
        <SignedInOnly>
          <NavigationContainer initialState={options.initialState}>{element}</NavigationContainer>
        </SignedInOnly>
      </DataProvider>
    </UiProvider>,
  );
  await waitFor(() => expect(selectSessionStatus(runtime.store.getState())).toBe('signedIn'));
  return { platform: appOptions.platform, runtime };
}

/** Opens the signed-in app with the route `name` on top of the tabs. */
export function renderScreen<Name extends keyof RootRoutes>(
  backend: FakeBackend,
  name: Name,
  params?: RootRoutes[Name],
  options?: RenderOptions,
) {
  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
  return renderComponent(backend, <SignedInNavigator />, { ...options, initialState: { routes } });
}
