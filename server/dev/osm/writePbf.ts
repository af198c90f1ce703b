// Writes the OSM PBF format: https://wiki.openstreetmap.org/wiki/PBF_Format. The numbers passed to
// the writer are the field numbers of its fileformat.proto and osmformat.proto.
import type { OsmRelationMember, OsmTags } from '@okolo/map-core/osm';
import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

/** Ids must be below 2^52, and may be in any order. A way may refer to nodes that are absent. */
export interface OsmElements {
  nodes?: { id: number; lat: number; lng: number; tags?: OsmTags }[];
  ways?: { id: number; nodeIds: number[]; tags?: OsmTags }[];
  relations?: { id: number; members: OsmRelationMember[]; tags?: OsmTags }[];
}

type StringIndexer = (text: string) => number;

const BLOCK_ELEMENT_COUNT = 8000;
const UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPES = ['node', 'way', 'relation'];

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeFrame(type: string, content: Uint8Array): Buffer {
  const blob = encodeMessage(writer => {
    writer.writeVarintField(2, content.length);
    writer.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage(writer => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function encodeBlocks<Element extends { id: number; tags?: OsmTags }>(
  elements: Element[],
  groupField: number,
  writeElement: (
    writer: PbfWriter,
    element: Element,
    getStringIndex: StringIndexer,
  ) => void,
): Buffer[] {
  const sortedElements = [...elements].sort((a, b) => a.id - b.id);
  const frames: Buffer[] = [];
  for (
    let offset = 0;
    offset < elements.length;
    offset += BLOCK_ELEMENT_COUNT
  ) {
    const stringIndexes = new Map([['', 0]]);
    const getStringIndex: StringIndexer = text => {
      const index = stringIndexes.get(text) ?? stringIndexes.size;
      stringIndexes.set(text, index);
      return index;
    };
    const writeTaggedElement = (element: Element, writer: PbfWriter): void => {
      const tags = Object.entries(element.tags ?? {}).filter(
        (tag): tag is [string, string] => tag[1] !== undefined,
      );
      writeElement(writer, element, getStringIndex);
      writer.writePackedVarint(
        2,
        tags.map(([key]) => getStringIndex(key)),
      );
      writer.writePackedVarint(
        3,
        tags.map(([, value]) => getStringIndex(value)),
      );
    };
    const group = encodeMessage(writer => {
      for (const element of sortedElements.slice(
        offset,
        offset + BLOCK_ELEMENT_COUNT,
      )) {
        writer.writeMessage(groupField, writeTaggedElement, element);
      }
    });
    const stringTable = encodeMessage(writer =>
      [...stringIndexes.keys()].forEach(text =>
        writer.writeStringField(1, text),
      ),
    );
    const block = encodeMessage(writer => {
      writer.writeBytesField(1, stringTable);
      writer.writeBytesField(2, group);
    });
    frames.push(encodeFrame('OSMData', block));
  }
  return frames;
}

/** The file header, then the blocks of nodes, ways and relations. */
export function encodePbfFrames({
  nodes = [],
  ways = [],
  relations = [],
}: OsmElements): Buffer[] {
  return [
    encodeFrame(
      'OSMHeader',
      encodeMessage(writer => writer.writeStringField(4, 'OsmSchema-V0.6')),
    ),
    ...encodeBlocks(nodes, 1, (writer, { id, lat, lng }) => {
      writer.writeSVarintField(1, id);
      writer.writeSVarintField(8, Math.round(lat * UNITS_PER_DEGREE));
      writer.writeSVarintField(9, Math.round(lng * UNITS_PER_DEGREE));
    }),
    ...encodeBlocks(ways, 3, (writer, { id, nodeIds }) => {
      writer.writeVarintField(1, id);
      writer.writePackedSVarint(8, encodeDeltas(nodeIds));
    }),
    ...encodeBlocks(relations, 4, (writer, { id, members }, getStringIndex) => {
      writer.writeVarintField(1, id);
      writer.writePackedVarint(
        8,
        members.map(({ role }) => getStringIndex(role)),
      );
      writer.writePackedSVarint(
        9,
        encodeDeltas(members.map(member => member.id)),
      );
      writer.writePackedVarint(
        10,
        members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
      );
    }),
  ];
}

export function writePbf(
  filePath: string,
  elements: OsmElements,
): Promise<void> {
  return writeFile(filePath, Buffer.concat(encodePbfFrames(elements)));
}
