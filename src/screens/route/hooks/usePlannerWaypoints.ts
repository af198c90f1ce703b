import type { LatLng } from '@okolo/map-core/geo';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reorderItems } from 'react-native-reorderable-list';
import { useReverseGeocode } from '../../../api/search';
import { useGetDisplayName } from '../../../components/place';
import { useLocationStore } from '../../../hooks/useUserLocation';
import { useLocationPicker } from '../../search/useLocationPicker';
import {
  createWaypoint,
  getWaypointLabel,
  type PlannerWaypoint,
} from '../plannerWaypoints';
import type { RoutePlannerParams } from '../plannerParams';

export interface WaypointEditor {
  waypoints: PlannerWaypoint[];
  chooseWaypoint(index: number): void;
  addStop(): void;
  removeWaypoint(index: number): void;
  moveWaypoint(fromIndex: number, toIndex: number): void;
}

/** The first known location. It does not follow the user, so that the route holds still while they read it. */
function usePlanningLocation(): LatLng | null {
  const hasFix = useLocationStore(state => state.fix !== null);
  return useMemo(() => {
    const { fix } = useLocationStore.getState();
    return hasFix && fix ? { lat: fix.lat, lng: fix.lng } : null;
  }, [hasFix]);
}

export function usePlannerWaypoints({
  origin,
  destination,
}: RoutePlannerParams): WaypointEditor {
  const { t } = useTranslation('route');
  const pickLocation = useLocationPicker();
  const getDisplayName = useGetDisplayName();
  const myLocation = usePlanningLocation();
  const [chosenWaypoints, setChosenWaypoints] = useState(() => [
    createWaypoint(origin ?? 'myLocation'),
    createWaypoint(destination ?? null),
  ]);

  const unnamedEndpoint =
    chosenWaypoints.find(({ endpoint }) => endpoint && !endpoint.displayName)
      ?.endpoint ?? null;
  const address = useReverseGeocode(unnamedEndpoint).data?.value;

  const waypoints = useMemo(
    () =>
      chosenWaypoints.map(waypoint => {
        if (waypoint.isMyLocation) {
          return { ...waypoint, endpoint: myLocation };
        }
        return unnamedEndpoint &&
          waypoint.endpoint === unnamedEndpoint &&
          address &&
          address.kind !== 'point'
          ? {
              ...waypoint,
              endpoint: {
                ...unnamedEndpoint,
                displayName: address.displayName,
              },
            }
          : waypoint;
      }),
    [chosenWaypoints, myLocation, unnamedEndpoint, address],
  );

  async function pickWaypoint(
    title: string,
    index: number,
    replacedCount: 0 | 1,
  ): Promise<void> {
    const center =
      waypoints[index].endpoint ??
      waypoints.find(({ endpoint }) => endpoint)?.endpoint ??
      undefined;
    const picked = await pickLocation({
      title,
      center,
      allowsMyLocation: true,
    });
    if (picked) {
      const { lat, lng, nameLocal, category } = picked;
      const displayName = nameLocal || category ? getDisplayName(picked) : null;
      const waypoint = createWaypoint(
        picked.source === 'myLocation'
          ? 'myLocation'
          : { lat, lng, displayName },
      );
      setChosenWaypoints(current => [
        ...current.slice(0, index),
        waypoint,
        ...current.slice(index + replacedCount),
      ]);
    }
  }

  return {
    waypoints,
    chooseWaypoint: index =>
      void pickWaypoint(getWaypointLabel(t, index, waypoints.length), index, 1),
    addStop: () =>
      void pickWaypoint(t('waypoint.addTitle'), waypoints.length - 1, 0),
    removeWaypoint: removedIndex =>
      setChosenWaypoints(current =>
        current.filter((_, index) => index !== removedIndex),
      ),
    moveWaypoint: (fromIndex, toIndex) =>
      setChosenWaypoints(current => reorderItems(current, fromIndex, toIndex)),
  };
}
