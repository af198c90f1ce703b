import { resolveCommandSource } from '../commandSource';
import { parseArgs } from 'node:util';
import { assertDatabaseMigrated } from '../database/migrate';
import { OperatorError } from '../operatorError';
import { importOsm, type ImportOptions } from '../osm/importOsm';
import type { ProgressListener } from '../osm/source';
import { runStorageCommand } from '../storageContext';

const USAGE = 'Usage: npm run import:osm -- <file or URL> [--region <name>]';
const PROGRESS_INTERVAL_MS = 2000;

function parseOptions(): ImportOptions {
  const { positionals, values } = parseArgs({
    options: { region: { type: 'string' } },
    allowPositionals: true,
    strict: false,
  });
  const { region, ...unknownOptions } = values;
  const isRegionValid =
    region === undefined ||
    (typeof region === 'string' && region.trim() !== '');
  if (
    positionals.length !== 1 ||
    !isRegionValid ||
    Object.keys(unknownOptions).length > 0
  ) {
    throw new OperatorError(USAGE);
  }
  const [source] = positionals;
  return {
    source: resolveCommandSource(source),
    regionName: region?.trim(),
  };
}

function createProgressPrinter(): ProgressListener {
  let stepStartMs = performance.now();
  let lastPrintMs = stepStartMs;
  return (stepName, fraction) => {
    const nowMs = performance.now();
    if (fraction === 1) {
      console.log(
        `${stepName}: done in ${((nowMs - stepStartMs) / 1000).toFixed(1)} s`,
      );
      stepStartMs = nowMs;
      lastPrintMs = nowMs;
    } else if (nowMs - lastPrintMs >= PROGRESS_INTERVAL_MS) {
      console.log(`${stepName}: ${Math.floor(fraction * 100)}%`);
      lastPrintMs = nowMs;
    }
  };
}

await runStorageCommand(async context => {
  const options = parseOptions();
  await assertDatabaseMigrated(context.database);
  const { name } = await importOsm(context, {
    ...options,
    onProgress: createProgressPrinter(),
  });
  console.log(`Imported region "${name}".`);
});
