import type { OsmTags } from '@okolo/map-core/osm';
import {
  getLatticePoint,
  OLD_QUARTER_CENTER,
  RIVER_ROW,
  traceBlock,
  tracePath,
  type LatticePosition,
} from './lattice';
import {
  createNameTags,
  createRing,
  type Name,
  type Point,
  type TownBuilder,
} from './TownBuilder';

const COAST_COLUMN = -0.95;
const RIVER_HALF_WIDTH = 0.2;

// prettier-ignore
const DISTRICTS: [LatticePosition, Name][] = [
  [OLD_QUARTER_CENTER, ['ძველი უბანი', 'Old Quarter', 'Старый квартал']],
  [[3.5, 6.5], ['მეთევზეთა უბანი', "Fishermen's Quarter", 'Рыбацкий квартал']],
  [[11.5, -4.5], ['ბაღების უბანი', 'Gardens', 'Сады']],
  [[11.5, 6.5], ['გაღმა უბანი', 'Riverside', 'Заречье']],
];

function addReservedArea(
  town: TownBuilder,
  ring: Point[],
  tags: OsmTags,
): void {
  town.addArea(ring, tags);
  town.occupyArea(ring);
}

function addWater(town: TownBuilder): void {
  // A coastline has the land on its left, so this one runs from north to south.
  town.addWay(
    tracePath([
      [COAST_COLUMN, 19],
      [COAST_COLUMN, -19],
    ]),
    { natural: 'coastline' },
  );
  town.occupyLine(
    tracePath([
      [-0.5, 12],
      [-0.5, -12],
    ]),
    56,
  );
  addReservedArea(town, traceBlock([COAST_COLUMN, -7], [-0.4, 2.8]), {
    natural: 'beach',
    surface: 'sand',
    ...createNameTags(['ოქროს პლაჟი', 'Golden Beach', 'Золотой пляж']),
  });
  addReservedArea(town, traceBlock([COAST_COLUMN, 4.2], [-0.4, 9]), {
    natural: 'beach',
    surface: 'pebblestone',
    ...createNameTags(['ჩრდილოეთის პლაჟი', 'North Beach', 'Северный пляж']),
  });
  addReservedArea(
    town,
    traceBlock(
      [COAST_COLUMN - 0.1, RIVER_ROW - RIVER_HALF_WIDTH],
      [20, RIVER_ROW + RIVER_HALF_WIDTH],
    ),
    { natural: 'water', water: 'river' },
  );
  town.addWay(
    tracePath([
      [20, RIVER_ROW],
      [COAST_COLUMN, RIVER_ROW],
    ]),
    {
      waterway: 'river',
      ...createNameTags(['ცისფერა', 'Tsispera', 'Циспера']),
    },
  );
  for (const bankRow of [RIVER_ROW - 0.44, RIVER_ROW + RIVER_HALF_WIDTH]) {
    addReservedArea(town, traceBlock([0, bankRow], [14, bankRow + 0.24]), {
      landuse: 'grass',
    });
  }
}

function addParks(town: TownBuilder): void {
  // prettier-ignore
  const parks: [LatticePosition, LatticePosition, Name][] = [
    [[0.1, 0.1], [1.92, 1.92], ['ზღვისპირა პარკი', 'Seaside Park', 'Приморский парк']],
    [[4.08, 0.1], [4.9, 0.92], ['მზის სკვერი', 'Sun Square', 'Солнечный сквер']],
    [[10.08, 1.08], [12.92, 2.92], ['მაგნოლიების ბაღი', 'Magnolia Garden', 'Сад магнолий']],
    [[6.08, -5.92], [7.92, -4.08], ['ახალგაზრდობის პარკი', 'Youth Park', 'Парк молодёжи']],
    [[7.08, 6.08], [7.92, 6.92], ['ჭადრების სკვერი', 'Plane Tree Garden', 'Платановый сквер']],
  ];
  for (const [southWest, northEast, name] of parks) {
    addReservedArea(town, traceBlock(southWest, northEast), {
      leisure: 'park',
      ...createNameTags(name),
    });
  }
  town.addArea(createRing(getLatticePoint([11.5, 2]), 85, 42, 0.12), {
    natural: 'water',
    water: 'pond',
    ...createNameTags(['გედების ტბა', 'Swan Pond', 'Лебединый пруд']),
  });
  town.addArea(createRing(getLatticePoint([1, 1.5]), 44, 20, 0.1), {
    natural: 'water',
    water: 'pond',
  });
  addReservedArea(town, traceBlock([2.12, 7.12], [2.88, 7.88]), {
    leisure: 'stadium',
    ...createNameTags(['სტადიონი „ტალღა“', 'Wave Stadium', 'Стадион «Волна»']),
  });
}

function addCountryside(town: TownBuilder): void {
  town.addArea(createRing(getLatticePoint([17.6, -5]), 400, 620, 0.1), {
    natural: 'wood',
  });
  town.addArea(createRing(getLatticePoint([16.5, 9]), 420, 380, 0.12), {
    natural: 'wood',
  });
  town.addArea(createRing(getLatticePoint([2, 13]), 260, 290, 0.1), {
    natural: 'wood',
  });
  town.addArea(createRing(getLatticePoint([1.8, -13]), 230, 270, 0.1), {
    natural: 'wood',
  });
  town.addArea(traceBlock([7, -14], [12, -10.5]), { landuse: 'vineyard' });
  town.addArea(traceBlock([6, 11], [11, 14]), { landuse: 'orchard' });
}

export function addLandscape(town: TownBuilder): void {
  town.addNode([60, 40], {
    place: 'town',
    population: '18400',
    ...createNameTags(['მზიანი', 'Mziani', 'Мзиани']),
  });
  for (const [position, name] of DISTRICTS) {
    town.addNode(getLatticePoint(position), {
      place: 'quarter',
      ...createNameTags(name),
    });
  }
  addWater(town);
  addParks(town);
  addCountryside(town);
}
