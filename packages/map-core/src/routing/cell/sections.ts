import { decodeVarints } from './bytes';
import {
  NEIGHBOUR_OFFSETS,
  ROUTING_FORMAT_VERSION,
  SECTION_NAMES,
  type SectionName,
} from './format';

export type CellSections = Record<SectionName, Uint8Array>;

/** Returns views of `bytes`, without decoding them. */
export function splitSections(bytes: Uint8Array): CellSections {
  if (bytes[0] !== ROUTING_FORMAT_VERSION) {
    throw new Error(
      `road cell format version must be ${ROUTING_FORMAT_VERSION}, received ${bytes[0]}`,
    );
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const sections: Partial<CellSections> = {};
  let offset = 1;
  for (const name of SECTION_NAMES) {
    const length = view.getUint32(offset, true);
    sections[name] = new Uint8Array(
      bytes.buffer,
      bytes.byteOffset + offset + 4,
      length,
    );
    offset += 4 + length;
  }
  return sections as CellSections;
}

/** Splits a section of varints into records of `recordLength` values. */
export function decodeRecords(
  section: Uint8Array,
  recordLength: number,
): Int32Array[] {
  const values = decodeVarints(section);
  const records: Int32Array[] = [];
  for (let start = 0; start < values.length; start += recordLength) {
    records.push(values.subarray(start, start + recordLength));
  }
  return records;
}

/** The ids of the cells into which roads of cell `cellId` continue. */
export function listLinkedCellIds(
  cellId: number,
  sections: CellSections,
): number[] {
  const neighbourIndexes = new Set(
    decodeRecords(sections.borders, 3).map(record => record[1]),
  );
  return [...neighbourIndexes].map(index => cellId + NEIGHBOUR_OFFSETS[index]);
}
