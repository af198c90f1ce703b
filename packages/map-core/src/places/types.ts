import type { Category } from '../categories';
import type { PlaceHours } from '../hours';
import type { NamedFeature } from '../names';

/** What a pin, a row or a preview card shows. */
export interface PlaceSummary extends NamedFeature, PlaceHours {
  id: string;
  sourceRef: string;
  countryCode: string | null;
  category: Category;
  /** From 0 to 1. */
  importance: number;
}

export interface NearbyPlace extends PlaceSummary {
  distanceM: number;
}

export interface PlaceAddress {
  houseNumber: string | null;
  street: NamedFeature | null;
  /** True when no address is mapped and `street` is merely the nearest one. */
  isApproximate?: boolean;
  postcode: string | null;
  locality: NamedFeature | null;
}

export interface PlaceDetail extends PlaceSummary {
  alternativeNames: string[];
  address: PlaceAddress;
  /** As mapped: several values may be separated by semicolons. */
  phone: string | null;
  email: string | null;
  website: string | null;
  brand: string | null;
  cuisines: string[];
  /** Descriptive OpenStreetMap tags, such as `wheelchair`. */
  facts: Record<string, string>;
  /** Whether the place has vanished from the map data. */
  isRetired: boolean;
}

export const MINIMUM_NEARBY_RADIUS_M = 1000;
export const DEFAULT_NEARBY_RADIUS_M = 10_000;
export const MAXIMUM_NEARBY_RADIUS_M = 50_000;
