import path from 'node:path';

/** Resolves a file or URL argument. npm runs scripts in the package's directory; INIT_CWD is where the command was typed. */
export function resolveCommandSource(source: string): string {
  return source.includes('://')
    ? source
    : path.resolve(process.env.INIT_CWD ?? '', source);
}
