// Decides for every point of a patch whether it is sea. An extract's coastline is clipped, has gaps,
// and ends up to kilometres from the world overview's coast, so it cannot simply be closed into
// polygons. Instead, samples of known land and sea are placed along both sides of the coastline, along
// both sides of the overview's coast where no coastline is near, and on roads. Any other point is
// what its nearest sample is. The Voronoi edges between land and sea samples then bridge every gap.
// Lengths are in Web Mercator metres.
import { Delaunay } from 'd3-delaunay';
import { CoastIndex, type Point } from './coastIndex';

const COASTLINE_SAMPLE_SPACING = 60;
const OVERVIEW_SAMPLE_SPACING = 200;
const SAMPLE_OFFSET = 5;
/** Within this distance of the coastline, only the coastline decides. */
const COASTLINE_AUTHORITY_RADIUS = 3 * COASTLINE_SAMPLE_SPACING;
/** The overview's coast is ignored within this distance of the coastline, which exceeds its error. */
export const OVERVIEW_EXCLUSION_RADIUS = 3500;
/** Past an end of the coastline, the overview applies again after this distance. */
const TRANSITION_LENGTH = 600;
const FRAME_DISTANCE = 1e7;

/** All lines have the land on their left. */
export interface SeaEvidence {
  coastlines: Point[][];
  overviewCoast: Point[][];
  /** Points on the edge of the patch and around the coastlines' ends, by what the overview has there. */
  overviewLandPoints: Point[];
  overviewSeaPoints: Point[];
  roadPoints: Point[];
}

export interface Face {
  /** Any point inside the face. */
  point: Point;
  touchesEdge: boolean;
}

export interface SeaField {
  /** Together with the coastlines, these cut the patch into faces that are all land or all sea. */
  dividers: Point[][];
  isSea(face: Face): boolean;
}

interface Sample {
  point: Point;
  isSea: boolean;
}

function sampleBothSides(lines: Point[][], spacing: number): Sample[] {
  const samples: Sample[] = [];
  for (const line of lines) {
    let along = SAMPLE_OFFSET;
    line.slice(1).forEach(([toX, toY], index) => {
      const [fromX, fromY] = line[index];
      const length = Math.hypot(toX - fromX, toY - fromY);
      for (; along < length; along += spacing) {
        const x = fromX + ((toX - fromX) * along) / length;
        const y = fromY + ((toY - fromY) * along) / length;
        const leftX = ((fromY - toY) * SAMPLE_OFFSET) / length;
        const leftY = ((toX - fromX) * SAMPLE_OFFSET) / length;
        samples.push(
          { point: [x + leftX, y + leftY], isSea: false },
          { point: [x - leftX, y - leftY], isSea: true },
        );
      }
      along -= length;
    });
  }
  return samples;
}

function listSamples(evidence: SeaEvidence, coast: CoastIndex): Sample[] {
  const overviewSamples = [
    ...sampleBothSides(evidence.overviewCoast, OVERVIEW_SAMPLE_SPACING),
    ...evidence.overviewLandPoints.map(point => ({ point, isSea: false })),
    ...evidence.overviewSeaPoints.map(point => ({ point, isSea: true })),
  ];
  const isBeyondCoastline = (point: Point): boolean => {
    const proximity = coast.findProximity(point, OVERVIEW_EXCLUSION_RADIUS);
    return (
      !proximity ||
      (proximity.isPastEnd && proximity.distance > TRANSITION_LENGTH)
    );
  };
  const [x, y] = evidence.coastlines[0][0];
  return [
    // A sample can fall on the far side of a narrow pier or canal, so each is checked.
    ...sampleBothSides(evidence.coastlines, COASTLINE_SAMPLE_SPACING).map(
      ({ point }) => ({
        point,
        isSea: (coast.findProximity(point, 2 * SAMPLE_OFFSET)?.offset ?? 0) < 0,
      }),
    ),
    ...overviewSamples.filter(({ point }) => isBeyondCoastline(point)),
    ...evidence.roadPoints
      .filter(isBeyondCoastline)
      .map(point => ({ point, isSea: false })),
    // A distant frame makes every Voronoi edge of the other samples finite.
    ...[
      [-1, -1],
      [-1, 1],
      [1, -1],
      [1, 1],
    ].map(([east, north]): Sample => ({
      point: [x + east * FRAME_DISTANCE, y + north * FRAME_DISTANCE],
      isSea: false,
    })),
  ];
}

/** `evidence.coastlines` must not be empty. */
export function createSeaField(evidence: SeaEvidence): SeaField {
  const coast = new CoastIndex(evidence.coastlines);
  const samples = listSamples(evidence, coast);
  const delaunay = Delaunay.from(samples.map(sample => sample.point));
  const { triangles, halfedges } = delaunay;
  const { circumcenters } = delaunay.voronoi();
  const getCircumcenter = (halfedge: number): Point => {
    const offset = Math.floor(halfedge / 3) * 2;
    return [circumcenters[offset], circumcenters[offset + 1]];
  };

  const dividers: Point[][] = [];
  halfedges.forEach((opposite, halfedge) => {
    if (
      opposite > halfedge &&
      samples[triangles[halfedge]].isSea !== samples[triangles[opposite]].isSea
    ) {
      dividers.push([getCircumcenter(halfedge), getCircumcenter(opposite)]);
    }
  });
  return {
    dividers,
    isSea({ point, touchesEdge }) {
      // The Voronoi cell of a sample on a thin pier or creek reaches far past its tip, as an enclosed face.
      const proximity = coast.findProximity(
        point,
        touchesEdge ? COASTLINE_AUTHORITY_RADIUS : OVERVIEW_EXCLUSION_RADIUS,
      );
      return proximity && !proximity.isPastEnd
        ? proximity.offset < 0
        : samples[delaunay.find(...point)].isSea;
    },
  };
}
