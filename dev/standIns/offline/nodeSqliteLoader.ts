import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

let sqlitePromise: Promise<Sqlite3Static> | undefined;

/** The package is an ES module that uses `import.meta`, which Node's loader runs and Jest's does not. */
export function loadSqliteInNode(): Promise<Sqlite3Static> {
  const requireInNode = process
    .getBuiltinModule('node:module')
    .createRequire(`${process.cwd()}/`);
  sqlitePromise ??= requireInNode(
    '@sqlite.org/sqlite-wasm',
  ).default() as Promise<Sqlite3Static>;
  return sqlitePromise;
}
