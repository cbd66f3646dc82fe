import { exportWebApp, WEB_EXPORT_DIRECTORY } from './web-app';

/** Set REUSE_WEB_EXPORT=1 to skip the export when only tests or the server have changed. */
export default async function setUpWebExport() {
  if (process.env.REUSE_WEB_EXPORT === '1') return;
  await exportWebApp(WEB_EXPORT_DIRECTORY, ['--no-minify']);
}
