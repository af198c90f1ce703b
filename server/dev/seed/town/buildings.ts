import type { OsmTags } from '@okolo/map-core/osm';
import {
  getLatticePoint,
  getOldQuarterWeight,
  type LatticePosition,
} from './lattice';
import type { Street } from './streets';
import {
  interpolatePoint,
  measureDistanceM,
  type Point,
  type TownBuilder,
} from './TownBuilder';

export interface Building {
  center: Point;
  addressTags: OsmTags;
}

interface Lot {
  widthM: number;
  depthM: number;
  setbackM: number;
  gapM: number;
}

const STEP_M = 4;
const TOWN_RADIUS_M = 1350;
const CENTER_RADIUS_M = 480;

/** Narrow terraces in the old quarter, blocks in the centre, and detached houses further out. */
function selectLot(town: TownBuilder, position: LatticePosition): Lot {
  const vary = (minimum: number, maximum: number): number =>
    minimum + town.getRandom() * (maximum - minimum);
  if (getOldQuarterWeight(position) > 0.25) {
    return { widthM: vary(10, 18), depthM: vary(13, 26), setbackM: 2, gapM: 1 };
  }
  if (
    measureDistanceM(getLatticePoint(position), [0, 0]) <
    CENTER_RADIUS_M * vary(0.7, 1.5)
  ) {
    return { widthM: vary(18, 44), depthM: vary(15, 30), setbackM: 3, gapM: 2 };
  }
  return {
    widthM: vary(11, 19),
    depthM: vary(10, 17),
    setbackM: vary(4, 10),
    gapM: vary(5, 14),
  };
}

/** The lot's corners beside `origin`, on the left (`side` 1) or right (-1) of `direction`, enlarged by `marginM`. */
function traceLot(
  origin: Point,
  direction: Point,
  side: number,
  lot: Lot,
  marginM: number,
): Point[] {
  const halfWidthM = lot.widthM / 2 + marginM;
  const [frontM, backM] = [lot.setbackM, lot.setbackM + lot.depthM + marginM];
  return [
    [-halfWidthM, frontM],
    [halfWidthM, frontM],
    [halfWidthM, backM],
    [-halfWidthM, backM],
  ].map(([alongM, acrossM]) => [
    origin[0] + direction[0] * alongM - direction[1] * acrossM * side,
    origin[1] + direction[1] * alongM + direction[0] * acrossM * side,
  ]);
}

function addStreetSide(
  town: TownBuilder,
  { name, positions, halfWidthM }: Street,
  side: number,
): Building[] {
  const buildings: Building[] = [];
  for (const [index, position] of positions.slice(1).entries()) {
    const [from, to] = [
      getLatticePoint(positions[index]),
      getLatticePoint(position),
    ];
    const lengthM = measureDistanceM(from, to);
    if (
      position[0] < 0 ||
      measureDistanceM(from, [150, 0]) >
        TOWN_RADIUS_M * (0.75 + 0.25 * town.getRandom())
    ) {
      continue;
    }
    const direction: Point = [
      (to[0] - from[0]) / lengthM,
      (to[1] - from[1]) / lengthM,
    ];
    const selectedLot = selectLot(town, position);
    const lot = { ...selectedLot, setbackM: selectedLot.setbackM + halfWidthM };
    for (let offsetM = 0; offsetM < lengthM; offsetM += STEP_M) {
      const origin = interpolatePoint(from, to, offsetM / lengthM);
      if (town.isAreaFree(traceLot(origin, direction, side, lot, lot.gapM))) {
        const outline = traceLot(origin, direction, side, lot, 0);
        const houseNumber = buildings.length * 2 + (side === 1 ? 1 : 2);
        const addressTags = {
          'addr:street': name[0],
          'addr:housenumber': String(houseNumber),
          'addr:city': 'მზიანი',
        };
        town.occupyArea(outline);
        town.addArea(outline, { building: 'yes', ...addressTags });
        buildings.push({
          center: interpolatePoint(outline[0], outline[2], 0.5),
          addressTags,
        });
      }
    }
  }
  return buildings;
}

/** Lines each street with houses: odd numbers on the left and even numbers on the right. */
export function addBuildings(town: TownBuilder, streets: Street[]): Building[] {
  return streets.flatMap(street => [
    ...addStreetSide(town, street, 1),
    ...addStreetSide(town, street, -1),
  ]);
}

/** Adds a place in the vacant building nearest to `point`, and removes that building from `vacantBuildings`. */
export function addTenant(
  town: TownBuilder,
  vacantBuildings: Building[],
  point: Point,
  tags: OsmTags,
): void {
  const distancesM = vacantBuildings.map(building =>
    measureDistanceM(building.center, point),
  );
  const [building] = vacantBuildings.splice(
    distancesM.indexOf(Math.min(...distancesM)),
    1,
  );
  town.addNode(building.center, { ...tags, ...building.addressTags });
}
