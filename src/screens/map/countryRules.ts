import {
  containsPoint,
  splitAtAntimeridian,
  type Bbox,
  type LatLng,
} from '@okolo/map-core/geo';
import { normalizeText } from '@okolo/map-core/search';
import type { Country } from '../../api/countries';
import type { CameraTarget, MapViewport } from '../../components/map';

const STREET_ZOOM = 16;
const REGION_ZOOM = 13.5;
const COUNTRY_MAXIMUM_ZOOM = 9;
/** Below this zoom the world overview is all that any country shows. */
const DETAIL_ZOOM = 8;

export type CountryRow = Country | 'withData' | 'withoutData';
export type MissingData =
  { kind: 'country'; country: Country } | { kind: 'area' };

/** The user's last choice. Before any choice: the phone's country, unless only other countries have data. */
export function resolveCountry(
  countries: Country[],
  chosenCode: string | null,
  deviceCode: string,
): Country | undefined {
  const deviceCountry = countries.find(({ code }) => code === deviceCode);
  return (
    countries.find(({ code }) => code === chosenCode) ??
    (deviceCountry?.hasData
      ? deviceCountry
      : countries.find(({ hasData }) => hasData)) ??
    deviceCountry
  );
}

/** A country opens where its data is densest, or whole when it has none. */
export function getCountryTarget({ regions, bbox }: Country): CameraTarget {
  return regions.length > 0
    ? { center: regions[0].center, zoom: REGION_ZOOM, bearing: 0, pitch: 0 }
    : { bbox, maximumZoom: COUNTRY_MAXIMUM_ZOOM };
}

/** Outside every import the street level is blank, so the map shows the surrounding towns instead. */
export function getLocationTarget(
  center: LatLng,
  countries: Country[] | undefined,
): CameraTarget {
  const hasData =
    countries?.some(({ regions }) =>
      regions.some(({ bbox }) => containsPoint(bbox, center)),
    ) ?? true;
  return { center, zoom: hasData ? STREET_ZOOM : DETAIL_ZOOM };
}

function hasIntersection(first: Bbox, second: Bbox): boolean {
  return splitAtAntimeridian(first).some(([west, south, east, north]) =>
    splitAtAntimeridian(second).some(
      other =>
        west <= other[2] &&
        east >= other[0] &&
        south <= other[3] &&
        north >= other[1],
    ),
  );
}

/** Why the view has no streets or places, or null when it has them or is not expected to. */
export function findMissingData(
  countries: Country[],
  chosenCountry: Country | undefined,
  { bbox, center, zoom }: Pick<MapViewport, 'bbox' | 'center' | 'zoom'>,
): MissingData | null {
  const isOverview = zoom < DETAIL_ZOOM;
  if (
    !isOverview &&
    countries.some(({ regions }) =>
      regions.some(region => hasIntersection(region.bbox, bbox)),
    )
  ) {
    return null;
  }
  if (
    chosenCountry &&
    !chosenCountry.hasData &&
    containsPoint(chosenCountry.bbox, center)
  ) {
    return { kind: 'country', country: chosenCountry };
  }
  return isOverview ? null : { kind: 'area' };
}

/** The rows of the country picker: a section heading, then its countries by name. `searchText` matches any of their names. */
export function listCountryRows(
  countries: Country[],
  searchText: string,
  getName: (country: Country) => string,
): CountryRow[] {
  const matches = countries
    .filter(({ nameLocal, names }) =>
      [nameLocal, ...Object.values(names)].some(name =>
        normalizeText(name).includes(normalizeText(searchText.trim())),
      ),
    )
    .map(country => ({ country, name: normalizeText(getName(country)) }))
    .sort((first, second) => (first.name < second.name ? -1 : 1))
    .map(({ country }) => country);
  return (['withData', 'withoutData'] as const).flatMap(section => {
    const members = matches.filter(
      ({ hasData }) => hasData === (section === 'withData'),
    );
    return members.length > 0 ? [section, ...members] : [];
  });
}
