import type { InstrumentType } from '../trades/schema';
import type { Observation } from './observations';

import { formatMinuteOfDay } from '../time/format';
import { DAY_MS } from '../time/ist';
import { INSTRUMENT_LABELS, SIDE_LABELS } from '../trades/contract';
import { isWin } from '../trades/positions';
import { isSpread, listPositionTags } from '../trades/spreads';

export type SegmentKey = string | number | boolean;

/** One way to divide positions into segments. Segments with numeric keys are listed in key order, others by P&L. */
export interface Dimension<Key extends SegmentKey = SegmentKey> {
  title: string;
  /** Null when the dimension does not apply to the position. */
  getKeys(observation: Observation): Key | Key[] | null;
  /** Names the segment's trades, in a breakdown row and in a finding. */
  formatKey(key: Key): string;
}

const WEEKDAY_LABELS = ['Mondays', 'Tuesdays', 'Wednesdays', 'Thursdays', 'Fridays', 'Saturdays', 'Sundays'];
const HOLDING_LABELS = ['under 5 min', '5 to 30 min', '30 min to 2 hours', 'over 2 hours', 'overnight'];
const TRADE_NUMBER_LABELS = [
  'First trade',
  'Second trade',
  'Third trade',
  'Fourth trade',
  'Fifth trade',
  'Sixth and later trades',
];

function getHoldingLabelIndex({ holdingMinutes, position, day }: Observation): number | null {
  if (position.exitAt >= day.startMs + DAY_MS) return 4;
  if (holdingMinutes === null) return null;
  if (holdingMinutes < 5) return 0;
  if (holdingMinutes < 30) return 1;
  return holdingMinutes <= 120 ? 2 : 3;
}

function formatHour(hour: number): string {
  return formatMinuteOfDay(hour * 60).replace(':00', '');
}

function defineDimension<Key extends SegmentKey>(dimension: Dimension<Key>): Dimension {
  return dimension;
}

export const DIMENSIONS = {
  underlying: defineDimension({ title: 'Underlying', getKeys: ({ trade }) => trade.underlying, formatKey: String }),
  instrument: defineDimension<InstrumentType>({
    title: 'Instrument',
    getKeys: ({ trade }) => trade.instrumentType,
    formatKey: (type) => `${INSTRUMENT_LABELS[type]}s`,
  }),
  side: defineDimension<'long' | 'short' | 'spread'>({
    title: 'Side',
    getKeys: ({ trade, position }) => (isSpread(position) ? 'spread' : trade.side),
    formatKey: (side) => (side === 'spread' ? 'Spreads' : `${SIDE_LABELS[side]} trades`),
  }),
  optionType: defineDimension({
    title: 'CE or PE',
    getKeys: ({ trade, position }) => (isSpread(position) ? null : trade.optionType),
    formatKey: (optionType) => (optionType === 'CE' ? 'Calls (CE)' : 'Puts (PE)'),
  }),
  tag: defineDimension<string>({
    title: 'Tag',
    getKeys: ({ position }) => listPositionTags(position),
    formatKey: (tag) => `Tagged ${tag}`,
  }),
  weekday: defineDimension({
    title: 'Weekday',
    getKeys: ({ day }) => day.weekdayIndex,
    formatKey: (index) => WEEKDAY_LABELS[index]!,
  }),
  entryHour: defineDimension({
    title: 'Entry hour',
    getKeys: ({ entryHour }) => entryHour,
    formatKey: (hour) => `Entries from ${formatHour(hour)} to ${formatHour(hour + 1)}`,
  }),
  holdingTime: defineDimension({
    title: 'Holding time',
    getKeys: getHoldingLabelIndex,
    formatKey: (index) => `Held ${HOLDING_LABELS[index]}`,
  }),
  expiryDay: defineDimension<boolean>({
    title: 'Expiry day',
    getKeys: ({ trade, day }) => (trade.expiry === null ? null : trade.expiry === day.date),
    formatKey: (isExpiryDay) => (isExpiryDay ? 'Entries on expiry day' : 'Entries before expiry day'),
  }),
  tradeNumber: defineDimension({
    title: 'Trade number',
    getKeys: ({ tradeNumber, entryHour }) =>
      entryHour === null ? null : Math.min(tradeNumber, TRADE_NUMBER_LABELS.length),
    formatKey: (tradeNumber) => `${TRADE_NUMBER_LABELS[tradeNumber - 1]} of the day`,
  }),
  previousResult: defineDimension<boolean>({
    title: 'After a win or loss',
    getKeys: ({ previous }) => previous && isWin(previous.pnl),
    formatKey: (isAfterWin) => (isAfterWin ? 'Trades after a win' : 'Trades after a loss'),
  }),
  gym: defineDimension<boolean>({
    title: 'Gym',
    getKeys: ({ day }) => day.hasGymSession,
    formatKey: (hasSession) => (hasSession ? 'Days with a workout' : 'Days without a workout'),
  }),
  water: defineDimension<boolean>({
    title: 'Water',
    getKeys: ({ day }) => day.meetsWaterTarget,
    formatKey: (meetsTarget) => (meetsTarget ? 'Days you met your water target' : 'Days below your water target'),
  }),
};

export type DimensionName = keyof typeof DIMENSIONS;

export const DIMENSION_NAMES = Object.keys(DIMENSIONS) as DimensionName[];
