import { fileURLToPath } from 'node:url';
import { pageStyles } from '@inbox/server/platform/pages/page-styles';
import { build } from 'esbuild';
import type { FastifyInstance } from 'fastify';

const PAGE_HTML = /* html */ `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Customer’s phone</title>
  <link rel="icon" href="data:," />
  <style>${pageStyles}</style>
  <link rel="stylesheet" href="/page.css" />
  <div id="root"></div>
  <script type="module" src="/page.js"></script>
</html>`;

/** Bundles on each request, so that an edit shows on the next reload. */
async function bundleFile(relativePath: string): Promise<string | undefined> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL(relativePath, import.meta.url))],
    bundle: true,
    write: false,
    format: 'esm',
    jsx: 'automatic',
  });
  return outputFiles[0]?.text;
}

export function registerPageRoutes(http: FastifyInstance): void {
  http.get('/', (_request, reply) => reply.type('text/html; charset=utf-8').send(PAGE_HTML));
  http.get('/page.js', async (_request, reply) =>
    reply.type('text/javascript').send(await bundleFile('./page/main.tsx')),
  );
  http.get('/microphone-worklet.js', async (_request, reply) =>
    reply.type('text/javascript').send(await bundleFile('./page/microphone-worklet.ts')),
  );
  http.get('/page.css', async (_request, reply) =>
    reply.type('text/css').send(await bundleFile('./page/page.css')),
  );
}
