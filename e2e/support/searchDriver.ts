import type { AppDriver } from './appDriver';
import { MapDriver } from './mapDriver';

export function getSearchField(app: AppDriver) {
  return app.getField(app.translate('search:placeholder')).last();
}

export function getResultRows(app: AppDriver) {
  return app.page
    .getByRole('group', { name: app.translate('search:results') })
    .last()
    .getByRole('button');
}

/** Opens search from the Map tab, and types `query`. */
export async function openSearch(app: AppDriver, query = '') {
  await app.tapButton(app.translate('map:searchPlaceholder'));
  await getSearchField(app).fill(query);
}

export async function dragResultMap(app: AppDriver) {
  const map = new MapDriver(app.page);
  await map.waitUntilIdle();
  await map.drag({ x: 100, y: 180 }, { x: 180, y: 220 });
  await map.waitUntilIdle();
}
