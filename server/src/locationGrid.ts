// Hides an exact position by moving it to the centre of a fixed grid cell. Rows have a constant
// height, and each row is divided into a whole number of cells of about that width. The grid has
// no random part, so averaging many items from one position reveals nothing more than one item.
import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type LatLng,
} from '@okolo/map-core/geo';

const CELL_SIZE_M = 250;
const ROW_COUNT = Math.round((180 * METRES_PER_DEGREE) / CELL_SIZE_M);

function getCellCenter(fraction: number, cellCount: number): number {
  const cellIndex = Math.min(Math.floor(fraction * cellCount), cellCount - 1);
  return (cellIndex + 0.5) / cellCount;
}

/** Store only the result, so that responses, distances and filters cannot use the exact position. */
export function snapToLocationGrid(point: LatLng): LatLng {
  const lat = getCellCenter((point.lat + 90) / 180, ROW_COUNT) * 180 - 90;
  const columnCount = Math.max(
    1,
    Math.round(2 * ROW_COUNT * Math.cos(lat * RADIANS_PER_DEGREE)),
  );
  const lng = getCellCenter((point.lng + 180) / 360, columnCount) * 360 - 180;
  return { lat, lng };
}
