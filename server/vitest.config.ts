import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import packageJson from './package.json' with { type: 'json' };

const mapCoreDirectory = fileURLToPath(
  new URL('../packages/map-core/src', import.meta.url),
);

export default defineConfig({
  resolve: {
    alias: { '@okolo/map-core': mapCoreDirectory },
    // map-core's imports resolve to the server's packages, as they do in the build.
    dedupe: Object.keys(packageJson.dependencies),
  },
  test: {
    globalSetup: './test/support/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 180_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/**/*.test.ts'],
          exclude: ['test/real-data/**'],
        },
      },
      {
        extends: true,
        test: {
          name: 'real-data',
          include: ['test/real-data/**/*.test.ts'],
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
