import { build } from 'esbuild';
import { rm } from 'node:fs/promises';

await rm('dist', { recursive: true, force: true });

// map-core is bundled through the `paths` entry of tsconfig.json. Packages stay external.
await build({
  entryPoints: [
    'src/main.ts',
    'src/commands/*.ts',
    'src/**/*.worker.ts',
    'migrations/*.ts',
  ],
  outbase: '.',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  chunkNames: 'chunks/[hash]',
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  logLevel: 'warning',
  logOverride: { 'empty-glob': 'silent' },
});
