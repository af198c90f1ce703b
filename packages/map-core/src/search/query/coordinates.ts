import type { LatLng } from '../../geo';

const DECIMAL = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;
const FRACTIONAL = String.raw`[-+]?\d{1,3}\.\d+`;
const COMMA_FRACTIONAL = String.raw`[-+]?\d{1,3},\d+`;

/** Each pattern captures the latitude and then the longitude. The first that matches is used. */
const DECIMAL_PATTERNS = [
  // Android's `geo:0,0?q=lat,lng(label)` puts the point in the parameter.
  `^(?:geo:|https?://).*[?&](?:q|ll|query)=(${DECIMAL})(?:,|%2C) ?(${DECIMAL})(?![\\d.])`,
  `^geo:(?!0,0\\?)(${DECIMAL}), ?(${DECIMAL})(?![\\d.])`,
  `^https?://.*(?:/@|#map=\\d+/)(${DECIMAL})[,/](${DECIMAL})(?![\\d.])`,
  `^\\(?(${FRACTIONAL})°?[,;\\s]+(${FRACTIONAL})°?\\)?$`,
  `^(${COMMA_FRACTIONAL})[,;]?[;\\s]\\s*(${COMMA_FRACTIONAL})$`,
].map(source => new RegExp(source, 'i'));

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = `(${NUMBER})(?:[°\\s]\\s*(?:(${NUMBER})['′’\\s]?\\s*(?:(${NUMBER})(?:["″”]|'')?)?)?)?`;
const HEMISPHERE_PATTERNS = [
  `^${ANGLE}\\s*[NS][,;\\s]*${ANGLE}\\s*[EW]$`,
  `^[NS]\\s*${ANGLE}[,;\\s]*[EW]\\s*${ANGLE}$`,
].map(source => new RegExp(source, 'i'));

function parseNumber(text = '0'): number {
  return Number(text.replace(',', '.'));
}

/** `parts` holds degrees, minutes and seconds. */
function parseAngle(parts: string[], isNegative: boolean): number {
  const [degrees, minutes, seconds] = parts.map(part => parseNumber(part));
  return (degrees + minutes / 60 + seconds / 3600) * (isNegative ? -1 : 1);
}

function findFirstMatch(
  patterns: RegExp[],
  text: string,
): string[] | undefined {
  return patterns.map(pattern => pattern.exec(text)?.slice(1)).find(Boolean);
}

function parsePoint(text: string): LatLng | null {
  const decimals = findFirstMatch(DECIMAL_PATTERNS, text);
  if (decimals) {
    return { lat: parseNumber(decimals[0]), lng: parseNumber(decimals[1]) };
  }
  const angles = findFirstMatch(HEMISPHERE_PATTERNS, text);
  if (!angles) {
    return null;
  }
  return {
    lat: parseAngle(angles.slice(0, 3), /s/i.test(text)),
    lng: parseAngle(angles.slice(3), /w/i.test(text)),
  };
}

/** Reads decimal degrees, degrees with minutes and seconds, a `geo:` URI or a map URL. */
export function parseCoordinates(text: string): LatLng | null {
  const point = parsePoint(text.trim().replace(/\s+/g, ' ').replace(/−/g, '-'));
  return point && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180
    ? point
    : null;
}

/** Five decimals are about one metre. */
export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
