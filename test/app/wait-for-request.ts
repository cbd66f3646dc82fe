import type { RouteName } from '@inbox/core/contract/api-contract';
import { waitFor } from '@testing-library/react-native';
import type { FakeBackend } from '../stand-ins/fake-backend';

/** Waits until the route has had exactly one request, and returns its input. */
export async function waitForRequest<Name extends RouteName>(backend: FakeBackend, name: Name) {
  await waitFor(() => expect(backend.listRequests(name)).toHaveLength(1));
  return backend.listRequests(name)[0]!;
}
