import { CamelCasePlugin, type Kysely } from 'kysely';
import type { DB } from '../src/database/generated/schema';
import { insertWorldOverview } from '../src/osm/world/insertWorldOverview';

export function up(database: Kysely<DB>): Promise<void> {
  return insertWorldOverview(
    database.withPlugin(
      new CamelCasePlugin({ maintainNestedObjectKeys: true }),
    ),
  );
}
