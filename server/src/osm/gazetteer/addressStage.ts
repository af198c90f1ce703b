import { computeDistanceM, type LatLng } from '@okolo/map-core/geo';
import type { OsmTags } from '@okolo/map-core/osm';
import { replaceRegionRows, updateStatistics } from '../bulkWrite';
import { computeShapePoint } from '../geometry/shape';
import type { ImportStage } from '../importStage';
import { getFirstValue } from '../tagValues';
import { loadSettlementLookup } from './settlementLookup';
import type { StreetNameIndex } from './streetNameIndex';

/** Elements with the same street and number within this distance are one address. */
const DUPLICATE_DISTANCE_M = 200;

interface Address extends LatLng {
  sourceRef: string;
  houseNumber: string;
  street: string;
  postcode: string | null;
  city: string | null;
}

export interface AddressTags {
  houseNumber: string | null;
  street: string | null;
  postcode: string | null;
  city: string | null;
}

export function readAddressTags(tags: OsmTags): AddressTags {
  return {
    houseNumber: getFirstValue(
      tags['addr:housenumber'],
      tags['contact:housenumber'],
    ),
    street: getFirstValue(
      tags['addr:street'],
      tags['addr:place'],
      tags['contact:street'],
    ),
    postcode: getFirstValue(tags['addr:postcode'], tags['contact:postcode']),
    city: getFirstValue(tags['addr:city'], tags['contact:city']),
  };
}

export function createAddressStage(streetNames: StreetNameIndex): ImportStage {
  const addressesByText = new Map<string, Address[]>();
  return {
    name: 'addresses',
    addShape(shape) {
      if (!shape.tags['addr:housenumber']) {
        return;
      }
      const { houseNumber, street, postcode, city } = readAddressTags(
        shape.tags,
      );
      if (houseNumber === null || street === null) {
        return;
      }
      const address = {
        sourceRef: shape.sourceRef,
        houseNumber,
        street,
        postcode,
        city,
        ...computeShapePoint(shape),
      };
      const text = `${street} ${houseNumber}`.toLowerCase();
      const addresses = addressesByText.get(text);
      if (!addresses) {
        addressesByText.set(text, [address]);
        return;
      }
      const duplicateIndex = addresses.findIndex(
        other => computeDistanceM(other, address) < DUPLICATE_DISTANCE_M,
      );
      if (duplicateIndex < 0) {
        addresses.push(address);
      } else if (
        shape.tags.building &&
        addresses[duplicateIndex].sourceRef.startsWith('node/')
      ) {
        // The building outlasts the shops in it, so its ref is the stable one.
        addresses[duplicateIndex] = address;
      }
    },
    async write(context, region) {
      const findSettlement = await loadSettlementLookup(context, region.bbox);
      const rows = [...addressesByText.values()]
        .flat()
        .map(
          ({ sourceRef, houseNumber, street, postcode, city, lat, lng }) => ({
            sourceRef,
            houseNumber,
            postcode,
            lat,
            lng,
            ...streetNames.resolveStreet(street),
            ...findSettlement({ lat, lng }, city),
          }),
        );
      await replaceRegionRows(context, 'addresses', region.id, rows);
      await updateStatistics(context, 'addresses');
    },
  };
}
