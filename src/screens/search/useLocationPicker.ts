import type { Category } from '@okolo/map-core/categories';
import type { LatLng } from '@okolo/map-core/geo';
import type { NamedFeature } from '@okolo/map-core/names';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { createId } from '../../utils/createId';

export interface LocationPickerOptions {
  title: string;
  /** Where to search and open the map. By default, around the user. */
  center?: LatLng;
  /** True by default. */
  allowsMyLocation?: boolean;
}

/** `nameLocal` is null for an unnamed place, and for a point that could not be named. */
export interface PickedLocation extends LatLng, NamedFeature {
  source: 'search' | 'saved' | 'map' | 'myLocation';
  placeId: string | null;
  countryCode: string | null;
  category: Category | null;
}

// Navigation params must be serialisable, so the screen reaches its caller through an id.
const resolversByRequestId = new Map<
  string,
  (location: PickedLocation | null) => void
>();

/** Only the first call for a request has an effect. */
export function resolveLocationRequest(
  requestId: string,
  location: PickedLocation | null,
): void {
  resolversByRequestId.get(requestId)?.(location);
  resolversByRequestId.delete(requestId);
}

/** Returns a function that opens the picker, and resolves to the location or to null when the user goes back. */
export function useLocationPicker(): (
  options: LocationPickerOptions,
) => Promise<PickedLocation | null> {
  const navigation = useNavigation();
  return useCallback(
    options =>
      new Promise(resolve => {
        const requestId = createId();
        resolversByRequestId.set(requestId, resolve);
        navigation.dispatch(
          StackActions.push('LocationPicker', { ...options, requestId }),
        );
      }),
    [navigation],
  );
}
