const TIME_PATTERN = /^(\d{1,2})(?:[:. ]?([0-5]\d))? ?(?:([ap])m?)?$/i;

/** Parses typed text such as "9:34 am", "14.05" or "934" into the minute of the day. Without am or pm it is 24-hour. */
export function parseTimeOfDay(text: string): number | null {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  const meridiem = match[3]?.toLowerCase();
  if (!meridiem) return hour < 24 ? hour * 60 + minute : null;
  if (hour < 1 || hour > 12) return null;
  return ((hour % 12) + (meridiem === 'p' ? 12 : 0)) * 60 + minute;
}

/** The stored `HH:mm` form. */
export function serializeTimeOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
