export const EVENT_CATEGORIES = [
  'concert',
  'fair',
  'children',
  'sport',
  'food',
  'culture',
  'meetup',
  'other',
] as const;

export const EVENT_LIMITS = {
  titleLength: 100,
  descriptionLength: 4000,
  addressLength: 200,
  durationDays: 31,
};

/** How long before the start a reminder can fire, longest first. */
export const REMINDER_LEADS_MINUTES = [1440, 120, 60, 30, 15, 5];

const DEFAULT_LEAD_MINUTES = 120;

/** The leads whose reminder time is still in the future. */
export function listAvailableLeads(
  startTimeMs: number,
  nowMs: number,
): number[] {
  return REMINDER_LEADS_MINUTES.filter(
    leadMinutes => startTimeMs - leadMinutes * 60_000 > nowMs,
  );
}

/** Two hours, or the longest available lead for an event that starts sooner. Null when none is left. */
export function getDefaultLeadMinutes(
  startTimeMs: number,
  nowMs: number,
): number | null {
  return (
    listAvailableLeads(startTimeMs, nowMs).find(
      leadMinutes => leadMinutes <= DEFAULT_LEAD_MINUTES,
    ) ?? null
  );
}
