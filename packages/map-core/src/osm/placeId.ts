// A place's id is a version 8 UUID that encodes its source ref: 00000000-0000-800T-80NN-NNNNNNNNNNNN,
// where T is an index into SOURCE_TYPES and N the hexadecimal number, which is below 2^53.

/** `manual` is a place that a moderator added. */
const SOURCE_TYPES = ['node', 'way', 'relation', 'manual'];
const NUMBER_DIGIT_COUNT = 14;
const PLACE_ID_PATTERN =
  /^00000000-0000-800([0-3])-80([01][0-9a-f])-([0-9a-f]{12})$/i;

export function createPlaceId(sourceRef: string): string {
  const [type, numberText] = sourceRef.split('/');
  const typeIndex = SOURCE_TYPES.indexOf(type);
  if (
    typeIndex < 0 ||
    !/^\d+$/.test(numberText) ||
    !Number.isSafeInteger(Number(numberText))
  ) {
    throw new Error(
      `sourceRef must be a type and a number such as node/123, received ${sourceRef}`,
    );
  }
  const digits = Number(numberText)
    .toString(16)
    .padStart(NUMBER_DIGIT_COUNT, '0');
  return `00000000-0000-800${typeIndex}-80${digits.slice(0, 2)}-${digits.slice(2)}`;
}

/** The inverse of `createPlaceId`. Null when `placeId` is not a place's id. */
export function getPlaceSourceRef(placeId: string): string | null {
  const match = PLACE_ID_PATTERN.exec(placeId);
  return (
    match &&
    `${SOURCE_TYPES[Number(match[1])]}/${parseInt(match[2] + match[3], 16)}`
  );
}
