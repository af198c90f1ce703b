import { unzipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { PbfReader } from 'pbf';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const { api } = await startTestServer();

async function downloadBytes(path: string): Promise<Buffer> {
  return (await api.get(path).responseType('blob').expect(200)).body;
}

// Field numbers of glyphs.proto: glyphs.stacks = 1, fontstack.glyphs = 3, glyph.id = 1.
function readCodePoints(data: Buffer) {
  const codePoints: number[] = [];
  const reader = new PbfReader(data);
  const readField = (fieldNumber: number, read: () => void) => (tag: number) =>
    tag === fieldNumber && read();
  const readGlyph = readField(1, () => codePoints.push(reader.readVarint()));
  const readStack = readField(3, () => reader.readMessage(readGlyph, null));
  reader.readFields(
    readField(1, () => reader.readMessage(readStack, null)),
    null,
  );
  return codePoints;
}

test.each([
  ['Latin', 'é', '0-255'],
  ['Greek', 'Ω', '768-1023'],
  ['Cyrillic', 'ё', '1024-1279'],
  ['Armenian', 'Ա', '1280-1535'],
  ['Hebrew', 'א', '1280-1535'],
  ['Thai', 'ก', '3584-3839'],
  ['Georgian', 'ბ', '4096-4351'],
  ['Vietnamese', 'ệ', '7680-7935'],
  ['joined Arabic', 'ﺑ', '65024-65279'],
])('serves %s glyphs in both font stacks', async (_, character, range) => {
  for (const fontStack of ['OkoloRegular', 'OkoloBold']) {
    const glyphs = await downloadBytes(`/map/glyphs/${fontStack}/${range}.pbf`);

    expect(readCodePoints(glyphs)).toContain(character.codePointAt(0));
  }
});

test('serves a range that no font covers as a message without glyphs', async () => {
  const glyphs = await downloadBytes('/map/glyphs/OkoloBold/19968-20223.pbf');

  expect(glyphs.length).toBeGreaterThan(0);
  expect(readCodePoints(glyphs)).toEqual([]);
});

test.each([
  ['/map/glyphs/Arial/0-255.pbf', 400],
  ['/map/glyphs/OkoloBold/1-256.pbf', 404],
  [`/map/glyph-bundles/${'0'.repeat(64)}.zip`, 404],
])('refuses %s with %i', async (path, expectedStatus) => {
  expect((await api.get(path)).status).toBe(expectedStatus);
});

test('bundles all 256 ranges of both font stacks under their checksum', async () => {
  const { body } = await api.get('/map/glyph-bundle').expect(200);

  const bundle = await downloadBytes(new URL(body.url).pathname);

  const paths = Object.keys(unzipSync(bundle));
  expect(paths).toHaveLength(512);
  expect(paths).toContain('OkoloBold/65280-65535.pbf');
  expect(bundle.length).toBe(body.sizeBytes);
  expect(createHash('sha256').update(bundle).digest('hex')).toBe(body.sha256);
});
