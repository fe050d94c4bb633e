import { describe, expect, it } from 'vitest';

import { buildTrade } from '../testing/tradeBuilders';
import { convertDayNumberToDate } from '../time/ist';
import { buildPositionIndex } from '../trades/positionIndex';
import { summarizeMonth } from './calendarMonth';
import { formatProfitFactor } from './format';
import { resolvePeriod } from './periods';
import { calculateMonthlyPnl } from './series';
import { calculateStatistics } from './statistics';

function calculateForResults(pnlsRupees: number[]) {
  const trades = pnlsRupees.map((pnlRupees, index) => buildTrade({ pnlRupees, createdAt: index }));
  return calculateStatistics(buildPositionIndex(trades).closedPositions);
}

function buildIndex(pnlByDate: Record<string, number>) {
  return buildPositionIndex(
    Object.entries(pnlByDate).map(([date, pnlRupees]) => buildTrade({ pnlRupees, entryTime: `${date} 10:00` })),
  );
}

describe('calculateStatistics', () => {
  it('counts a P&L of 0 as a loss', () => {
    expect(calculateForResults([100, 0, -100])).toMatchObject({ winCount: 1, lossCount: 2 });
  });

  it.each([
    [[100], '∞'],
    [[100, 0], '∞'],
    [[], '—'],
    [[0], '—'],
    [[-100], '0.00'],
    [[190, -100], '1.90'],
  ])('shows the profit factor of %j as %s', (pnls, expected) => {
    expect(formatProfitFactor(calculateForResults(pnls).profitFactor)).toBe(expected);
  });

  it('averages wins, losses and all positions', () => {
    expect(calculateForResults([100, 300, -50, -150])).toMatchObject({
      averageWin: 20000,
      averageLoss: -10000,
      expectancy: 5000,
    });
  });

  it('finds the current and longest streaks', () => {
    expect(calculateForResults([1, 1, 1, -1, 1, -1, 0])).toMatchObject({
      currentStreak: -2,
      longestWinStreak: 3,
      longestLossStreak: 2,
    });
  });

  it('orders streaks by exit time', () => {
    const trades = [
      buildTrade({ pnlRupees: 1, entryTime: '09:30', exitTime: '15:00' }),
      buildTrade({ pnlRupees: -1, entryTime: '10:00' }),
    ];

    expect(calculateStatistics(buildPositionIndex(trades).closedPositions).currentStreak).toBe(1);
  });

  it.each([
    [[500, -200, 100, -300, 900], -40000],
    [[-100, -50], -15000],
  ])('measures the drawdown of %j as %i paise', (pnls, expected) => {
    expect(calculateForResults(pnls).maxDrawdown).toBe(expected);
  });

  it('lists a month without trades between two with trades', () => {
    const { days } = calculateStatistics(
      buildIndex({ '2026-11-30': 100, '2027-01-01': -40, '2027-01-31': 10 }).closedPositions,
    );

    expect(calculateMonthlyPnl(days)).toEqual([
      { month: '2026-11', pnl: 10000 },
      { month: '2026-12', pnl: 0 },
      { month: '2027-01', pnl: -3000 },
    ]);
  });
});

describe('summarizeMonth', () => {
  it.each([
    [
      'gives a tie to the earlier day',
      { '2027-01-04': 100, '2027-01-05': 100, '2027-01-06': -50, '2027-01-07': -50 },
      ['2027-01-04', '2027-01-06'],
    ],
    ['finds a best day in an all-loss month', { '2027-01-04': -100, '2027-01-05': -20 }, ['2027-01-05', '2027-01-04']],
    ['ignores other months', { '2026-12-31': 900, '2027-01-04': 10, '2027-02-01': -900 }, ['2027-01-04', '2027-01-04']],
  ])('%s', (_title, pnlByDate, expected) => {
    const { bestDay, worstDay } = summarizeMonth(buildIndex(pnlByDate), '2027-01');

    expect([bestDay!.dayNumber, worstDay!.dayNumber].map(convertDayNumberToDate)).toEqual(expected);
  });
});

describe('resolvePeriod', () => {
  it.each([
    ['week', '2027-01-13'],
    ['month', '2026-12-20'],
    ['quarter', '2026-10-20'],
    ['financialYear', '2026-04-01'],
  ] as const)('starts the %s on %s', (period, expected) => {
    expect(resolvePeriod(period, '2027-01-19').range?.startDate).toBe(expected);
  });
});
