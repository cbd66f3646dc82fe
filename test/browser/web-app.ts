import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

const DEV_APP_DIRECTORY = path.resolve(__dirname, '../../dev/app');
export const WEB_EXPORT_DIRECTORY = path.join(DEV_APP_DIRECTORY, 'dist');

/** Inlined into the one export, and replaced with each test server's origin when served. */
const API_URL_PLACEHOLDER = 'http://api-url.invalid';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
};

/** Builds `dev/app` in production mode. `extraArguments` are passed to `expo export`. */
export async function exportWebApp(outputDirectory: string, extraArguments: string[] = []) {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory, ...extraArguments],
    {
      cwd: DEV_APP_DIRECTORY,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: API_URL_PLACEHOLDER,
      },
    },
  );
}

/** Serves the web export of `dev/app` on a free loopback port, configured to use `apiUrl`. */
export async function serveWebApp(apiUrl: string, exportDirectory = WEB_EXPORT_DIRECTORY) {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url!, 'http://localhost');
    const filePath = path.join(exportDirectory, pathname === '/' ? 'index.html' : pathname);
    const extension = path.extname(filePath);
    try {
      const content = await readFile(filePath);
      response.writeHead(200, {
        'content-type': CONTENT_TYPES[extension] ?? 'application/octet-stream',
      });
      response.end(
        extension === '.js' ? content.toString().replaceAll(API_URL_PLACEHOLDER, apiUrl) : content,
      );
    } catch {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
