/** The trimmed value of the first tag that has one. */
export function getFirstValue(
  ...values: (string | undefined)[]
): string | null {
  return values.map(value => value?.trim()).find(Boolean) ?? null;
}

/** OpenStreetMap separates the values of one tag with semicolons. */
export function splitValues(value: string | null | undefined): string[] {
  return (value ?? '')
    .split(';')
    .map(part => part.trim())
    .filter(Boolean);
}

/** Adds the scheme that mappers often omit. Null for anything but an HTTP(S) address. */
export function parseWebUrl(value: string | null): string | null {
  const [text] = splitValues(value);
  if (!text) {
    return null;
  }
  const url = /^[a-z][a-z0-9+-]*:(?!\d)/i.test(text) ? text : `https://${text}`;
  // In Node 20, URL.canParse rejects a host with a letter such as "ä" once its caller is optimized.
  return /^https?:\/\/[^/\s]+\.[^/\s]/i.test(url) && URL.parse(url)
    ? url
    : null;
}

/** Builds a lookup from lists of tag values. A Map, because a tag's value can be `constructor`. */
export function createValueLookup<Result extends string>(
  valuesByResult: Partial<Record<Result, string[]>>,
): Map<string | undefined, Result> {
  const entries = Object.entries(valuesByResult) as [Result, string[]][];
  return new Map(
    entries.flatMap(([result, values]) =>
      values.map(value => [value, result] as const),
    ),
  );
}
