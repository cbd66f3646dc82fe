import { startRuntime } from '../app-data/test-runtime';
import { createFakePlatform, type FakePlatform } from '../stand-ins/fake-platform';
import { CUSTOMER_PHONE, TEST_PASSWORD } from '../support/test-business';
import type { TestServer } from '../support/test-server';
import { setUpRestorableServers } from './set-up-restorable-servers';

const startServer = setUpRestorableServers();

async function listBodiesAfterSync(server: TestServer, platform: FakePlatform) {
  const runtime = startRuntime(server.origin, platform);
  await runtime.catchUp();
  runtime.stop();
  return Object.values(runtime.getState().replica.items).map((item) => item.body);
}

test('a phone replaces its cache when a restored server has passed its sequence', async () => {
  const { server, createDump } = await startServer();
  const business = await server.createBusiness();
  const { token } = await server.api.signIn({ email: business.email, password: TEST_PASSWORD });
  const platform = createFakePlatform({ token });
  const dump = createDump();
  await business.receiveText('Lost by the restore');
  await listBodiesAfterSync(server, platform);

  const { server: restoredServer } = await startServer(dump);
  for (const body of ['First', 'Second']) {
    await restoredServer.smsNetwork.postInboundText({
      from: CUSTOMER_PHONE,
      to: business.number,
      body,
    });
  }

  expect((await listBodiesAfterSync(restoredServer, platform)).sort()).toEqual(['First', 'Second']);
});
