import type { TradeOptions } from '../testing/tradeBuilders';
import type { Trade } from '../trades/schema';

import { describe, expect, it } from 'vitest';

import { DEFAULT_LIMITS } from '../discipline/rules';
import { calculateStatistics } from '../stats/statistics';
import { indexTrades } from '../testing/ruleBuilders';
import { buildTrade } from '../testing/tradeBuilders';
import { addToDate } from '../time/calendar';
import { buildPositionIndex } from '../trades/positionIndex';
import { listCoachingTips } from './coaching';
import { calculateFindings } from './findings';
import { listObservations } from './observations';
import { calculateWelchPValue, summarizeSample } from './sampleSummary';

/** One trade on each of `dayCount` consecutive days. */
function buildDailyTrades(dayCount: number, { entryTime = '10:00', exitTime = entryTime, ...options }: TradeOptions) {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addToDate('2026-12-01', index, 'days');
    return buildTrade({ ...options, entryTime: `${date} ${entryTime}`, exitTime: `${date} ${exitTime}` });
  });
}

function findForTrades(trades: Trade[]) {
  const { positionIndex, flags } = indexTrades(trades);
  return calculateFindings(listObservations(positionIndex, null), flags);
}

function listTips(trades: Trade[]) {
  const index = buildPositionIndex(trades);
  return listCoachingTips(calculateStatistics(index.closedPositions), listObservations(index, null), DEFAULT_LIMITS);
}

describe('calculateFindings', () => {
  it('does not call one winning trade under a tag a strength', () => {
    expect(
      findForTrades([buildTrade({ tags: ['Breakout'] }), ...buildDailyTrades(12, { pnlRupees: -5 })]).strengths,
    ).toEqual([]);
  });

  it('states the money lost past a stop from the first trade', () => {
    expect(findForTrades([buildTrade({ qty: 10, exitPrice: 80, stopLoss: 90 })]).leaks).toMatchObject([
      { title: 'Holding past your stop-loss', amount: -10000, certainty: 'fact' },
    ]);
  });

  it('states charges as a share of gross profit', () => {
    expect(findForTrades([buildTrade({ qty: 50, charges: 4000 })]).leaks).toMatchObject([
      { amount: -4000, evidence: '1 trade · 8% of your gross profit' },
    ]);
  });

  it('calls a weak difference an early sign', () => {
    const trades = [110, -100, 100, -100].flatMap((pnlRupees, index) =>
      buildDailyTrades(5, { pnlRupees, tags: index < 2 ? ['Scalp'] : [], exitTime: '11:00' }),
    );

    expect(findForTrades(trades).strengths).toMatchObject([{ title: 'Tagged Scalp', certainty: 'earlySign' }]);
  });

  it('reports two segments of the same trades once', () => {
    const trades = [
      ...buildDailyTrades(12, { pnlRupees: 100, tags: ['Breakout'] }),
      ...buildDailyTrades(12, { pnlRupees: -50, entryTime: '14:00' }),
    ];

    expect(findForTrades(trades).strengths).toMatchObject([
      { title: 'Tagged Breakout', amount: 120000, certainty: 'confirmed' },
    ]);
  });

  it('keeps the five largest, by rupees', () => {
    const trades = [...'ABCDEFG'].flatMap((underlying, index) =>
      buildDailyTrades(10, {
        underlying,
        pnlRupees: index === 0 ? -9000 : 100 * index,
        createdAt: -index,
        exitTime: '11:00',
      }),
    );

    expect(findForTrades(trades).strengths.map(({ title }) => title)).toEqual(['G', 'F', 'E', 'D', 'C']);
  });
});

describe('calculateWelchPValue', () => {
  it('gives 0.05 for the tabulated critical value t = 2.306 on 8 degrees of freedom', () => {
    const summarizeValues = (offset: number) =>
      summarizeSample([100, 200, 300, 400, 500].map((value) => ({ pnl: value + offset, isWin: true })));

    expect(calculateWelchPValue(summarizeValues(0), summarizeValues(230.6))).toBeCloseTo(0.05, 3);
  });
});

describe('listCoachingTips', () => {
  it('gives the win rate that breaks even at the user’s payoff', () => {
    expect(listTips([buildTrade({ pnlRupees: 100 }), buildTrade({ pnlRupees: -300 })])).toMatchObject([
      {
        text: 'Your average win is ₹100 and your average loss ₹300, so you break even at a 75% win rate. Yours is 50%.',
      },
    ]);
  });

  it('offers the trade number after which the user loses as a daily limit', () => {
    const trades = [100, 100, -100].flatMap((pnlRupees, index) =>
      buildDailyTrades(10, { pnlRupees, entryTime: `1${index}:00` }),
    );

    expect(listTips(trades)[0]).toMatchObject({
      title: 'Stop at 2 trades a day',
      rule: { limits: { dailyTradeLimit: 2 } },
    });
  });

  it('offers a longer revenge window when trades just outside it lose', () => {
    const trades = ['10:00', '10:20'].flatMap((entryTime) => buildDailyTrades(10, { pnlRupees: -100, entryTime }));

    expect(listTips(trades)).toMatchObject([{ rule: { limits: { revengeWindowMin: 30 } } }]);
  });

  it('notices losers that are held longer than winners', () => {
    const trades = [
      ...buildDailyTrades(5, { pnlRupees: 100, exitTime: '10:10' }),
      ...buildDailyTrades(5, { pnlRupees: -100, exitTime: '10:40' }),
    ];

    expect(listTips(trades)[0]?.text).toContain('losers stay open for 40 min on average, and your winners for 10 min');
  });

  it('notices a size that is raised after a loss', () => {
    const trades = [
      ...buildDailyTrades(5, { qty: 65, exitPrice: 90 }),
      ...buildDailyTrades(5, { qty: 130, exitPrice: 90, entryTime: '12:00' }),
    ];

    expect(listTips(trades).map(({ title }) => title)).toEqual(['You raise your size after a loss']);
  });
});
