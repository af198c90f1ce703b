import {
  containsPoint,
  createBboxAround,
  type Bbox,
} from '@okolo/map-core/geo';
import { extractAlternativeNames, extractNames } from '@okolo/map-core/names';
import { sql } from 'kysely';
import type { StorageContext } from '../../context';
import { replaceRegionRows, type SharedRow } from '../bulkWrite';
import { findCountryCode } from '../countryCode';
import { isInsideRing } from '../geometry/measure';
import {
  computePolygonBbox,
  computeShapePoint,
  type OsmShape,
} from '../geometry/shape';
import type { ImportStage } from '../importStage';
import { createEnvelope } from '../regionRepository';
import {
  computeLocalityImportance,
  estimateLocalityRadiusM,
  findLocalityProfile,
} from './localityRules';

/** World cities are compared with imported settlements within this distance. */
const MATCH_RADIUS_DEGREES = 0.15;
/** Within this distance a world city and an imported city or town are the same, whatever their names. */
const SAME_POINT_RADIUS_DEGREES = 0.012;

function createLocalityRow(shape: OsmShape): SharedRow<'localities'> | null {
  const profile = findLocalityProfile(shape.tags);
  const { nameLocal, names } = extractNames(profile ? shape.tags : {});
  if (!profile || nameLocal === null) {
    return null;
  }
  const point = computeShapePoint(shape);
  const [west, south, east, north] =
    shape.polygons.length > 0 && !shape.isClipped
      ? computePolygonBbox(shape.polygons[0])
      : createBboxAround(point, estimateLocalityRadiusM(profile));
  return {
    sourceRef: shape.sourceRef,
    kind: profile.kind,
    nameLocal,
    names,
    alternativeNames: extractAlternativeNames(shape.tags),
    importance: computeLocalityImportance(profile),
    population: profile.population,
    countryCode: findCountryCode(point),
    ...point,
    west,
    south,
    east,
    north,
  };
}

/** Hides the world cities that an imported locality duplicates, and restores those that none does any more. */
async function updateSupersededWorldCities(
  { database }: StorageContext,
  bbox: Bbox,
): Promise<void> {
  await sql`
    update localities as world
    set is_superseded = exists (
      select from localities as imported
      where imported.region_ids <> '{}'
        and st_dwithin(imported.location, world.location, ${MATCH_RADIUS_DEGREES})
        and (
          imported.kind in ('city', 'town') and st_dwithin(imported.location, world.location, ${SAME_POINT_RADIUS_DEGREES})
          or array(select lower(name) from unnest(world.alternative_names || world.name_local || (world.names ->> 'en')) as name)
            && array(
              select lower(value) from jsonb_each_text(imported.names)
              union all select lower(name) from unnest(imported.alternative_names || imported.name_local) as name
            )
        )
    )
    where world.source_ref like 'geonames/%'
      and world.location && st_expand(${createEnvelope(bbox)}, ${MATCH_RADIUS_DEGREES})
  `.execute(database);
}

export function createLocalityStage(): ImportStage {
  const rowsByName = new Map<string, SharedRow<'localities'>[]>();
  const boundedRefs = new Set<string>();

  /** A locality is often mapped both as a node and as an area. The node keeps its ref and takes the area's bounds. */
  function mergeIntoNode(
    name: string,
    [west, south, east, north]: Bbox,
    isClipped: boolean,
  ): boolean {
    const nodeRow = rowsByName
      .get(name)
      ?.find(
        row =>
          row.sourceRef.startsWith('node/') &&
          containsPoint([west, south, east, north], row),
      );
    // Several areas can bear the name, such as a city and its state. The first of them is kept.
    if (nodeRow && !isClipped && !boundedRefs.has(nodeRow.sourceRef)) {
      Object.assign(nodeRow, { west, south, east, north });
      boundedRefs.add(nodeRow.sourceRef);
    }
    return nodeRow !== undefined;
  }

  /** The outline of a city can bear its administrative name, which differs from that of its node. */
  function isOutlineOfSettlement(
    { kind }: SharedRow<'localities'>,
    { polygons }: OsmShape,
  ): boolean {
    return (
      (kind === 'city' || kind === 'town') &&
      polygons.length > 0 &&
      [...rowsByName.values()]
        .flat()
        .some(
          row =>
            row.kind === kind &&
            isInsideRing([row.lng, row.lat], polygons[0][0]),
        )
    );
  }

  return {
    name: 'localities',
    addShape(shape) {
      const { tags, polygons } = shape;
      if (!tags.place && tags.boundary !== 'administrative') {
        return;
      }
      if (
        tags.name &&
        polygons.length > 0 &&
        mergeIntoNode(
          tags.name,
          computePolygonBbox(polygons[0]),
          shape.isClipped,
        )
      ) {
        return;
      }
      const row = createLocalityRow(shape);
      if (row && !isOutlineOfSettlement(row, shape)) {
        rowsByName.set(row.nameLocal, [
          ...(rowsByName.get(row.nameLocal) ?? []),
          row,
        ]);
      }
    },
    async write(context, region) {
      await replaceRegionRows(
        context,
        'localities',
        region.id,
        [...rowsByName.values()].flat(),
      );
      await updateSupersededWorldCities(context, region.bbox);
    },
  };
}
