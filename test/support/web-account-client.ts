/** Requests the web account as a browser does, with cookies, but follows no redirect. */
export function createWebAccountClient(origin: string) {
  const cookies = new Map<string, string>();

  async function fetchPath(path: string, init: RequestInit = {}) {
    const cookie = [...cookies].map(([name, value]) => `${name}=${value}`).join('; ');
    const response = await fetch(new URL(path, origin), {
      ...init,
      headers: { cookie },
      redirect: 'manual',
    });
    for (const header of response.headers.getSetCookie()) {
      const [name, value] = header.split(/[=;]/);
      cookies.set(name!, value!);
    }
    return response;
  }

  const fetchHtml = async (path: string) => (await fetchPath(path)).text();
  const fetchCsrfToken = async () =>
    /name="_csrf" value="([^"]+)"/.exec(await fetchHtml('/account/sign-in'))![1]!;

  async function submitForm(path: string, fields: Record<string, string> = {}) {
    const body = new URLSearchParams({ _csrf: await fetchCsrfToken(), ...fields });
    return fetchPath(path, { method: 'POST', body });
  }

  return { cookies, fetchPath, fetchHtml, fetchCsrfToken, submitForm };
}

export type WebAccountClient = ReturnType<typeof createWebAccountClient>;

export async function signInToWebAccount(
  origin: string,
  { email, password }: { email: string; password: string },
) {
  const client = createWebAccountClient(origin);
  const { status } = await client.submitForm('/account/sign-in', { email, password });
  if (status !== 303) throw new Error(`Sign-in returned ${status}, expected 303`);
  return client;
}
