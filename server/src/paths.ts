import { createRequire } from 'node:module';
import path from 'node:path';

// The package self-reference gives the same directory from the sources and from the bundle.
export const SERVER_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('okolo-server/package.json'),
);

/** Migrations and `*.worker.ts` files are always loaded from the build, for example `src/osm/decode.worker.js`. */
export function getBuildPath(relativePath: string): string {
  return path.join(SERVER_DIRECTORY, 'dist', relativePath);
}
