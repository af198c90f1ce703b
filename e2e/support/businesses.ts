import { TOWN_CENTER } from '../../server/dev/seed/sampleTown';
import type { AppDriver } from './appDriver';
import { callApi } from './devServer';
import { findSamplePlace } from './samplePlaces';

export async function getSampleBusiness(category: string, englishName: string) {
  const place = await findSamplePlace(category, englishName);
  return (await callApi('GET', `/places/${place.id}/ownership`)).business;
}

/** Each call after an approval gives another place, so that a test can run again on the same database. */
export async function findUnownedPlace() {
  const { items } = await callApi(
    'GET',
    `/places/nearby?lat=${TOWN_CENTER.lat}&lng=${TOWN_CENTER.lng}&category=shopping&limit=100`,
  );
  for (const place of items) {
    if (!(await callApi('GET', `/places/${place.id}/ownership`)).isOwned) {
      return place;
    }
  }
  throw new Error('every shop of the sample town has an owner');
}

/** Picks the date that is `dayOffset` days from today. */
export async function pickDate(
  app: AppDriver,
  label: string,
  dayOffset: number,
) {
  const date = new Date(Date.now() + dayOffset * 86_400_000)
    .toISOString()
    .slice(0, 10);
  const picker = app.page.getByLabel('Date picker');
  await app.tapButton(label);
  await picker.fill(date);
  await app.tapButton(app.translate('done'));
  await picker.waitFor({ state: 'detached' });
  return date;
}
