/** The bounds of business data, for the app's forms and for the server. */
export const BUSINESS_LIMITS = {
  businessCount: 20,
  nameLength: 80,
  descriptionLength: 2000,
  contactLength: 200,
  photoCount: 10,
  catalogItemCount: 200,
  itemDescriptionLength: 300,
  minimumEvidenceLength: 10,
  evidenceLength: 2000,
  evidencePhotoCount: 5,
  reasonLength: 500,
  guestCount: 20,
  nightCount: 365,
  stayNoteLength: 1000,
};

const DAY_MS = 86_400_000;

/** Both dates are `YYYY-MM-DD`, which parses as UTC, so no time zone changes the result. */
export function countNights(checkIn: string, checkOut: string): number {
  return (Date.parse(checkOut) - Date.parse(checkIn)) / DAY_MS;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}
