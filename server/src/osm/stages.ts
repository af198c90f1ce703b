import { createSearchIndexStage } from '../features/search/importStage';
import { createChunkStage } from '../features/offline/chunkStage';
import { createAddressStage } from './gazetteer/addressStage';
import { createLocalityStage } from './gazetteer/localityStage';
import { StreetNameIndex } from './gazetteer/streetNameIndex';
import { createStreetStage } from './gazetteer/streetStage';
import type { ImportStage } from './importStage';
import { createMapFeatureStage } from './mapFeatures/mapFeatureStage';
import { createPlaceStage } from './places/placeStage';
import { createWebcamStage } from './places/webcamStage';
import { createRoadNetworkStage } from './roadNetwork/roadNetworkStage';
import { createSeaStage } from './sea/seaStage';

/** A stage may read what the stages before it have written. */
export function createImportStages(): ImportStage[] {
  const streetNames = new StreetNameIndex();
  return [
    createLocalityStage(),
    createMapFeatureStage(),
    createSeaStage(),
    createStreetStage(streetNames),
    createAddressStage(streetNames),
    createPlaceStage(streetNames),
    createWebcamStage(),
    createSearchIndexStage(),
    createRoadNetworkStage(),
    createChunkStage(),
  ];
}
