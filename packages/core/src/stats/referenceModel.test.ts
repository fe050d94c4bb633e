import type { FlagIndex } from '../discipline/flagIndex';
import type { Transaction } from '../storage/transaction';
import type { TradingDay } from './statistics';

import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { compareStrings, sumBy } from '../collections/arrays';
import { buildFlagIndex } from '../discipline/flagIndex';
import { saveRules } from '../discipline/rules';
import { calculateModelStatistics, listModelDays, listModelFlags } from '../testing/referenceModel';
import { indexTrades } from '../testing/ruleBuilders';
import { openTestStore } from '../testing/testStore';
import { parseIstTime } from '../testing/time';
import { buildFill, buildTrade } from '../testing/tradeBuilders';
import { convertDayNumberToDate, MINUTE_MS } from '../time/ist';
import { buildPositionIndex } from '../trades/positionIndex';
import { summarizeMonth } from './calendarMonth';
import { calculateMonthlyPnl } from './series';
import { calculateStatistics } from './statistics';

const MONTHS = ['2026-02', '2026-03', '2026-04'];
const INITIAL_LIMITS = { dailyTradeLimit: 2, revengeWindowMin: 15, dailyLossLimit: 20_00 };

/** Few distinct values, close to IST midnight, so that ties and the bounds of the revenge window occur often. */
const timeArbitrary = fc
  .tuple(
    fc.constantFrom('2026-03-01', '2026-04-01', '2026-04-01', '2026-04-02'),
    fc.constantFrom(-16, -15, -1, 0, 1, 15, 330),
  )
  .map(([date, minutes]) => parseIstTime(`${date} 00:00`) + minutes * MINUTE_MS);

/** Saving an id that is in use edits its trade. */
const tradeIdArbitrary = fc.nat(15).map((index) => `trade${index}`);

const tradeArbitrary = fc
  .record({
    id: tradeIdArbitrary,
    createdAt: fc.nat(2),
    spreadId: fc.constantFrom(null, null, null, null, 'spreadA', 'spreadB'),
    stopLoss: fc.constantFrom(null, 90, 95, 105),
    charges: fc.constantFrom(0, 20_00),
    isLong: fc.boolean(),
    entryAt: timeArbitrary,
    holdingMinutes: fc.constantFrom(0, 0, 1, 14, 15, 1440),
    exitQty: fc.constantFrom(2, 2, 2, 2, 1, 0),
    exitPrice: fc.constantFrom(80, 90, 100, 110, 130),
    hasTime: fc.constantFrom(true, true, true, true, false),
    source: fc.constantFrom('manual', 'manual', 'import', 'settlement'),
  })
  .map(({ isLong, entryAt, holdingMinutes, exitQty, exitPrice, hasTime, source, ...fields }) => {
    const exitAt = entryAt + holdingMinutes * MINUTE_MS;
    const entry = { ...buildFill(isLong ? 'buy' : 'sell', 2, 100), at: entryAt, hasTime };
    const exit = { ...buildFill(isLong ? 'sell' : 'buy', exitQty, exitPrice), at: exitAt, hasTime, source };
    return buildTrade({ ...fields, fills: exitQty > 0 ? [entry, exit] : [entry] });
  });

const ruleChangeArbitrary = fc.record({
  limits: fc.record({
    dailyTradeLimit: fc.integer({ min: 1, max: 4 }),
    revengeWindowMin: fc.constantFrom(0, 15, 1440),
    dailyLossLimit: fc.constantFrom(null, 20_00, 60_00),
  }),
  appliesToPastDays: fc.boolean(),
});

const changeArbitrary = fc.record({
  nowMs: timeArbitrary,
  savedTrades: fc.array(tradeArbitrary, { maxLength: 3 }),
  deletedIds: fc.array(tradeIdArbitrary, { maxLength: 1 }),
  ruleChange: fc.oneof({ weight: 7, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: ruleChangeArbitrary }),
});

type Change = typeof changeArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyChange(transaction: Transaction, { savedTrades, deletedIds, ruleChange }: Change) {
  for (const trade of savedTrades) transaction.putRecord('trades', trade);
  for (const id of deletedIds) transaction.deleteRecord('trades', id);
  if (ruleChange) saveRules(transaction, ruleChange.limits, ruleChange.appliesToPastDays);
}

/** Builds each index from the previous one, as the app does. */
async function assertAfterEachChange(assertIndex: (index: FlagIndex) => void) {
  const property = fc.asyncProperty(fc.array(changeArbitrary, { maxLength: 40, size: 'max' }), async (changes) => {
    const { store, clock } = await openTestStore();
    await store.runTransaction((transaction) => saveRules(transaction, INITIAL_LIMITS, true));
    let index = indexTrades([]);
    for (const change of changes) {
      clock.setTime(change.nowMs);
      await store.runTransaction((transaction) => applyChange(transaction, change));
      const positionIndex = buildPositionIndex(store.getRecords('trades'), index.positionIndex);
      index = buildFlagIndex(positionIndex, store.getRecords('disciplineRules'), index);
      assertIndex(index);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
}

function addDate<Item extends Pick<TradingDay, 'dayNumber'>>(item: Item) {
  return { ...item, date: convertDayNumberToDate(item.dayNumber) };
}

function sortById(items: { id: string }[]) {
  return items.sort((left, right) => compareStrings(left.id, right.id));
}

describe.each(['Asia/Kolkata', 'America/Chicago', 'Pacific/Auckland'])('after random changes in %s', (timeZone) => {
  beforeEach(() => void vi.stubEnv('TZ', timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  it('the statistics match the model', () =>
    assertAfterEachChange(({ positionIndex: { closedPositions, trades } }) => {
      expect(calculateStatistics(closedPositions)).toMatchObject(calculateModelStatistics(trades));
    }));

  it('the equity curve matches the model', () =>
    assertAfterEachChange(({ positionIndex: { closedPositions, trades } }) => {
      expect(calculateStatistics(closedPositions).days.map(addDate)).toMatchObject(listModelDays(trades));
    }));

  it('the calendar and the monthly P&L match the model', () =>
    assertAfterEachChange(({ positionIndex }) => {
      const modelDays = listModelDays(positionIndex.trades);
      const monthlyPnl = calculateMonthlyPnl(calculateStatistics(positionIndex.closedPositions).days);
      for (const month of MONTHS) {
        const expectedDays = modelDays.filter(({ date }) => date.startsWith(month)).map(({ equity, ...day }) => day);
        expect(summarizeMonth(positionIndex, month).days.map(addDate)).toMatchObject(expectedDays);
        expect(monthlyPnl.find((item) => item.month === month)?.pnl ?? 0).toBe(sumBy(expectedDays, (day) => day.pnl));
      }
    }));

  it('the flags match the model', () =>
    assertAfterEachChange(({ flags, positionIndex, rules }) => {
      expect(sortById(flags.map(addDate))).toMatchObject(sortById(listModelFlags(positionIndex.trades, rules)));
    }));
});

it('no flag refers to a replaced position after random changes', () =>
  assertAfterEachChange(({ flags, positionIndex }) => {
    expect(flags.filter((flag) => !positionIndex.positions.includes(flag.position))).toEqual([]);
  }));
