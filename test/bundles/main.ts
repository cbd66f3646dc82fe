import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Exports the iOS and Android bundles, and checks that the production ones hold no stand-in and
// no library twice.

const PLATFORMS = ['ios', 'android'];
const STAND_IN_PATH = /^(\.\.\/|\/)*(dev|test)\/|@inbox\/dev/;
/** Each has one ES module build and one CommonJS build. */
const SINGLE_FILE_PACKAGES = ['react-hook-form', 'valibot'];

/** Returns the paths in each platform's source map, relative to the repository root. */
function exportSourcePaths(projectDirectory: string): Record<string, string[]> {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'inbox-bundles-'));
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  try {
    // Hermes has no bytecode compiler for Linux on Arm.
    execFileSync(
      'npx',
      [
        'expo',
        'export',
        ...platformArguments,
        '--source-maps',
        '--no-bytecode',
        '--output-dir',
        outputDirectory,
      ],
      {
        cwd: projectDirectory,
        stdio: ['ignore', 'ignore', 'inherit'],
        env: {
          ...process.env,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_PUBLIC_API_URL: 'https://inbox.example.com',
        },
      },
    );
    const filePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
    return Object.fromEntries(
      PLATFORMS.map((platform) => {
        const mapPath = filePaths.find(
          (path) => path.includes(`/${platform}/`) && path.endsWith('.map'),
        )!;
        return [platform, JSON.parse(readFileSync(join(outputDirectory, mapPath), 'utf8')).sources];
      }),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

const failures: string[] = [];

for (const [platform, sourcePaths] of Object.entries(exportSourcePaths('app'))) {
  const standInPaths = sourcePaths.filter((path) => STAND_IN_PATH.test(path));
  if (standInPaths.length > 0) {
    failures.push(`The ${platform} production bundle holds ${standInPaths.join(', ')}`);
  }
  for (const packageName of SINGLE_FILE_PACKAGES) {
    const paths = sourcePaths.filter((path) => path.includes(`node_modules/${packageName}/`));
    if (paths.length !== 1) {
      failures.push(`The ${platform} bundle holds ${paths.length} builds of ${packageName}`);
    }
  }
}

// The development bundles do hold stand-ins, which shows that STAND_IN_PATH can match.
for (const [platform, sourcePaths] of Object.entries(exportSourcePaths('dev/app'))) {
  if (!sourcePaths.some((path) => STAND_IN_PATH.test(path))) {
    failures.push(`STAND_IN_PATH matches nothing in the ${platform} development bundle`);
  }
}

const checkCount = PLATFORMS.length * (2 + SINGLE_FILE_PACKAGES.length);
for (const failure of failures) console.error(failure);
console.log(`${checkCount - failures.length} passed, ${failures.length} failed`);
process.exitCode = failures.length > 0 ? 1 : 0;
