import type { FileStore, OfflineAdapters } from '../../platform/offline';
import type { Disk } from './testDevice';

/** `kill` ends the process at the operation. `error` fails that operation alone. */
export type FaultKind = 'kill' | 'error';

const FILE_OPERATIONS = [
  'makeDirectory',
  'listDirectory',
  'exists',
  'remove',
  'move',
  'download',
  'computeSha256',
  'unzip',
  'getFreeSpaceBytes',
] as const;

/** Leaves what a non-atomic operation leaves when it stops after `fraction` of its work. */
async function applyPartially(
  { fileStore }: Disk,
  operation: string,
  args: never[],
  fraction: number,
) {
  const removeSomeFiles = async (root: string) => {
    const paths = fileStore.listTree(root).slice(1).reverse();
    for (const path of paths.slice(0, Math.ceil(paths.length * fraction))) {
      await fileStore.remove(path);
    }
  };
  if (operation === 'download') {
    const { path } = args[0];
    await fileStore.writeBytes(path, new Uint8Array(Math.ceil(fraction * 100)));
  } else if (operation === 'unzip') {
    await fileStore.unzip(args[0], args[1]);
    await removeSomeFiles(args[1]);
  } else if (operation === 'remove') {
    await removeSomeFiles(args[0]);
  }
}

/** Wraps `disk` so that a fault strikes one file or database operation, counted from `arm`. */
export function injectFault(disk: Disk, kind: FaultKind, fraction: number) {
  let remainingOperationCount = Infinity;
  let isKilled = false;
  const fault = {
    hasStruck: false,
    arm(operationIndex: number) {
      remainingOperationCount = operationIndex;
    },
    kill() {
      isKilled = true;
    },
  };

  async function runOperation<Result>(
    operation: string,
    args: never[],
    run: () => Promise<Result>,
  ) {
    if (remainingOperationCount-- === 0) {
      isKilled = kind === 'kill';
      await applyPartially(disk, operation, args, fraction);
      fault.hasStruck = true;
      if (!isKilled) {
        throw new Error(`injected fault in ${operation}`);
      }
    }
    return isKilled ? new Promise<never>(() => {}) : run();
  }

  const fileStore: FileStore = Object.create(disk.fileStore);
  for (const operation of FILE_OPERATIONS) {
    const method = disk.fileStore[operation].bind(disk.fileStore) as (
      ...args: never[]
    ) => Promise<never>;
    fileStore[operation] = (...args: unknown[]) =>
      runOperation(operation, args as never[], () =>
        method(...(args as never[])),
      );
  }
  const adapters: OfflineAdapters = {
    fileStore,
    sqlite: {
      async open(path, options) {
        const connection = await runOperation('open', [], () =>
          disk.sqlite.open(path, options),
        );
        return {
          execute: (sql, params) =>
            runOperation('execute', [], () => connection.execute(sql, params)),
          close: () => connection.close(),
        };
      },
    },
  };
  return { adapters, fault };
}
