import { createCorridorBboxes, snapToCells } from '@okolo/map-core/chunks';
import {
  createBboxAround,
  getBboxCenter,
  type Bbox,
} from '@okolo/map-core/geo';
import type { SearchResult } from '@okolo/map-core/search';
import { useMemo, useState } from 'react';
import type { NewArea } from '../../../offline/downloads/DownloadQueue';
import type { OfflineParamList } from '../screens';
import { useNearestLocality } from './useNearestLocality';

/** For a locality whose extent is unknown. */
const DEFAULT_LOCALITY_RADIUS_M = 5000;

interface AreaSelection extends Pick<NewArea, 'name' | 'customName'> {
  kind: 'frame' | 'locality' | 'route';
  /** Null until the map has reported its frame. */
  bboxes: Bbox[] | null;
  setFrame(bbox: Bbox): void;
  /** Null returns to the frame. */
  setLocality(locality: SearchResult | null): void;
}

export function getLocalityBbox(locality: SearchResult): Bbox {
  return locality.bbox ?? createBboxAround(locality, DEFAULT_LOCALITY_RADIUS_M);
}

export function useAreaSelection(
  route: NonNullable<OfflineParamList['OfflineAreaPicker']>['route'],
): AreaSelection {
  const [frame, setFrame] = useState<Bbox | null>(null);
  const [locality, setLocality] = useState<SearchResult | null>(null);
  const nearestLocality = useNearestLocality(
    frame && !locality && !route ? getBboxCenter(frame) : null,
  );
  const corridor = useMemo(
    () => route && createCorridorBboxes(route.points),
    [route],
  );

  if (route && corridor) {
    return {
      kind: 'route',
      bboxes: corridor,
      name: null,
      customName: route.name,
      setFrame,
      setLocality,
    };
  }
  const feature = locality ?? nearestLocality;
  const bbox = locality ? getLocalityBbox(locality) : frame;
  return {
    kind: locality ? 'locality' : 'frame',
    bboxes: bbox && snapToCells(bbox),
    name: feature && {
      nameLocal: feature.nameLocal,
      names: feature.names,
      countryCode: feature.countryCode,
    },
    customName: null,
    setFrame,
    setLocality,
  };
}
