import type { OsmTags } from '@okolo/map-core/osm';
import type { LocalityKind } from '@okolo/map-core/tiles';
import { createValueLookup } from '../tagValues';

/** Countries come from the world data only. */
export type ImportedLocalityKind = Exclude<LocalityKind, 'country'>;

interface LocalityRule {
  /** Assumed when the population is not mapped. */
  population: number;
  minZoom: number;
}

const LOCALITY_RULES: Record<ImportedLocalityKind, LocalityRule> = {
  city: { population: 100_000, minZoom: 7 },
  town: { population: 10_000, minZoom: 9 },
  village: { population: 700, minZoom: 11 },
  hamlet: { population: 60, minZoom: 13 },
  district: { population: 8000, minZoom: 11 },
  neighbourhood: { population: 1000, minZoom: 13 },
  island: { population: 500, minZoom: 12 },
};

export const SETTLEMENT_KINDS: LocalityKind[] = [
  'city',
  'town',
  'village',
  'hamlet',
];

const KINDS_BY_PLACE_TAG = createValueLookup<ImportedLocalityKind>({
  city: ['city'],
  town: ['town'],
  village: ['village'],
  hamlet: ['hamlet', 'isolated_dwelling'],
  district: ['borough', 'suburb'],
  neighbourhood: ['quarter', 'neighbourhood'],
  island: ['island', 'islet'],
});

/** The zoom from which a settlement of at least this population is labelled. */
const MIN_ZOOMS_BY_POPULATION = [
  [5_000_000, 3],
  [1_500_000, 4],
  [500_000, 5],
  [200_000, 6],
  [80_000, 7],
  [30_000, 8],
];
/** A capital is labelled this many levels earlier than its population implies. */
const CAPITAL_ZOOM_BONUS = 2;
const CAPITAL_IMPORTANCE_BONUS = 0.1;
const LARGEST_POPULATION = 30_000_000;
const PEOPLE_PER_SQUARE_METRE = 0.0015;
const MINIMUM_RADIUS_M = 400;

export interface LocalityProfile {
  kind: ImportedLocalityKind;
  population: number | null;
  isCapital: boolean;
}

export function findLocalityProfile(tags: OsmTags): LocalityProfile | null {
  const kind = KINDS_BY_PLACE_TAG.get(tags.place);
  if (!kind) {
    return null;
  }
  const population = Number(tags.population?.replace(/[\s,.]/g, ''));
  return {
    kind,
    population:
      Number.isInteger(population) &&
      population > 0 &&
      population < LARGEST_POPULATION * 10
        ? population
        : null,
    isCapital: tags.capital === 'yes' || tags.capital === '2',
  };
}

/** In (0, 1), logarithmic in the population. */
export function computeLocalityImportance({
  kind,
  population,
  isCapital,
}: LocalityProfile): number {
  const size =
    Math.log(population ?? LOCALITY_RULES[kind].population) /
    Math.log(LARGEST_POPULATION);
  const weight = SETTLEMENT_KINDS.includes(kind) ? 0.9 : 0.7;
  return Math.min(
    0.99,
    Math.max(0.1, size * weight + (isCapital ? CAPITAL_IMPORTANCE_BONUS : 0)),
  );
}

export function computeLocalityMinZoom({
  kind,
  population,
  isCapital,
}: LocalityProfile): number {
  const step =
    SETTLEMENT_KINDS.includes(kind) &&
    MIN_ZOOMS_BY_POPULATION.find(
      ([threshold]) => (population ?? 0) >= threshold,
    );
  const zoom = Math.min(
    LOCALITY_RULES[kind].minZoom,
    step ? step[1] : Infinity,
  );
  return Math.max(
    MIN_ZOOMS_BY_POPULATION[0][1],
    zoom - (isCapital ? CAPITAL_ZOOM_BONUS : 0),
  );
}

/** For a locality whose boundary is unknown. */
export function estimateLocalityRadiusM({
  kind,
  population,
}: Pick<LocalityProfile, 'kind' | 'population'>): number {
  const areaM2 =
    (population ?? LOCALITY_RULES[kind].population) / PEOPLE_PER_SQUARE_METRE;
  return Math.max(MINIMUM_RADIUS_M, Math.sqrt(areaM2 / Math.PI));
}
