import type { Database } from '../../database/connection';
import { replaceRegionRows, type SharedRow } from '../bulkWrite';
import { encodeLines, MERCATOR_SRID } from '../geometry/ewkb';
import { computeLineLengthM } from '../geometry/measure';
import type { ImportStage } from '../importStage';
import { createSeaField } from './seaField';
import {
  readSeaEvidence,
  resetPatches,
  savePatch,
  splitPatch,
  type Patch,
} from './seaRepository';

const MINIMUM_COASTLINE_LENGTH_M = 0.1;

async function listSeaFaces(
  database: Database,
  patch: Patch,
): Promise<string[]> {
  const field = createSeaField(await readSeaEvidence(database, patch));
  const faces = await splitPatch(database, patch, field.dividers);
  return faces.filter(face => field.isSea(face)).map(face => face.geometry);
}

/** Replaces the world overview's coast around the regions. Adjoining regions share one patch, so their sea has no seam. */
export function createSeaStage(): ImportStage {
  const coastlines: SharedRow<'coastlines'>[] = [];
  return {
    name: 'sea',
    addShape({ sourceRef, tags, lines }) {
      if (
        tags.natural === 'coastline' &&
        lines.some(
          line => computeLineLengthM(line) >= MINIMUM_COASTLINE_LENGTH_M,
        )
      ) {
        coastlines.push({
          sourceRef,
          geometry: encodeLines(lines, MERCATOR_SRID),
        });
      }
    },
    async write(context, region) {
      const { database } = context;
      await replaceRegionRows(context, 'coastlines', region.id, coastlines);
      for (const patch of await resetPatches(database, region.bbox)) {
        await savePatch(
          database,
          patch,
          patch.coastlines === null
            ? null
            : await listSeaFaces(database, patch),
        );
      }
    },
  };
}
