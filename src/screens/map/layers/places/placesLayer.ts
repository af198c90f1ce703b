import { useMemo } from 'react';
import { usePlacePins } from '../../../../api/places';
import type { MapViewport } from '../../../../components/map';
import { useGetDisplayName } from '../../../../components/place';
import { useMapStore } from '../../mapStore';
import { defineMapLayer, type LayerContent } from '../types';
import { NearbyHeader } from './NearbyHeader';
import { NearbyList } from './NearbyList';
import { createPlacePin, type PlacePin } from './placePin';
import { PlacePreviewCard } from './PlacePreviewCard';

/** Further out, pins would cover the names of the cities that they are in. */
const MINIMUM_ZOOM = { unfiltered: 11, filtered: 6 };
/** Unfiltered pins are requested for a slightly lower zoom, which leaves room for street names. */
const UNFILTERED_ZOOM_OFFSET = 0.5;

function usePlacesContent({ bbox, zoom }: MapViewport): LayerContent<PlacePin> {
  const filter = useMapStore(state => state.placeFilter);
  const getDisplayName = useGetDisplayName();
  const hasPins =
    zoom >= (filter ? MINIMUM_ZOOM.filtered : MINIMUM_ZOOM.unfiltered);
  const { data, isError, refetch } = usePlacePins(
    hasPins
      ? { bbox, filter, zoom: filter ? zoom : zoom - UNFILTERED_ZOOM_OFFSET }
      : null,
  );

  const places = hasPins ? data?.value : undefined;
  const pins = useMemo(
    () =>
      places?.map(place => createPlacePin(place, getDisplayName(place))) ?? [],
    [places, getDisplayName],
  );
  return { pins, isOffline: data?.isOffline, retry: isError ? refetch : null };
}

export const placesLayer = defineMapLayer<PlacePin>({
  id: 'places',
  icon: 'location-outline',
  selectedIcon: 'location',
  useContent: usePlacesContent,
  PreviewCard: PlacePreviewCard,
  browser: { Header: NearbyHeader, List: NearbyList },
});
