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
import { createRoadNetworkStages } from './roadNetwork/roadNetworkStages';
import { createSeaStage } from './sea/seaStage';

/** A stage may read what the stages before it have written. */
export function createImportStages(): ImportStage[] {
  const streetNames = new StreetNameIndex();
  const roadNetwork = createRoadNetworkStages();
  return [
    roadNetwork.start,
    createLocalityStage(),
    createMapFeatureStage(),
    createSeaStage(),
    createStreetStage(streetNames),
    createAddressStage(streetNames),
    createPlaceStage(streetNames),
    createWebcamStage(),
    createSearchIndexStage(),
    roadNetwork.finish,
    createChunkStage(),
  ];
}
