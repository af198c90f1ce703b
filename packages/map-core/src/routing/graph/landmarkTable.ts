/**
 * Lower bounds for the ALT heuristic (A*, landmarks, triangle inequality), for one cell and mode.
 *
 * Each column is a potential: along any path it grows by no more than the path's cost. The cost
 * from a landmark is one, and so is the negated cost to a landmark. A difference of two potentials
 * is therefore a lower bound of the cost between their vertices.
 */
export interface LandmarkTable {
  columnCount: number;
  /** Potentials are rounded to multiples of this cost. */
  costPerUnit: number;
  /** By vertex. No path joins two vertices with different values. */
  components: Uint16Array;
  /** One row of `columnCount` values per vertex. */
  potentials: Uint16Array;
}

const HEADER_LENGTH = 2;

export function encodeLandmarkTable(table: LandmarkTable): Uint8Array {
  const values = new Uint16Array(
    HEADER_LENGTH + table.components.length + table.potentials.length,
  );
  values.set([table.columnCount, table.costPerUnit]);
  values.set(table.components, HEADER_LENGTH);
  values.set(table.potentials, HEADER_LENGTH + table.components.length);
  return new Uint8Array(values.buffer);
}

export function decodeLandmarkTable(bytes: Uint8Array): LandmarkTable {
  // The copy is aligned for 16-bit access, which `bytes` may not be.
  const values = new Uint16Array(new Uint8Array(bytes).buffer);
  const [columnCount, costPerUnit] = values;
  const potentialsStart =
    HEADER_LENGTH + (values.length - HEADER_LENGTH) / (columnCount + 1);
  return {
    columnCount,
    costPerUnit,
    components: values.subarray(HEADER_LENGTH, potentialsStart),
    potentials: values.subarray(potentialsStart),
  };
}
