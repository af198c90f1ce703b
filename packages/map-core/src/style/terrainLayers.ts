import {
  interpolateByZoom,
  matchClass,
  selectTileLayer,
  type Layer,
} from './expressions';
import type { MapPalette } from './palette';

/** Everything under the roads. */
export function createTerrainLayers(palette: MapPalette): Layer[] {
  return [
    {
      id: 'land',
      type: 'background',
      paint: { 'background-color': palette.land },
    },
    {
      id: 'landcover',
      type: 'fill',
      ...selectTileLayer('landcover'),
      paint: { 'fill-color': matchClass(palette.landcover, palette.land) },
    },
    {
      id: 'waterway',
      type: 'line',
      ...selectTileLayer('waterway'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': palette.water,
        'line-width': interpolateByZoom(
          {
            8: matchClass({ river: 0.8 }, 0.3),
            14: matchClass({ river: 3.5, canal: 2.5 }, 1),
            18: matchClass({ river: 16, canal: 10 }, 4),
          },
          1.4,
        ),
      },
    },
    {
      id: 'water',
      type: 'fill',
      ...selectTileLayer('water'),
      paint: { 'fill-color': palette.water },
    },
    {
      id: 'pavement',
      type: 'fill',
      ...selectTileLayer('pavement'),
      paint: {
        'fill-color': matchClass({ runway: palette.runway }, palette.pavement),
      },
    },
    {
      id: 'building',
      type: 'fill',
      ...selectTileLayer('building'),
      minzoom: 14,
      paint: {
        'fill-color': palette.building,
        'fill-opacity': interpolateByZoom({ 14: 0.45, 15: 1 }),
      },
    },
    {
      id: 'building-outline',
      type: 'line',
      ...selectTileLayer('building'),
      minzoom: 15,
      paint: {
        'line-color': palette.buildingOutline,
        'line-width': interpolateByZoom({ 15: 0, 16: 0.6, 19: 1.2 }),
      },
    },
    {
      id: 'boundary',
      type: 'line',
      ...selectTileLayer('boundary'),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.boundary,
        'line-width': interpolateByZoom({ 1: 0.5, 6: 1.1, 12: 1.6 }),
      },
    },
  ];
}
