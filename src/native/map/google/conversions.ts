import type { LatLng } from '@okolo/map-core/geo';
import {
  MAP_PALETTES,
  type ColorScheme,
  type MapCamera,
} from '@okolo/map-core/style';
import type {
  Camera,
  LatLng as Coordinate,
  MapStyleElement,
} from 'react-native-maps';

/** Google's world is 256 points wide at zoom 0, half of ours. */
export const GOOGLE_ZOOM_OFFSET = 1;

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function fromCoordinate({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

export function toGoogleCamera({
  center,
  zoom,
  bearing,
  pitch,
}: MapCamera): Camera {
  return {
    center: toCoordinate(center),
    zoom: zoom + GOOGLE_ZOOM_OFFSET,
    heading: bearing,
    pitch,
  };
}

export function fromGoogleCamera({
  center,
  zoom = GOOGLE_ZOOM_OFFSET,
  heading,
  pitch,
}: Camera): MapCamera {
  return {
    center: fromCoordinate(center),
    zoom: zoom - GOOGLE_ZOOM_OFFSET,
    bearing: heading,
    pitch,
  };
}

/** `color` is `#RRGGBB`. */
export function addOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Okolo's palette on Google's map. Google's own places are hidden, because the pins carry both names. */
export function createGoogleMapStyle(
  colorScheme: ColorScheme,
): MapStyleElement[] {
  const palette = MAP_PALETTES[colorScheme];
  const colors = [
    ['all', 'geometry', palette.land],
    ['all', 'labels.text.fill', palette.label.road],
    ['all', 'labels.text.stroke', palette.halo],
    ['administrative', 'geometry.stroke', palette.boundary],
    ['administrative.locality', 'labels.text.fill', palette.label.locality],
    ['landscape.man_made', 'geometry.stroke', palette.buildingOutline],
    ['poi.park', 'geometry', palette.landcover.park],
    ['road', 'geometry.fill', palette.road.street],
    ['road', 'geometry.stroke', palette.roadCasing.street],
    ['road.arterial', 'geometry.fill', palette.road.main],
    ['road.arterial', 'geometry.stroke', palette.roadCasing.main],
    ['road.highway', 'geometry.fill', palette.road.motorway],
    ['road.highway', 'geometry.stroke', palette.roadCasing.motorway],
    ['transit.line', 'geometry', palette.rail],
    ['water', 'geometry', palette.water],
    ['water', 'labels.text.fill', palette.label.water],
  ];
  return [
    ...colors.map(([featureType, elementType, color]) => ({
      featureType,
      elementType,
      stylers: [{ color }],
    })),
    ...['poi', 'transit'].map(featureType => ({
      featureType,
      elementType: 'labels',
      stylers: [{ visibility: 'off' }],
    })),
  ];
}
