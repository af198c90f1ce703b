import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated/schema';
import { selectMoney } from '../../money';
import { selectAttachedMedia } from '../media/mediaSql';
import type { CatalogItem, CatalogItemInput } from './schemas';

function selectItems(
  database: Database,
): SelectQueryBuilder<DB, 'catalogItems', CatalogItem> {
  return database
    .selectFrom('catalogItems')
    .select([
      'id',
      'kind',
      'section',
      'title',
      'description',
      selectMoney('catalogItems.amount', 'catalogItems.currency').as('price'),
      selectAttachedMedia('catalogItem', 'catalogItems.id').as('photos'),
    ]);
}

export function listItems(
  database: Database,
  businessId: string,
): Promise<CatalogItem[]> {
  return selectItems(database)
    .where('businessId', '=', businessId)
    .orderBy('position')
    .execute();
}

export function findItem(
  database: Database,
  itemId: string,
): Promise<CatalogItem | undefined> {
  return selectItems(database).where('id', '=', itemId).executeTakeFirst();
}

export async function findBusinessIdOfItem(
  database: Database,
  itemId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('catalogItems')
    .select('businessId')
    .where('id', '=', itemId)
    .executeTakeFirst();
  return row?.businessId;
}

type ItemFields = Omit<CatalogItemInput, 'mediaIds'>;

export async function insertItem(
  database: Database,
  businessId: string,
  { price, ...fields }: ItemFields,
): Promise<string> {
  const { id } = await database
    .insertInto('catalogItems')
    .values({ ...fields, ...price, businessId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateItem(
  database: Database,
  itemId: string,
  { price, ...fields }: ItemFields,
): Promise<void> {
  await database
    .updateTable('catalogItems')
    .set({ ...fields, ...price })
    .where('id', '=', itemId)
    .execute();
}

export async function deleteItem(
  database: Database,
  itemId: string,
): Promise<void> {
  await database.deleteFrom('catalogItems').where('id', '=', itemId).execute();
}
