import { projectToMercator } from '@okolo/map-core/geo';
import {
  DISC,
  estimateTextWidth,
  getWorldSize,
  PIN_LABEL,
  type PinCluster,
} from '@okolo/map-core/style';

export const PIN_LABEL_HEIGHT = 32;

interface Box {
  centerX: number;
  top: number;
  width: number;
  height: number;
}

function hasOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.centerX - second.centerX) <
      (first.width + second.width) / 2 &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

/** Google's markers have no collision detection. Returns the pins whose label, drawn below them, covers no other pin or label. */
export function selectLabelledPinIds(
  clusters: PinCluster[],
  zoom: number,
): Set<string> {
  const worldSize = getWorldSize(zoom);
  const pinBoxes = clusters.map(({ pin }): Box => {
    const { x, y } = projectToMercator(pin.location);
    return {
      centerX: x * worldSize,
      top: y * worldSize - DISC.diameter / 2,
      width: DISC.diameter,
      height: DISC.diameter,
    };
  });
  const occupiedBoxes = [...pinBoxes];
  const pinIds = new Set<string>();
  clusters.forEach(({ pin, isSelected }, index) => {
    const textWidths = [pin.title, pin.subtitle].map(name =>
      estimateTextWidth(name ?? '', PIN_LABEL.fontSize),
    );
    const labelBox = {
      centerX: pinBoxes[index].centerX,
      top: pinBoxes[index].top + DISC.imageSize,
      width: Math.min(PIN_LABEL.maximumWidth, Math.max(...textWidths)),
      height: PIN_LABEL_HEIGHT,
    };
    if (
      pin.title &&
      (isSelected || !occupiedBoxes.some(box => hasOverlap(box, labelBox)))
    ) {
      occupiedBoxes.push(labelBox);
      pinIds.add(pin.id);
    }
  });
  return pinIds;
}
