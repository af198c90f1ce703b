// Greedy clustering in screen space. Pins are visited by priority; each joins the first cluster
// whose pin it would overlap, or starts one. A cluster stays at the location of its own pin, so the
// most important pins keep their exact position, icon and name at every zoom.
import { projectToMercator } from '../geo';
import { getWorldSize, MAXIMUM_MAP_ZOOM, type MapSize } from './camera';
import type { MapPin, PinCluster } from './features';
import { DISC, DROP, PILL, PIN_LABEL } from './markerGeometry';

const PIN_GAP = 12;
/** Average advance of a digit, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH_RATIO;
}

/** The room that a pin takes, centred on its location. */
function estimateFootprint({ label }: MapPin, isSelected: boolean): MapSize {
  if (label) {
    return {
      width: estimateTextWidth(label, PILL.fontSize) + 2 * PILL.paddingX,
      height: PILL.height,
    };
  }
  // A selected pin has its head above the location and its name below.
  return isSelected
    ? {
        width: PIN_LABEL.maximumWidth,
        height: 2 * DROP.headElevation + DISC.diameter,
      }
    : { width: DISC.diameter, height: DISC.diameter };
}

/** Returns clusters from the highest priority down. The selected pin always leads its cluster. */
export function clusterPins(
  pins: MapPin[],
  zoom: number,
  selectedPinId: string | null = null,
): PinCluster[] {
  const worldSize = getWorldSize(zoom);
  const rankedPins = [...pins].sort(
    (first, second) =>
      Number(second.id === selectedPinId) -
        Number(first.id === selectedPinId) ||
      (second.priority ?? 0) - (first.priority ?? 0) ||
      (first.id < second.id ? -1 : 1),
  );
  const placed: (MapSize & { x: number; y: number; cluster: PinCluster })[] =
    [];
  for (const pin of rankedPins) {
    const isSelected = pin.id === selectedPinId;
    const { x, y } = projectToMercator(pin.location);
    const { width, height } = estimateFootprint(pin, isSelected);
    const overlapped = placed.find(
      other =>
        Math.abs(other.y - y) * worldSize <
          (other.height + height) / 2 + PIN_GAP &&
        Math.abs(other.x - x) * worldSize < (other.width + width) / 2 + PIN_GAP,
    );
    if (overlapped) {
      overlapped.cluster.members.push(pin);
    } else {
      placed.push({
        x,
        y,
        width,
        height,
        cluster: { pin, members: [pin], isSelected },
      });
    }
  }
  return placed.map(({ cluster }) => cluster);
}

/** The first whole step above `zoom` at which `members` split, or null when they never do. */
export function findExpansionZoom(
  members: MapPin[],
  zoom: number,
): number | null {
  for (let nextZoom = zoom + 1; nextZoom < MAXIMUM_MAP_ZOOM + 1; nextZoom++) {
    const clampedZoom = Math.min(nextZoom, MAXIMUM_MAP_ZOOM);
    if (clusterPins(members, clampedZoom).length > 1) {
      return clampedZoom;
    }
  }
  return null;
}

/** The members that still overlap the cluster's pin at the maximum zoom, starting with that pin. */
export function listInseparablePins({ pin, members }: PinCluster): MapPin[] {
  return members.filter(
    member =>
      member === pin ||
      clusterPins([pin, member], MAXIMUM_MAP_ZOOM).length === 1,
  );
}
