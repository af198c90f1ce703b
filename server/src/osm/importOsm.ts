import { sql } from 'kysely';
import type { StorageContext } from '../context';
import { runInTransaction } from '../database/transaction';
import { OperatorError } from '../operatorError';
import { Coverage } from './coverage';
import type { ImportedRegion } from './importStage';
import { InvalidExtractError } from './pbf/invalidExtractError';
import { readExtract } from './readExtract';
import {
  findOrCreateRegion,
  isCoverageDisjoint,
  saveRegionCoverage,
} from './regionRepository';
import {
  getDefaultRegionName,
  withSourceFile,
  type ProgressListener,
} from './source';
import { createImportStages } from './stages';

export interface ImportOptions {
  /** The path or HTTP(S) URL of an .osm.pbf file. */
  source: string;
  /** The region to create or update. Defaults to the file name without its extension and date. */
  regionName?: string;
  onProgress?: ProgressListener;
}

export interface ImportResult extends ImportedRegion {
  name: string;
}

async function importFile(
  context: StorageContext,
  filePath: string,
  { source, regionName, onProgress }: ImportOptions,
): Promise<ImportResult> {
  // Regions share rows, so imports run one at a time. Readers are never blocked.
  await sql`select pg_advisory_xact_lock(hashtext('osm_import'))`.execute(
    context.database,
  );
  // ANALYZE samples 300 rows for each unit of the statistics target, and a small sample is enough here.
  await sql`set local work_mem = '64MB'; set local default_statistics_target = 10`.execute(
    context.database,
  );
  const name = regionName ?? getDefaultRegionName(source);
  const id = await findOrCreateRegion(context, name);

  const stages = createImportStages();
  const coverage = new Coverage();
  await readExtract(filePath, [coverage, ...stages], async fraction => {
    for (const stage of stages) {
      await stage.flush?.(context, id);
    }
    onProgress?.('reading', fraction);
  });
  if (coverage.isEmpty()) {
    throw new InvalidExtractError('it has no roads, buildings or places');
  }
  if (
    regionName === undefined &&
    (await isCoverageDisjoint(context, id, coverage))
  ) {
    throw new OperatorError(
      `Region "${name}" exists and covers another area. Pass --region <new name> to add this extract beside it, or --region "${name}" to replace it.`,
    );
  }

  const bbox = await saveRegionCoverage(context, id, coverage);
  // Each stage is removed from the list as it runs, so that its memory is freed before the next.
  for (let stage = stages.shift(); stage; stage = stages.shift()) {
    onProgress?.(stage.name, 0);
    await stage.write(context, { id, bbox });
    onProgress?.(stage.name, 1);
  }
  return { id, name, bbox };
}

/** Creates or updates one region in a single transaction, so a failure changes nothing. */
export async function importOsm(
  context: StorageContext,
  options: ImportOptions,
): Promise<ImportResult> {
  try {
    return await withSourceFile(
      options.source,
      context.config.DATA_DIRECTORY,
      options.onProgress,
      filePath =>
        runInTransaction(context, transaction =>
          importFile(transaction, filePath, options),
        ),
    );
  } catch (error) {
    if (error instanceof InvalidExtractError) {
      throw new OperatorError(
        `Cannot import the extract: ${error.message}. Nothing was changed.`,
      );
    }
    throw error;
  }
}
