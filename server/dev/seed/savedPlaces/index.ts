import type { PlaceFilter, SavedPlaceKind } from '@okolo/map-core/places';
import type { AppContext } from '../../../src/context';
import { listNearbyPlaces } from '../../../src/features/places/service';
import { savedPlaceInputSchema } from '../../../src/features/savedPlaces/schemas';
import { savePlace } from '../../../src/features/savedPlaces/service';
import { getSampleUserId } from '../people';
import { TOWN_CENTER } from '../sampleTown';

const SEARCH_RADIUS_M = 5000;

/** Each entry saves the place of that category nearest to the town centre. */
const SAVED_PLACES: Record<
  string,
  [kind: SavedPlaceKind, category: PlaceFilter, label?: string][]
> = {
  nino: [
    ['work', 'school'],
    ['favorite', 'beach'],
    ['favorite', 'bakery', 'Best khachapuri'],
    ['favorite', 'viewpoint'],
    ['favorite', 'cafe'],
  ],
  emma: [
    ['home', 'hotel'],
    ['favorite', 'museum'],
  ],
  daria: [
    ['favorite', 'pharmacy'],
    ['favorite', 'cafe', 'Здесь удобно работать'],
  ],
};

export async function seedSavedPlaces(context: AppContext): Promise<void> {
  for (const [username, entries] of Object.entries(SAVED_PLACES)) {
    const userId = await getSampleUserId(context, username);
    for (const [kind, filter, label] of entries) {
      const { items } = await listNearbyPlaces(
        context,
        { center: TOWN_CENTER, radiusM: SEARCH_RADIUS_M, filter },
        { limit: 1 },
      );
      for (const place of items) {
        await savePlace(
          context,
          userId,
          savedPlaceInputSchema.parse({
            ...place,
            kind,
            label,
            placeId: place.id,
          }),
        );
      }
    }
  }
}
