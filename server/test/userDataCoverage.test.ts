import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { userDataCategories } from '../src/features';
import { startTestServer } from './support/testServer';

const server = await startTestServer();

const { rows: foreignKeys } = await sql<{
  tableName: string;
  deleteAction: string;
}>`
  select conrelid::regclass::text as table_name, confdeltype as delete_action
  from pg_constraint where contype = 'f' and confrelid = 'users'::regclass
`.execute(server.context.database);

function convertToCamelCase(name: string) {
  return name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
}

it('exports every table that refers to a user', () => {
  const exportedTables = new Set<string>(
    userDataCategories.flatMap(category => category.tables),
  );
  const missingTables = foreignKeys
    .map(key => convertToCamelCase(key.tableName))
    .filter(name => !exportedTables.has(name));
  expect(missingTables).toEqual([]);
});

it('cascades or clears every reference to a purged user', () => {
  const CASCADE = 'c';
  const SET_NULL = 'n';
  expect(
    foreignKeys.filter(key => ![CASCADE, SET_NULL].includes(key.deleteAction)),
  ).toEqual([]);
});

it('exports every category for a new user', async () => {
  const user = await server.createTestUser();
  for (const category of userDataCategories) {
    expect(
      await category.exportRecords(server.context, user.id),
    ).toBeInstanceOf(Array);
  }
});
