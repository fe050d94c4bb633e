import type { GymSession, HealthEntry } from '../health/schema';
import type { DateRange } from '../time/calendar';
import type { PositionIndex } from '../trades/positionIndex';
import type { ClosedPosition } from '../trades/positions';
import type { InstrumentType, Side, Trade } from '../trades/schema';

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
import { isSpread, listPositionTags } from '../trades/spreads';

export const OVERNIGHT_KEY = 4;
const MAX_TRADE_NUMBER_KEY = 6;

export interface HabitLog {
  gymSessions: readonly GymSession[];
  healthEntries: readonly HealthEntry[];
  waterTarget: number;
}

/** A habit is null on the days before the user first logged it. */
interface EntryDay {
  date: string;
  startMs: number;
  endMs: number;
  weekdayIndex: number;
  hasGymSession: boolean | null;
  meetsWaterTarget: boolean | null;
}

/** The segment, or segments, of a position in each breakdown dimension. Null where the dimension does not apply. */
export interface SegmentKeys {
  underlying: string;
  instrument: InstrumentType;
  side: Side | 'spread';
  optionType: Trade['optionType'];
  tag: string[];
  weekday: number;
  /** The IST hour of the entry. Null, like the other values that need it, for a trade imported without a time. */
  entryHour: number | null;
  /** 0 to 3 for under 5 minutes, under 30, up to 120 and longer; 4 for overnight. */
  holdingTime: number | null;
  expiryDay: boolean | null;
  /** `entryNumber`, limited to MAX_TRADE_NUMBER_KEY. */
  tradeNumber: number | null;
  /** Whether `previous` was a win. */
  previousResult: boolean | null;
  gym: boolean | null;
  water: boolean | null;
}

/** A closed position with the circumstances of its entry. It is flat, because every breakdown visits all of them. */
export interface Observation extends SegmentKeys {
  position: ClosedPosition;
  pnl: number;
  isWin: boolean;
  /** From 1 on each day, counting open positions too. */
  entryNumber: number;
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
      endMs: getDayStartMs(dayNumber + 1),
      weekdayIndex: getWeekdayIndex(dayNumber),
      hasGymSession: hasGymSession(date),
      meetsWaterTarget: meetsWaterTarget(date),
    };
  };
}

function getHoldingTimeKey({ entryAt, exitAt, hasEntryTime }: ClosedPosition, day: EntryDay): number | null {
  if (exitAt >= day.endMs) return OVERNIGHT_KEY;
  if (!hasEntryTime) return null;
  const holdingMinutes = (exitAt - entryAt) / MINUTE_MS;
  if (holdingMinutes < 5) return 0;
  if (holdingMinutes < 30) return 1;
  return holdingMinutes <= 120 ? 2 : 3;
}

function createObservation(
  position: ClosedPosition,
  day: EntryDay,
  entryNumber: number,
  lastClosed: ClosedPosition | undefined,
): Observation {
  const { firstTrade, hasEntryTime, pnl } = position;
  const hasSeveralLegs = isSpread(position);
  const previous = hasEntryTime && lastClosed && lastClosed.exitAt >= day.startMs ? lastClosed : null;
  return {
    position,
    pnl,
    isWin: isWin(pnl),
    entryNumber,
    previous,
    underlying: firstTrade.underlying,
    instrument: firstTrade.instrumentType,
    side: hasSeveralLegs ? 'spread' : firstTrade.side,
    optionType: hasSeveralLegs ? null : firstTrade.optionType,
    tag: listPositionTags(position),
    weekday: day.weekdayIndex,
    entryHour: hasEntryTime ? Math.floor((position.entryAt - day.startMs) / (60 * MINUTE_MS)) : null,
    holdingTime: getHoldingTimeKey(position, day),
    expiryDay: firstTrade.expiry === null ? null : firstTrade.expiry === day.date,
    tradeNumber: hasEntryTime ? Math.min(entryNumber, MAX_TRADE_NUMBER_KEY) : null,
    previousResult: previous && isWin(previous.pnl),
    gym: day.hasGymSession,
    water: day.meetsWaterTarget,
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
  let entryNumber = 0;
  let exitCount = 0;
  let lastClosed: ClosedPosition | undefined;

  for (const position of positions) {
    const { entryAt } = position;
    if (!day || entryAt >= day.endMs) {
      day = createEntryDay(getDayNumber(entryAt));
      entryNumber = 0;
    }
    entryNumber++;

    let nextClosed = closedPositions[exitCount];
    while (nextClosed && nextClosed.exitAt <= entryAt && nextClosed.entryAt < entryAt) {
      lastClosed = nextClosed;
      nextClosed = closedPositions[++exitCount];
    }

    if (!isClosedPosition(position) || position.exitAt < rangeStartMs || position.exitAt >= rangeEndMs) continue;
    observations.push(createObservation(position, day, entryNumber, lastClosed));
  }
  return observations;
}
