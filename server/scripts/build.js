import { build } from 'esbuild';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

// map-core is bundled through the `paths` entry of tsconfig.json. Packages stay external.
const { outputFiles } = await build({
  write: false,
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
});

// Only differences are written, because a running server or test loads its workers from dist.
for (const file of outputFiles) {
  if (
    !existsSync(file.path) ||
    !readFileSync(file.path).equals(file.contents)
  ) {
    mkdirSync(path.dirname(file.path), { recursive: true });
    writeFileSync(file.path, file.contents);
  }
}
for (const entry of readdirSync('dist', {
  recursive: true,
  withFileTypes: true,
})) {
  const filePath = path.resolve(entry.parentPath, entry.name);
  if (entry.isFile() && !outputFiles.some(file => file.path === filePath)) {
    rmSync(filePath);
  }
}
