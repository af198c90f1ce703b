import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Plugin } from 'vite';

const CACHE_DIRECTORY = path.join(
  import.meta.dirname,
  '../node_modules/.cache/worklets',
);
const WORKLET_SYNTAX =
  /['"]worklet['"]|\buse(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue)\(|\bGesture\./;

async function compileWorklets(
  code: string,
  filename: string,
): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['jsx', 'typescript'],
    },
    plugins: [
      [
        'react-native-worklets/plugin',
        { disableSourceMaps: true, omitNativeOnlyData: true },
      ],
    ],
  });
  return result?.code ?? code;
}

/** Runs the worklets Babel plugin, as Metro does, over the app and its dependencies. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: WORKLET_SYNTAX },
      async handler(code, filename) {
        const cachePath = path.join(
          CACHE_DIRECTORY,
          createHash('sha256').update(code).digest('hex'),
        );
        if (existsSync(cachePath)) {
          return { code: await readFile(cachePath, 'utf8'), map: null };
        }
        const compiledCode = await compileWorklets(code, filename);
        await mkdir(CACHE_DIRECTORY, { recursive: true });
        await writeFile(cachePath, compiledCode);
        return { code: compiledCode, map: null };
      },
    },
  };
}
