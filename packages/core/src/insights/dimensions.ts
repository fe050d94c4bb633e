import type { SegmentKeys } from './observations';

import { formatMinuteOfDay } from '../time/format';
import { INSTRUMENT_LABELS, SIDE_LABELS } from '../trades/contract';

export type DimensionName = keyof SegmentKeys;
export type SegmentKey<Name extends DimensionName = DimensionName> = NonNullable<FlatArray<SegmentKeys[Name], 0>>;

/** One way to divide positions into segments. Segments with numeric keys are listed in key order, others by P&L. */
export interface Dimension<Key = SegmentKey> {
  title: string;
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

function formatHour(hour: number): string {
  return formatMinuteOfDay(hour * 60).replace(':00', '');
}

export const DIMENSIONS: { [Name in DimensionName]: Dimension<SegmentKey<Name>> } = {
  underlying: { title: 'Underlying', formatKey: String },
  instrument: { title: 'Instrument', formatKey: (type) => `${INSTRUMENT_LABELS[type]}s` },
  side: { title: 'Side', formatKey: (side) => (side === 'spread' ? 'Spreads' : `${SIDE_LABELS[side]} trades`) },
  optionType: { title: 'CE or PE', formatKey: (optionType) => (optionType === 'CE' ? 'Calls (CE)' : 'Puts (PE)') },
  tag: { title: 'Tag', formatKey: (tag) => `Tagged ${tag}` },
  weekday: { title: 'Weekday', formatKey: (index) => WEEKDAY_LABELS[index]! },
  entryHour: {
    title: 'Entry hour',
    formatKey: (hour) => `Entries from ${formatHour(hour)} to ${formatHour(hour + 1)}`,
  },
  holdingTime: { title: 'Holding time', formatKey: (index) => `Held ${HOLDING_LABELS[index]}` },
  expiryDay: {
    title: 'Expiry day',
    formatKey: (isExpiryDay) => (isExpiryDay ? 'Entries on expiry day' : 'Entries before expiry day'),
  },
  tradeNumber: {
    title: 'Trade number',
    formatKey: (tradeNumber) => `${TRADE_NUMBER_LABELS[tradeNumber - 1]} of the day`,
  },
  previousResult: {
    title: 'After a win or loss',
    formatKey: (isAfterWin) => (isAfterWin ? 'Trades after a win' : 'Trades after a loss'),
  },
  gym: { title: 'Gym', formatKey: (hasSession) => (hasSession ? 'Days with a workout' : 'Days without a workout') },
  water: {
    title: 'Water',
    formatKey: (meetsTarget) => (meetsTarget ? 'Days you met your water target' : 'Days below your water target'),
  },
};

export const DIMENSION_NAMES = Object.keys(DIMENSIONS) as DimensionName[];
