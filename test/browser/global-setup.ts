import { execFileSync } from 'node:child_process';
import { API_URL_PLACEHOLDER, DEV_APP_DIRECTORY, WEB_EXPORT_DIRECTORY } from './web-app';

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
}
