// Regenerates the Kysely table types and openapi.json.
import { generate, PostgresDialect } from 'kysely-codegen';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../dev/databaseAdministration';
import { connectDatabase } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { routes } from '../src/features';
import { createOpenApiDocument } from '../src/http/openApi';
import { createLogger } from '../src/logger';

const databaseUrl = getDatabaseUrl(`okolo_codegen_${randomUUID().slice(0, 8)}`);
await createDatabase(databaseUrl);
try {
  const { database, pool } = connectDatabase(databaseUrl, createLogger('warn'));
  await migrateDatabase(database, pool).finally(() => database.destroy());

  const dialect = new PostgresDialect({ dateParser: 'string' });
  const introspectedDatabase = await dialect.introspector.connect({
    connectionString: databaseUrl,
    dialect,
  });
  await generate({
    db: introspectedDatabase,
    dialect,
    camelCase: true,
    includePattern: 'public.*',
    excludePattern:
      'public.(spatial_ref_sys|geography_columns|geometry_columns)',
    typeMapping: { int8: 'number' },
    outFile: 'src/database/generated/schema.ts',
  }).finally(() => introspectedDatabase.destroy());
} finally {
  await dropDatabase(databaseUrl);
}

await writeFile(
  'openapi.json',
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);
