import { offsetPoint } from '@okolo/map-core/geo';
import { createPlaceId } from '@okolo/map-core/osm';
import type { Insertable } from 'kysely';
import type { AppContext } from '../../src/context';
import type { Places } from '../../src/database/generated/schema';

let lastNodeId = 0;

export function createTestPlaceInserter(
  context: AppContext,
  origin: { lat: number; lng: number },
) {
  return async ({
    eastM = 0,
    northM = 0,
    ...values
  }: Partial<Insertable<Places>> & {
    eastM?: number;
    northM?: number;
  } = {}) => {
    const sourceRef = `node/${++lastNodeId}`;
    const place = {
      id: createPlaceId(sourceRef),
      sourceRef,
      category: 'cafe',
      importance: 0.5,
      timeZone: 'Asia/Tbilisi',
      ...offsetPoint(origin, eastM, northM),
      ...values,
    };
    await context.database.insertInto('places').values(place).execute();
    return place;
  };
}
