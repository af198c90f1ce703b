import fc from 'fast-check';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { encodePbfFrames, type OsmElements } from '../../dev/osm/writePbf';
import { OperatorError } from '../../src/operatorError';
import { importOsm } from '../../src/osm/importOsm';
import { getDefaultRegionName } from '../../src/osm/source';
import { createSquare, ExtractBuilder } from '../support/extractBuilder';
import { startTestServer } from '../support/testServer';

const { context } = await startTestServer();
const { database, config } = context;

function createTown(cafeName: string, origin?: { lat: number; lng: number }) {
  return new ExtractBuilder(origin)
    .addNode(1, [0, 0], { amenity: 'cafe', name: cafeName })
    .addWay(1, createSquare([0, 0], 20), { building: 'yes' });
}

const encodePbf = (elements: OsmElements) =>
  Buffer.concat(encodePbfFrames(elements));

async function importBytes(content: Buffer | string) {
  const source = path.join(config.DATA_DIRECTORY, 'town.osm.pbf');
  await writeFile(source, content);
  return importOsm(context, { source });
}

async function readState() {
  return {
    regions: await database
      .selectFrom('regions')
      .select(['name', 'revision'])
      .execute(),
    places: await database
      .selectFrom('places')
      .select(['nameLocal', 'retiredAt'])
      .execute(),
    features: await database
      .selectFrom('mapFeatures')
      .select('sourceRef')
      .where('regionId', 'is not', null)
      .execute(),
  };
}

const updatedTown = encodePbf(createTown('Updated'));
const fileServer = createServer((request, response) => {
  response.writeHead(request.url === '/missing.osm.pbf' ? 404 : 200, {
    'Content-Length': updatedTown.length,
  });
  if (request.url === '/interrupted.osm.pbf') {
    response.write(updatedTown.subarray(0, 40), () => response.destroy());
  } else {
    response.end(updatedTown);
  }
}).listen(0, '127.0.0.1');
await once(fileServer, 'listening');
const baseUrl = `http://127.0.0.1:${(fileServer.address() as AddressInfo).port}`;
afterAll(() => fileServer.close().closeAllConnections());

await importBytes(encodePbf(createTown('Original')));

const [header, nodeFrame, wayFrame] = encodePbfFrames(createTown('Updated'));
const untaggedNodes = Array.from({ length: 1000 }, (_, index) => ({
  id: index + 2,
  lat: 42.6,
  lng: 43.5,
}));

test.each([
  [
    'an XML file',
    '<?xml version="1.0"?><osm></osm>',
    'not an OpenStreetMap PBF file',
  ],
  ['an empty file', '', 'truncated'],
  ['a file cut inside a block', updatedTown.subarray(0, -5), 'truncated'],
  [
    'a file cut after its nodes',
    encodePbf({ nodes: [...createTown('Updated').nodes, ...untaggedNodes] }),
    'truncated',
  ],
  [
    'a corrupt block',
    Buffer.concat([updatedTown.subarray(0, -5), Buffer.alloc(5)]),
    'is corrupt',
  ],
  ['a file without map data', header, 'no roads, buildings or places'],
  [
    'an unsorted file',
    Buffer.concat([header, wayFrame, nodeFrame]),
    'osmium sort',
  ],
  [
    'a negative id',
    encodePbf({ nodes: [{ id: -1, lat: 0, lng: 0 }] }),
    'osmium renumber',
  ],
  [
    'another area under the same file name',
    encodePbf(createTown('Elsewhere', { lat: 50, lng: 10 })),
    '--region',
  ],
])(
  'refuses %s and changes nothing',
  async (_description, content, expectedMessage) => {
    const stateBefore = await readState();
    const error = await importBytes(content).catch((reason: unknown) => reason);
    expect(error).toBeInstanceOf(OperatorError);
    expect((error as Error).message).toContain(expectedMessage);
    expect(await readState()).toEqual(stateBefore);
  },
);

test('refuses a file cut at any byte within a block', async () => {
  const blockEnds = [header.length, header.length + nodeFrame.length];
  const lengths = fc
    .nat(updatedTown.length - 1)
    .filter(length => !blockEnds.includes(length));
  await fc.assert(
    fc.asyncProperty(lengths, async length => {
      await expect(
        importBytes(updatedTown.subarray(0, length)),
      ).rejects.toThrow('truncated');
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('refuses a path that does not exist', async () => {
  await expect(
    importOsm(context, { source: 'absent.osm.pbf' }),
  ).rejects.toThrow('neither a file nor an HTTP(S) URL');
});

test.each([
  ['missing', 'HTTP status 404'],
  ['interrupted', 'Cannot download'],
])(
  'reports a download that is %s, and leaves no file',
  async (name, expectedMessage) => {
    await expect(
      importOsm(context, { source: `${baseUrl}/${name}.osm.pbf` }),
    ).rejects.toThrow(expectedMessage);
    expect(
      (await readdir(config.DATA_DIRECTORY)).filter(entry =>
        entry.startsWith('osm-download'),
      ),
    ).toEqual([]);
  },
);

test('updates a region from a URL and reports progress', async () => {
  const completedSteps: string[] = [];
  await importOsm(context, {
    source: `${baseUrl}/town-latest.osm.pbf`,
    onProgress: (stepName, fraction) =>
      fraction === 1 && completedSteps.push(stepName),
  });
  expect(completedSteps.slice(0, 2)).toEqual(['downloading', 'reading']);
  expect(await readState()).toMatchObject({
    regions: [{ name: 'town', revision: 2 }],
    places: [{ nameLocal: 'Updated' }],
  });
});

test.each([
  '/maps/georgia.osm.pbf',
  'georgia-270111.osm.pbf',
  'https://example.com/europe/georgia-latest.osm.pbf?token=1',
])('derives the region name from %s', source => {
  expect(getDefaultRegionName(source)).toBe('georgia');
});
