import { computeBbox, wrapDegrees, type Bbox } from '@okolo/map-core/geo';
import { createTileNameProperties, type Names } from '@okolo/map-core/names';
import { feature as findCountryFeature } from '@rapideditor/country-coder';
import polylabel from 'polylabel';
import { encodePoint, MERCATOR_SRID } from '../geometry/ewkb';
import { computeRingAreaM2, toLatLng, type Line } from '../geometry/measure';
import { convertImportanceToRank } from '../mapFeatures/labelRules';
import { computeZoomForSize } from '../mapFeatures/mapFeature';
import type { Atlas } from './atlas';
import { getCountryLanguage, type WorldLocality } from './worldLocality';

/** Every offline area includes the tiles with country labels, so these carry a selection of languages. */
const LABEL_LANGUAGES =
  'ar de en es fr he hy it ja ka ko nl pl pt ru th tr uk zh'.split(' ');
const OTHER_LANGUAGES =
  'az be bg bn ca cs da el et fa fi hi hr hu id kk ky lt lv mk ms no ro sk sl sq sr sv tg ur uz vi'.split(
    ' ',
  );

const LABELLED_SIZE_PX = 22;
const MIN_ZOOM_RANGE = [1, 6];
/** A label stays for at least this many levels, and until at least LABEL_MAX_ZOOM. */
const LABEL_ZOOM_SPAN = 3;
const LABEL_MAX_ZOOM = 6;
const LABEL_OUTLINE_VERTEX_COUNT = 400;
const LABEL_PRECISION_RATIO = 0.01;
const LARGEST_AREA_M2 = 2e13;

/** An island belongs to the mainland when it has this share of the largest part's area within this gap. */
const MAINLAND_RULES = [
  { areaRatio: 0.3, gapDegrees: 15 },
  { areaRatio: 0.02, gapDegrees: 3 },
];

interface CountryPart {
  ring: Line;
  areaM2: number;
  bbox: Bbox;
}

const displayNamesByLanguage = new Map<string, Intl.DisplayNames>();

function getCountryName(
  countryCode: string,
  language: string,
): string | undefined {
  const displayNames =
    displayNamesByLanguage.get(language) ??
    new Intl.DisplayNames([language, 'en'], { type: 'region' });
  displayNamesByLanguage.set(language, displayNames);
  return displayNames.of(countryCode);
}

function getCountryNames(countryCode: string, languages: string[]): Names {
  return Object.fromEntries(
    languages.map(language => [
      language,
      getCountryName(countryCode, language) ?? countryCode,
    ]),
  );
}

/** `parts` is ordered by area. Overseas parts are left out, so that the bounds frame what people expect. */
function computeMainlandBbox([largest, ...others]: CountryPart[]): Bbox {
  let [west, south, east, north] = largest.bbox;
  for (const { areaM2, bbox } of others) {
    const gapDegrees = Math.max(
      bbox[0] - east,
      west - bbox[2],
      bbox[1] - north,
      south - bbox[3],
    );
    if (
      MAINLAND_RULES.some(
        rule =>
          areaM2 >= largest.areaM2 * rule.areaRatio &&
          gapDegrees <= rule.gapDegrees,
      )
    ) {
      [west, south, east, north] = [
        Math.min(west, bbox[0]),
        Math.min(south, bbox[1]),
        Math.max(east, bbox[2]),
        Math.max(north, bbox[3]),
      ];
    }
  }
  return [wrapDegrees(west), south, wrapDegrees(east), north];
}

function createCountry(
  countryCode: string,
  parts: CountryPart[],
): WorldLocality {
  const [{ ring, bbox }] = parts;
  const stride = Math.ceil(ring.length / LABEL_OUTLINE_VERTEX_COUNT);
  const [unwrappedLng, lat] = polylabel(
    [ring.filter((_, index) => index % stride === 0)],
    (bbox[2] - bbox[0]) * LABEL_PRECISION_RATIO,
  );
  const lng = wrapDegrees(unwrappedLng);
  const [west, south, east, north] = computeMainlandBbox(parts);

  const areaM2 = parts.reduce((sum, part) => sum + part.areaM2, 0);
  const importance = Math.min(
    1,
    0.8 + (0.2 * Math.log(areaM2)) / Math.log(LARGEST_AREA_M2),
  );
  const minZoom = Math.min(
    MIN_ZOOM_RANGE[1],
    Math.max(
      MIN_ZOOM_RANGE[0],
      computeZoomForSize(Math.sqrt(areaM2), lat, LABELLED_SIZE_PX),
    ),
  );
  const nameLocal =
    getCountryName(countryCode, getCountryLanguage(countryCode)) ?? countryCode;
  const labelNames = getCountryNames(countryCode, LABEL_LANGUAGES);
  return {
    row: {
      sourceRef: `country/${countryCode}`,
      kind: 'country',
      nameLocal,
      names: {
        ...labelNames,
        ...getCountryNames(countryCode, OTHER_LANGUAGES),
      },
      alternativeNames: [
        ...new Set(
          ['en', 'ru'].map(
            language =>
              new Intl.DisplayNames(language, {
                type: 'region',
                style: 'short',
              }).of(countryCode) ?? nameLocal,
          ),
        ),
      ],
      importance,
      population: null,
      countryCode,
      lat,
      lng,
      west,
      south,
      east,
      north,
    },
    label: {
      layer: 'label',
      properties: {
        class: 'country',
        rank: convertImportanceToRank(importance),
        ...createTileNameProperties({
          nameLocal,
          names: labelNames,
          countryCode,
        }),
      },
      minZoom,
      maxZoom: Math.max(LABEL_MAX_ZOOM, minZoom + LABEL_ZOOM_SPAN),
      geometry: encodePoint([lng, lat], MERCATOR_SRID),
    },
  };
}

export function createWorldCountries({ countries }: Atlas): WorldLocality[] {
  const partsByCountry = new Map<string, CountryPart[]>();
  for (const { id, name, polygons } of countries) {
    const countryCode =
      name === 'Kosovo'
        ? 'XK'
        : id && findCountryFeature(id)?.properties.iso1A2;
    if (countryCode && countryCode !== 'AQ') {
      const parts = polygons.map(([ring]) => ({
        ring,
        areaM2: computeRingAreaM2(ring),
        bbox: computeBbox(ring.map(toLatLng)),
      }));
      partsByCountry.set(countryCode, [
        ...(partsByCountry.get(countryCode) ?? []),
        ...parts,
      ]);
    }
  }
  return [...partsByCountry]
    .filter(([, parts]) => parts.some(part => part.areaM2 > 0))
    .map(([countryCode, parts]) =>
      createCountry(
        countryCode,
        parts.sort((a, b) => b.areaM2 - a.areaM2),
      ),
    );
}
