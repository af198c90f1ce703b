import type { Layer } from './expressions';
import type { ColorScheme } from './markerColors';
import {
  createBadgeLayer,
  createBodyLayers,
  createPillLayer,
  createPinLabelLayers,
  USER_LAYERS,
  WAYPOINT_LAYERS,
} from './markerLayers';
import type { SceneSourceId } from './sceneData';
import {
  ACCURACY_LAYERS,
  createRouteLayers,
  POLYGON_LAYERS,
} from './shapeLayers';

export interface SceneLayerGroup {
  sourceId: SceneSourceId;
  isBelowLabels: boolean;
  layers: Layer[];
}

/** The layers that draw a MapScene on the vector map, in drawing order. */
export function createSceneLayerGroups(
  colorScheme: ColorScheme,
): SceneLayerGroup[] {
  return [
    { sourceId: 'polygons', isBelowLabels: true, layers: POLYGON_LAYERS },
    { sourceId: 'accuracy', isBelowLabels: true, layers: ACCURACY_LAYERS },
    {
      sourceId: 'routes',
      isBelowLabels: true,
      layers: createRouteLayers(colorScheme),
    },
    {
      sourceId: 'routeLabels',
      isBelowLabels: false,
      layers: [createPillLayer('routeLabels', false)],
    },
    {
      sourceId: 'pins',
      isBelowLabels: false,
      layers: [
        ...createPinLabelLayers(colorScheme),
        ...createBodyLayers('pins', 'disc'),
        createBadgeLayer('pins'),
        createPillLayer('pins', true),
        ...createBodyLayers('pins', 'drop'),
      ],
    },
    { sourceId: 'waypoints', isBelowLabels: false, layers: WAYPOINT_LAYERS },
    { sourceId: 'user', isBelowLabels: false, layers: USER_LAYERS },
  ];
}
