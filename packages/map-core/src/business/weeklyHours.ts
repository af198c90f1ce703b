/** Minutes after local midnight. A closing minute that is not after the opening minute is on the next day. */
export interface DayHours {
  opensAtMinute: number;
  closesAtMinute: number;
}

/** Seven entries from Monday, with null for a closed day. */
export type WeeklyHours = (DayHours | null)[];

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const MINUTES_PER_DAY = 1440;

function formatMinute(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function formatDayHours({
  opensAtMinute,
  closesAtMinute,
}: DayHours): string {
  return `${formatMinute(opensAtMinute)}-${formatMinute(closesAtMinute || MINUTES_PER_DAY)}`;
}

/** An OpenStreetMap `opening_hours` value. Its rules are joined by commas, so that a night extends into the next day. */
export function convertToOpeningHours(weeklyHours: WeeklyHours): string {
  const rules = weeklyHours.flatMap((day, index) =>
    day ? [`${WEEKDAYS[index]} ${formatDayHours(day)}`] : [],
  );
  return rules.join(', ') || 'off';
}
