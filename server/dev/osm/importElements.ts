import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { StorageContext } from '../../src/context';
import { importOsm, type ImportResult } from '../../src/osm/importOsm';
import { writePbf, type OsmElements } from './writePbf';

/** Passes `elements` through the real importer. A second call with the same `regionName` replaces that region's data. */
export async function importElements(
  context: StorageContext,
  elements: OsmElements,
  regionName = 'test',
): Promise<ImportResult> {
  const directory = await mkdtemp(path.join(tmpdir(), 'okolo-osm-'));
  try {
    const source = path.join(directory, 'elements.osm.pbf');
    await writePbf(source, elements);
    return await importOsm(context, { source, regionName });
  } finally {
    await rm(directory, { recursive: true });
  }
}
