import type { TestServer } from './test-server';
import { captureMailText } from './test-teammate';

export async function requestResetLink(
  server: Pick<TestServer, 'api' | 'origin' | 'mailCatcher'>,
  email: string,
) {
  const text = await captureMailText(server, email, () =>
    server.api.requestPasswordReset({ email }),
  );
  return /^http\S+/m.exec(text)![0];
}
