const CONTINUATION_BIT = 0x80;
const STRING_CHUNK_LENGTH = 4096;

/** Writes integers as little-endian base-128 varints of at most 31 bits. */
export class ByteWriter {
  readonly bytes: number[] = [];

  writeUnsigned(value: number): void {
    let rest = value;
    for (; rest >= CONTINUATION_BIT; rest >>>= 7) {
      this.bytes.push((rest & 0x7f) | CONTINUATION_BIT);
    }
    this.bytes.push(rest);
  }

  writeSigned(value: number): void {
    this.writeUnsigned((value << 1) ^ (value >> 31));
  }
}

/** Reads a whole section in one loop, which an interpreter runs several times faster than a call per value. */
export function decodeVarints(bytes: Uint8Array): Int32Array {
  const byteCount = bytes.length;
  const values = new Int32Array(byteCount);
  let valueCount = 0;
  for (let offset = 0; offset < byteCount;) {
    let value = bytes[offset++];
    if (value >= CONTINUATION_BIT) {
      let byte = value;
      value &= 0x7f;
      for (let shift = 7; byte >= CONTINUATION_BIT; shift += 7) {
        byte = bytes[offset++];
        value |= (byte & 0x7f) << shift;
      }
    }
    values[valueCount++] = value;
  }
  return values.subarray(0, valueCount);
}

export function decodeZigzag(value: number): number {
  return (value >>> 1) ^ -(value & 1);
}

export function encodeVarints(values: number[]): number[] {
  const writer = new ByteWriter();
  values.forEach(value => writer.writeUnsigned(value));
  return writer.bytes;
}

/** Text is stored as varints of UTF-16 code units, because Hermes has no TextDecoder. */
export function encodeText(text: string): number[] {
  return encodeVarints(
    Array.from({ length: text.length }, (_, index) => text.charCodeAt(index)),
  );
}

export function decodeText(bytes: Uint8Array): string {
  const codeUnits = decodeVarints(bytes);
  let text = '';
  for (let start = 0; start < codeUnits.length; start += STRING_CHUNK_LENGTH) {
    text += Reflect.apply(
      String.fromCharCode,
      null,
      codeUnits.subarray(start, start + STRING_CHUNK_LENGTH),
    );
  }
  return text;
}
