import { offsetPoint, type LatLng } from '@okolo/map-core/geo';

/**
 * The central square of Mziani, a fictional town on Georgia's Black Sea coast. The town
 * extends 600 m west of it to the beach, and about 900 m in the other directions.
 */
export const TOWN_CENTER: LatLng = { lat: 41.9, lng: 41.78 };

export function getTownPoint(eastM: number, northM: number): LatLng {
  return offsetPoint(TOWN_CENTER, eastM, northM);
}
