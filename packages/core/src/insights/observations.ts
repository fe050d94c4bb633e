import type { GymSession, HealthEntry } from '../health/schema';
import type { DateRange } from '../time/calendar';
import type { PositionIndex } from '../trades/positionIndex';
import type { ClosedPosition } from '../trades/positions';
import type { Trade } from '../trades/schema';

import {
  convertDayNumberToDate,
  DAY_MS,
  getDayNumber,
  getDayStartMs,
  getIstTimeMs,
  getWeekdayIndex,
  MINUTE_MS,
} from '../time/ist';
import { isClosedPosition, isWin } from '../trades/positions';

export interface HabitLog {
  gymSessions: readonly GymSession[];
  healthEntries: readonly HealthEntry[];
  waterTarget: number;
}

/** A habit is null on the days before the user first logged it. */
interface EntryDay {
  date: string;
  startMs: number;
  weekdayIndex: number;
  hasGymSession: boolean | null;
  meetsWaterTarget: boolean | null;
}

/** A closed position with the circumstances of its entry. */
export interface Observation {
  position: ClosedPosition;
  /** The position's first leg. */
  trade: Trade;
  pnl: number;
  isWin: boolean;
  day: EntryDay;
  /** From 1, counting open positions too. */
  tradeNumber: number;
  /** The IST hour of the entry. Null, like `holdingMinutes` and `previous`, for a trade imported without a time. */
  entryHour: number | null;
  holdingMinutes: number | null;
  /** The position that closed last before this entry, on the same day. */
  previous: ClosedPosition | null;
}

function createHabitLookup(
  loggedRecords: readonly { date: string }[],
  completedRecords = loggedRecords,
): (date: string) => boolean | null {
  const [firstDate] = loggedRecords.map((record) => record.date).sort();
  const completedDates = new Set(completedRecords.map((record) => record.date));
  return (date) => (firstDate === undefined || date < firstDate ? null : completedDates.has(date));
}

function createEntryDayFactory({ gymSessions, healthEntries, waterTarget }: HabitLog): (dayNumber: number) => EntryDay {
  const waterEntries = healthEntries.filter((entry) => entry.metric === 'water');
  const hasGymSession = createHabitLookup(gymSessions);
  const meetsWaterTarget = createHabitLookup(
    waterEntries,
    waterEntries.filter((entry) => entry.value >= waterTarget),
  );
  return (dayNumber) => {
    const date = convertDayNumberToDate(dayNumber);
    return {
      date,
      startMs: getDayStartMs(dayNumber),
      weekdayIndex: getWeekdayIndex(dayNumber),
      hasGymSession: hasGymSession(date),
      meetsWaterTarget: meetsWaterTarget(date),
    };
  };
}

/** The positions closed in `range` (null for all time), in entry order. */
export function listObservations(
  { positions, closedPositions }: PositionIndex,
  range: DateRange | null,
  habits: HabitLog = { gymSessions: [], healthEntries: [], waterTarget: 0 },
): Observation[] {
  const createEntryDay = createEntryDayFactory(habits);
  const rangeStartMs = range ? getIstTimeMs(range.startDate) : -Infinity;
  const rangeEndMs = range ? getIstTimeMs(range.endDate) + DAY_MS : Infinity;
  const observations: Observation[] = [];
  let day: EntryDay | undefined;
  let tradeNumber = 0;
  let exitCount = 0;
  let lastClosed: ClosedPosition | undefined;

  for (const position of positions) {
    const { entryAt, firstTrade: trade } = position;
    if (!day || entryAt >= day.startMs + DAY_MS) {
      day = createEntryDay(getDayNumber(entryAt));
      tradeNumber = 0;
    }
    tradeNumber++;

    let nextClosed = closedPositions[exitCount];
    while (nextClosed && nextClosed.exitAt <= entryAt && nextClosed.entryAt < entryAt) {
      lastClosed = nextClosed;
      nextClosed = closedPositions[++exitCount];
    }

    if (!isClosedPosition(position) || position.exitAt < rangeStartMs || position.exitAt >= rangeEndMs) continue;
    const hasTime = trade.fills[0]?.hasTime;
    observations.push({
      position,
      trade,
      pnl: position.pnl,
      isWin: isWin(position.pnl),
      day,
      tradeNumber,
      entryHour: hasTime ? Math.floor((entryAt - day.startMs) / (60 * MINUTE_MS)) : null,
      holdingMinutes: hasTime ? (position.exitAt - entryAt) / MINUTE_MS : null,
      previous: hasTime && lastClosed && lastClosed.exitAt >= day.startMs ? lastClosed : null,
    });
  }
  return observations;
}
