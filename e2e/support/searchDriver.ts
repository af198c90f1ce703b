import type { AppDriver } from './appDriver';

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

export async function dragMap(
  app: AppDriver,
  offsetX: number,
  offsetY: number,
) {
  const { x, y, width } = (await app.page
    .getByTestId('map-canvas')
    .last()
    .boundingBox())!;
  const start = { x: x + width / 2, y: y + 120 };
  await app.page.mouse.move(start.x, start.y);
  await app.page.mouse.down();
  await app.page.mouse.move(start.x + offsetX, start.y + offsetY, { steps: 5 });
  await app.page.mouse.up();
}
