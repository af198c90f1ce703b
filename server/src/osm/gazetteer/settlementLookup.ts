import {
  computeDistanceM,
  createBboxAround,
  type Bbox,
  type LatLng,
} from '@okolo/map-core/geo';
import Flatbush from 'flatbush';
import { sql } from 'kysely';
import type { StorageContext } from '../../context';
import { findCountryCode } from '../countryCode';
import { createEnvelope } from '../regionRepository';
import {
  estimateLocalityRadiusM,
  SETTLEMENT_KINDS,
  type ImportedLocalityKind,
} from './localityRules';

/** A settlement claims points up to this multiple of its estimated radius. */
const MAXIMUM_RADIUS_RATIO = 3;
const SEARCH_MARGIN_DEGREES = 0.5;

export type SettlementLookup = (
  point: LatLng,
  cityName?: string | null,
) => { countryCode: string | null; localityRef: string | null };

/**
 * Finds the country and the settlement of a point. Extracts rarely hold complete boundaries, so
 * the settlement is the one that `cityName` names, or else the nearest relative to its size.
 */
export async function loadSettlementLookup(
  { database }: StorageContext,
  bbox: Bbox,
): Promise<SettlementLookup> {
  const rows = await database
    .selectFrom('localities')
    .select([
      'sourceRef',
      'kind',
      'nameLocal',
      'population',
      'countryCode',
      'lat',
      'lng',
    ])
    .where('kind', 'in', SETTLEMENT_KINDS)
    .where('isSuperseded', '=', false)
    .where(
      sql<boolean>`location && st_expand(${createEnvelope(bbox)}, ${SEARCH_MARGIN_DEGREES})`,
    )
    .orderBy('sourceRef')
    .execute();
  if (rows.length === 0) {
    return point => ({
      countryCode: findCountryCode(point),
      localityRef: null,
    });
  }

  const settlements = rows.map(row => ({
    ...row,
    radiusM: estimateLocalityRadiusM({
      kind: row.kind as ImportedLocalityKind,
      population: row.population,
    }),
  }));
  const index = new Flatbush(settlements.length);
  for (const settlement of settlements) {
    index.add(
      ...createBboxAround(
        settlement,
        settlement.radiusM * MAXIMUM_RADIUS_RATIO,
      ),
    );
  }
  index.finish();

  return (point, cityName) => {
    const countryCode = findCountryCode(point);
    let localityRef: string | null = null;
    let bestRatio = MAXIMUM_RADIUS_RATIO;
    for (const settlementIndex of index.search(
      point.lng,
      point.lat,
      point.lng,
      point.lat,
    )) {
      const settlement = settlements[settlementIndex];
      const ratio =
        settlement.nameLocal === cityName
          ? 0
          : computeDistanceM(point, settlement) / settlement.radiusM;
      if (ratio < bestRatio && settlement.countryCode === countryCode) {
        bestRatio = ratio;
        localityRef = settlement.sourceRef;
      }
    }
    return { countryCode, localityRef };
  };
}
