import { execFileSync } from 'node:child_process';

export default function exportWebApp() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: 'dev/app',
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
