// Encodes geometry as hexadecimal EWKB, which is PostGIS's text input for a geometry column.
import { projectToMercator } from '@okolo/map-core/geo';
import type { Line, Polygon, Position } from './measure';

export const WGS84_SRID = 4326;
export const MERCATOR_SRID = 3857;
export const MERCATOR_WORLD_SIZE_M = 2 * Math.PI * 6_378_137;

type Srid = typeof WGS84_SRID | typeof MERCATOR_SRID;

const GEOMETRY_TYPE = {
  point: 1,
  line: 2,
  polygon: 3,
  multiLine: 5,
  multiPolygon: 6,
};
const LITTLE_ENDIAN = 1;
const SRID_FLAG = 0x20000000;
const HEADER_SIZE_BYTES = 13;
const POSITION_SIZE_BYTES = 16;

class EwkbWriter {
  private readonly buffer: Buffer;
  private offset = 0;

  /** Allocates for `lines`, each of which may have a header of its own. */
  constructor(
    private readonly srid: Srid,
    type: number,
    lines: Line[],
  ) {
    this.buffer = Buffer.allocUnsafe(
      lines.reduce(
        (sizeBytes, line) =>
          sizeBytes + HEADER_SIZE_BYTES + line.length * POSITION_SIZE_BYTES,
        HEADER_SIZE_BYTES,
      ),
    );
    this.writeType(type | SRID_FLAG);
    this.writeInteger(srid);
  }

  writeType(type: number): void {
    this.offset = this.buffer.writeUInt8(LITTLE_ENDIAN, this.offset);
    this.writeInteger(type);
  }

  writeInteger(value: number): void {
    this.offset = this.buffer.writeUInt32LE(value, this.offset);
  }

  writePosition([lng, lat]: Position): void {
    if (this.srid === WGS84_SRID) {
      this.writeCoordinates(lng, lat);
      return;
    }
    const { x, y } = projectToMercator({ lat, lng });
    this.writeCoordinates(
      (x - 0.5) * MERCATOR_WORLD_SIZE_M,
      (0.5 - y) * MERCATOR_WORLD_SIZE_M,
    );
  }

  writeLine(line: Line): void {
    this.writeInteger(line.length);
    line.forEach(position => this.writePosition(position));
  }

  toHex(): string {
    return this.buffer.toString('hex', 0, this.offset);
  }

  private writeCoordinates(x: number, y: number): void {
    this.offset = this.buffer.writeDoubleLE(
      y,
      this.buffer.writeDoubleLE(x, this.offset),
    );
  }
}

export function encodePoint(position: Position, srid: Srid): string {
  const writer = new EwkbWriter(srid, GEOMETRY_TYPE.point, [[position]]);
  writer.writePosition(position);
  return writer.toHex();
}

export function encodeLines(lines: Line[], srid: Srid): string {
  const writer = new EwkbWriter(srid, GEOMETRY_TYPE.multiLine, lines);
  writer.writeInteger(lines.length);
  for (const line of lines) {
    writer.writeType(GEOMETRY_TYPE.line);
    writer.writeLine(line);
  }
  return writer.toHex();
}

export function encodePolygons(polygons: Polygon[], srid: Srid): string {
  const writer = new EwkbWriter(
    srid,
    GEOMETRY_TYPE.multiPolygon,
    polygons.flat(),
  );
  writer.writeInteger(polygons.length);
  for (const polygon of polygons) {
    writer.writeType(GEOMETRY_TYPE.polygon);
    writer.writeInteger(polygon.length);
    polygon.forEach(ring => writer.writeLine(ring));
  }
  return writer.toHex();
}
