import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { build } from 'esbuild';

/**
 * Runs `npm run build` into a new directory, so that parallel tests do not overwrite each other.
 * The directory is inside the repository because the bundle resolves packages from node_modules.
 */
export async function buildServer(providersEntryPoint = 'test/production/providers-module.ts') {
  const outputDirectory = resolve('server/dist', `test-${randomUUID()}`);
  await promisify(execFile)('npm', ['run', 'build', '--', '--outdir', outputDirectory]);

  const providersModulePath = join(outputDirectory, 'providers-module.js');
  await build({
    entryPoints: [providersEntryPoint],
    outfile: providersModulePath,
    bundle: true,
    packages: 'external',
    alias: { '@inbox/core': './core', '@inbox/server': './server', '@inbox/dev': './dev' },
    platform: 'node',
    format: 'esm',
  });

  return {
    outputDirectory,
    mainPath: join(outputDirectory, 'main.js'),
    providersModulePath,
    remove: () => rm(outputDirectory, { recursive: true }),
  };
}
