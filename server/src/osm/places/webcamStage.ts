import { replaceRegionRows, type SharedRow } from '../bulkWrite';
import { computeShapePoint } from '../geometry/shape';
import type { ImportStage } from '../importStage';
import { getFirstValue, parseWebUrl } from '../tagValues';

export function createWebcamStage(): ImportStage {
  const webcams: SharedRow<'webcamCandidates'>[] = [];
  return {
    name: 'webcams',
    addShape(shape) {
      const { sourceRef, tags } = shape;
      const address =
        tags['contact:webcam'] ??
        tags.webcam ??
        (tags.surveillance === 'webcam'
          ? (tags.url ?? tags.website)
          : undefined);
      const url = address && parseWebUrl(address);
      if (url) {
        webcams.push({
          sourceRef,
          url,
          nameLocal: getFirstValue(tags.name, tags.description),
          ...computeShapePoint(shape),
        });
      }
    },
    write: (context, region) =>
      replaceRegionRows(context, 'webcamCandidates', region.id, webcams),
  };
}
