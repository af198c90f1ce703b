import { TOWN_CENTER } from '../../server/dev/seed/sampleTown';
import type { AppDriver } from './appDriver';
import { callApi } from './devServer';

/** The sample town's place of `category` with this English name, or else the nearest one without translations. */
export async function findSamplePlace(category: string, englishName?: string) {
  const query = `lat=${TOWN_CENTER.lat}&lng=${TOWN_CENTER.lng}&category=${category}&limit=100`;
  const { items } = await callApi('GET', `/places/nearby?${query}`);
  return items.find(place => place.names.en === englishName);
}

export async function openSamplePlace(
  app: AppDriver,
  category: string,
  englishName?: string,
) {
  const place = await findSamplePlace(category, englishName);
  await app.openLink(`okolo://p/${place.id}`);
  await app.getButton(app.translate('share')).waitFor();
  return place;
}
