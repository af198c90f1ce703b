// Greedy clustering in screen space. Pins are visited by priority; each joins the first cluster
// whose pin it would overlap, or starts one. A cluster stays at the location of its own pin, so the
// most important pins keep their exact position, icon and name at every zoom.
import { projectToMercator } from '../geo';
import { getWorldSize, MAXIMUM_MAP_ZOOM } from './camera';
import type { MapPin, PinCluster } from './features';
import { DISC, PILL } from './markerGeometry';

const PIN_GAP = 6;
/** Average advance of a digit, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH_RATIO;
}

function estimatePinWidth({ label }: MapPin): number {
  return label
    ? estimateTextWidth(label, PILL.fontSize) + 2 * PILL.paddingX
    : DISC.diameter;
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
  const placed: { x: number; y: number; width: number; cluster: PinCluster }[] =
    [];
  for (const pin of rankedPins) {
    const { x, y } = projectToMercator(pin.location);
    const width = estimatePinWidth(pin);
    const overlapped = placed.find(
      other =>
        Math.abs(other.y - y) * worldSize < DISC.diameter + PIN_GAP &&
        Math.abs(other.x - x) * worldSize < (other.width + width) / 2 + PIN_GAP,
    );
    if (overlapped) {
      overlapped.cluster.members.push(pin);
    } else {
      placed.push({
        x,
        y,
        width,
        cluster: { pin, members: [pin], isSelected: pin.id === selectedPinId },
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
