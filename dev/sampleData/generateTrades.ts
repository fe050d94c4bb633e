import type { Allocation, Contract, Trade } from '@niyam/core/trades/schema';

import { createRandom } from '@niyam/core/testing/random';
import { buildFill, buildTrade } from '@niyam/core/testing/tradeBuilders';
import {
  convertDayNumberToDate,
  getDayNumber,
  getDayStartMs,
  getMinuteOfDay,
  getWeekdayIndex,
  MINUTE_MS,
} from '@niyam/core/time/ist';

const MARKET_OPEN_MINUTE = 9 * 60 + 15;
const SESSION_MINUTES = 370;
const TUESDAY = 1;

interface Instrument extends Pick<Contract, 'underlying' | 'instrumentType'> {
  lotSize: number;
  price: number;
  /** The distance to the stop-loss, as a fraction of the price. */
  riskRatio: number;
  strike: number | null;
}

const NIFTY_OPTION: Instrument = {
  underlying: 'NIFTY',
  instrumentType: 'index_option',
  lotSize: 65,
  price: 115,
  riskRatio: 0.11,
  strike: 26200,
};
const INSTRUMENTS: Instrument[] = [
  NIFTY_OPTION,
  NIFTY_OPTION,
  NIFTY_OPTION,
  { underlying: 'SENSEX', instrumentType: 'index_option', lotSize: 100, price: 160, riskRatio: 0.05, strike: 86400 },
  {
    underlying: 'BANKNIFTY',
    instrumentType: 'index_future',
    lotSize: 30,
    price: 59_800,
    riskRatio: 0.0006,
    strike: null,
  },
  { underlying: 'RELIANCE', instrumentType: 'stock', lotSize: 40, price: 1_560, riskRatio: 0.008, strike: null },
];
const SETUPS = [
  { tag: 'Breakout', winRate: 0.68 },
  { tag: 'Pullback', winRate: 0.55 },
  { tag: 'Gap fill', winRate: 0.5 },
  { tag: 'Reversal', winRate: 0.36 },
];
const NOTES = ['', '', '', 'Waited for the retest before entering.', 'Booked early. The move went on without me.'];

export interface TradeGeneratorOptions {
  seed: number;
  tradeCount: number;
  /** The trades fill the weekdays up to and including the day of this time. */
  endTimeMs: number;
  averageTradesPerDay: number;
  allocations?: Allocation[];
}

function roundToTick(price: number): number {
  return Math.round(price * 20) / 20;
}

/** Seeded closed intraday trades, oldest first. Breakouts tend to win, and late or revenge entries to lose. */
export function generateTrades({
  seed,
  tradeCount,
  endTimeMs,
  averageTradesPerDay,
  allocations = [],
}: TradeGeneratorOptions): Trade[] {
  const getRandom = createRandom(seed);
  const pickItem = <Item>(items: Item[]): Item => items[Math.floor(getRandom() * items.length)]!;
  const generateId = (): string => [1, 2, 3, 4].map(() => getRandom().toString(36).slice(2, 7)).join('');

  function generateTrade(dayNumber: number, slotIndex: number, slotCount: number, previous?: Trade): Trade {
    const { underlying, instrumentType, lotSize, price, riskRatio, strike } = pickItem(INSTRUMENTS);
    const setup = pickItem(SETUPS);
    const slotMinutes = SESSION_MINUTES / slotCount;
    const entryMinute = Math.floor(MARKET_OPEN_MINUTE + slotMinutes * (slotIndex + 0.45 * getRandom() ** 3));
    const exitMinute = Math.floor(MARKET_OPEN_MINUTE + slotMinutes * (slotIndex + 1 - 0.5 * getRandom() ** 2));
    const isRevenge = previous && previous.pnl! < 0 && entryMinute - getMinuteOfDay(previous.exitAt!) <= 15;
    const isWin = getRandom() < setup.winRate - (slotIndex >= 4 || isRevenge ? 0.25 : 0);
    const lossMultiple = getRandom() < 0.1 ? 1.2 + getRandom() : 0.5 + 0.5 * getRandom();
    const rMultiple = isWin ? 0.3 + 1.7 * getRandom() : -lossMultiple;
    const direction = getRandom() < 0.72 ? 1 : -1;
    const entryPrice = roundToTick(price * (1 + 6 * riskRatio * (getRandom() - 0.5)));
    const qty = lotSize * pickItem([1, 2, 2, 3]);
    const getFillFields = (minute: number): { id: string; at: number } => ({
      id: generateId(),
      at: getDayStartMs(dayNumber) + minute * MINUTE_MS,
    });

    return buildTrade({
      id: generateId(),
      underlying,
      instrumentType,
      strike: strike && strike + 100 * pickItem([-2, -1, 0, 1, 2]),
      optionType: strike ? pickItem(['CE', 'PE'] as const) : null,
      expiry:
        instrumentType === 'stock'
          ? null
          : convertDayNumberToDate(dayNumber + ((TUESDAY - getWeekdayIndex(dayNumber) + 7) % 7)),
      stopLoss: roundToTick(entryPrice * (1 - direction * riskRatio)),
      charges: 100 * (55 + Math.floor(40 * getRandom())),
      tags: [setup.tag],
      notes: pickItem(NOTES),
      allocations,
      fills: [
        buildFill(direction > 0 ? 'buy' : 'sell', qty, entryPrice, undefined, getFillFields(entryMinute)),
        buildFill(
          direction > 0 ? 'sell' : 'buy',
          qty,
          roundToTick(entryPrice * (1 + direction * riskRatio * rMultiple)),
          undefined,
          getFillFields(exitMinute),
        ),
      ],
    });
  }

  const trades: Trade[] = [];
  for (let dayNumber = getDayNumber(endTimeMs); trades.length < tradeCount; dayNumber--) {
    if (getWeekdayIndex(dayNumber) >= 5) continue;
    const slotCount = Math.min(tradeCount - trades.length, 1 + Math.floor(getRandom() * (2 * averageTradesPerDay - 1)));
    const dayTrades: Trade[] = [];
    while (dayTrades.length < slotCount) {
      dayTrades.push(generateTrade(dayNumber, dayTrades.length, slotCount, dayTrades.at(-1)));
    }
    trades.push(...dayTrades.reverse());
  }
  return trades.reverse();
}
