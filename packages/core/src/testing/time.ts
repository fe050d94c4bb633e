import type { Clock } from '../time/clock';

/** A Tuesday. */
export const TEST_DATE = '2027-01-19';

/** Parses "10:05" (on TEST_DATE) or "2026-04-01 00:15" as IST. */
export function parseIstTime(text: string): number {
  const dateTime = text.includes(' ') ? text : `${TEST_DATE} ${text}`;
  return Date.parse(`${dateTime.replace(' ', 'T')}+05:30`);
}

export interface FakeClock extends Clock {
  setTime: (timeMs: number) => void;
}

export function createFakeClock(initialTimeMs = parseIstTime('15:00')): FakeClock {
  let currentTimeMs = initialTimeMs;
  return {
    getTime: () => currentTimeMs,
    setTime(timeMs) {
      currentTimeMs = timeMs;
    },
  };
}
