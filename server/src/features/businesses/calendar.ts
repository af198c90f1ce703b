const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** The `YYYY-MM-DD` date at `time` in `timeZone`. */
export function getLocalDate(time: Date, timeZone: string): string {
  let dateFormat = dateFormats.get(timeZone);
  if (!dateFormat) {
    dateFormat = new Intl.DateTimeFormat('sv', { timeZone });
    dateFormats.set(timeZone, dateFormat);
  }
  return dateFormat.format(time);
}

/** The canonical spelling of an IANA name, or null when `name` is not one. */
export function parseTimeZone(name: string): string | null {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions()
      .timeZone;
  } catch {
    return null;
  }
}
