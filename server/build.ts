import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';

const { values } = parseArgs({ options: { outdir: { type: 'string', default: 'dist' } } });

await build({
  absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
  entryPoints: {
    main: './main.ts',
    'mail-parser-worker': './features/email/mail-parser-worker.ts',
  },
  outdir: values.outdir,
  bundle: true,
  // Packages load from node_modules at run time. The alias makes core, which is TypeScript, source.
  packages: 'external',
  alias: { '@inbox/core': '../core' },
  platform: 'node',
  target: 'node20.19',
  format: 'esm',
  jsx: 'automatic',
  sourcemap: true,
  logLevel: 'info',
});
