import { CamelCasePlugin, type Kysely } from 'kysely';
import type { DB } from '../src/database/generated/schema';
import { indexArea, WORLD_BBOX } from '../src/features/search/indexService';

// World cities and countries are searchable before any region is imported.
export async function up(database: Kysely<DB>): Promise<void> {
  const plugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });
  await indexArea(database.withPlugin(plugin), WORLD_BBOX);
}
