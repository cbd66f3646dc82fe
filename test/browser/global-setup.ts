import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { API_URL_PLACEHOLDER, DEV_APP_DIRECTORY, WEB_EXPORT_DIRECTORY } from './web-app';

/** Metro caches the inlined EXPO_PUBLIC_API_URL, which could point the tests at another server. */
function assertExportHasPlaceholder() {
  const scriptDirectory = path.join(WEB_EXPORT_DIRECTORY, '_expo/static/js/web');
  const hasPlaceholder = readdirSync(scriptDirectory).some((fileName) =>
    readFileSync(path.join(scriptDirectory, fileName)).includes(API_URL_PLACEHOLDER),
  );
  if (!hasPlaceholder) {
    throw new Error(
      'The web export has a stale EXPO_PUBLIC_API_URL. In dev/app, run: ' +
        `EXPO_PUBLIC_API_URL=${API_URL_PLACEHOLDER} npx expo export --platform web --clear`,
    );
  }
}

/** Set REUSE_WEB_EXPORT=1 to skip the export when only tests or the server have changed. */
export default function exportWebApp() {
  if (process.env.REUSE_WEB_EXPORT === '1') return;
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', WEB_EXPORT_DIRECTORY],
    {
      cwd: DEV_APP_DIRECTORY,
      encoding: 'utf8',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: API_URL_PLACEHOLDER,
      },
    },
  );
  assertExportHasPlaceholder();
}
