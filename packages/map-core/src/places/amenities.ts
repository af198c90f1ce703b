import type { PlaceDetail } from './types';

/** The tag key and the values that establish each amenity. */
const AMENITY_TAGS = {
  wheelchair: ['wheelchair', 'yes', 'designated'],
  wheelchairLimited: ['wheelchair', 'limited'],
  noWheelchair: ['wheelchair', 'no'],
  wifi: ['internet_access', 'wlan', 'wifi', 'yes'],
  outdoorSeating: ['outdoor_seating', 'yes'],
  takeaway: ['takeaway', 'yes', 'only'],
  delivery: ['delivery', 'yes', 'only'],
  driveThrough: ['drive_through', 'yes'],
  vegetarian: ['diet:vegetarian', 'yes', 'only'],
  vegan: ['diet:vegan', 'yes', 'only'],
  halal: ['diet:halal', 'yes', 'only'],
  kosher: ['diet:kosher', 'yes', 'only'],
  glutenFree: ['diet:gluten_free', 'yes', 'only'],
  free: ['fee', 'no'],
  paid: ['fee', 'yes'],
};

export type Amenity = keyof typeof AMENITY_TAGS;

/** The keys of `facts` that `listAmenities` and `getStarCount` read. */
export const AMENITY_FACT_KEYS = [
  'stars',
  ...Object.values(AMENITY_TAGS).map(([key]) => key),
];

export function listAmenities({
  facts,
}: Pick<PlaceDetail, 'facts'>): Amenity[] {
  return (Object.keys(AMENITY_TAGS) as Amenity[]).filter(amenity => {
    const [key, ...values] = AMENITY_TAGS[amenity];
    return values.includes(facts[key]);
  });
}

export function getStarCount({
  facts,
}: Pick<PlaceDetail, 'facts'>): number | null {
  return /^[1-7]/.test(facts.stars ?? '') ? Number(facts.stars[0]) : null;
}
