import type { ReactElement } from 'react';
import type { MapAdapters, MapViewProps } from '../../platform/map';
import { GoogleMapView } from './google/GoogleMapView';
import { MapLibreMapView } from './MapLibreMapView';

/** Google's SDK crashes without an API key and cannot draw downloaded tiles, so MapLibre covers both cases. */
export function createMapAdapters(hasGoogleApiKey: boolean): MapAdapters {
  function MapView(props: MapViewProps): ReactElement {
    const { isLocal, revision } = props.tileSource;
    if (hasGoogleApiKey && !isLocal) {
      return <GoogleMapView {...props} />;
    }
    // MapLibre Native rereads changed tile files only in a new map.
    return <MapLibreMapView key={revision} {...props} />;
  }
  return { MapView };
}
