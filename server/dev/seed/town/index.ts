import { resolveCommandSource } from '../../../src/commandSource';
import type { AppContext } from '../../../src/context';
import { importOsm } from '../../../src/osm/importOsm';
import { importElements } from '../../osm/importElements';
import { generateTown } from './generateTown';

export async function seedTown(context: AppContext): Promise<void> {
  await importElements(context, generateTown(), 'sample-town');
}

/** Imports a real extract beside the sample town, which the sample content refers to. */
export async function seedExtract(
  context: AppContext,
  source: string,
): Promise<void> {
  await importOsm(context, {
    source: resolveCommandSource(source),
    onProgress: console.log,
  });
}

/** The id of a sample place by its English name. `landmarks.ts` lists the fixed ones. */
export async function getSamplePlaceId(
  context: AppContext,
  englishName: string,
): Promise<string> {
  const { id } = await context.database
    .selectFrom('places')
    .select('id')
    .where('names', '@>', JSON.stringify({ en: englishName }))
    .orderBy('sourceRef')
    .executeTakeFirstOrThrow();
  return id;
}
