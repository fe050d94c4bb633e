import type { TradeOptions } from '../testing/tradeBuilders';
import type { Trade } from '../trades/schema';

import { describe, expect, it } from 'vitest';

import { TEST_DATE } from '../testing/time';
import { buildFill, buildTrade } from '../testing/tradeBuilders';
import { buildFinancialYearReport, findFirstFinancialYear } from './financialYear';

function buildFuture(qty: number, entryPrice: number, exitPrice: number) {
  return buildTrade({ instrumentType: 'index_future', optionType: null, strike: null, qty, entryPrice, exitPrice });
}

function buildStock(options: TradeOptions) {
  return buildTrade({
    underlying: 'TCS',
    instrumentType: 'stock',
    optionType: null,
    strike: null,
    expiry: null,
    ...options,
  });
}

function buildSections(trades: Trade[], year = 2026) {
  const { sections } = buildFinancialYearReport(trades, year, TEST_DATE);
  return Object.fromEntries(sections.map((section) => [section.category, section]));
}

describe('Turnover', () => {
  it('adds the absolute profit and loss of two futures', () => {
    expect(buildSections([buildFuture(1_000, 500, 600), buildFuture(500, 530, 490)]).derivatives?.turnover).toBe(
      1_20_000_00,
    );
  });

  it('is separate for intraday shares and F&O', () => {
    const trades = [buildStock({ qty: 100, entryPrice: 800, exitPrice: 820 }), buildFuture(25, 8_000, 7_900)];

    expect(buildSections(trades)).toMatchObject({
      intraday: { turnover: 2_000_00 },
      derivatives: { turnover: 2_500_00 },
    });
  });

  it('shows an option’s sale premium on its own line', () => {
    const trades = [buildTrade({ qty: 100, entryPrice: 20, exitPrice: 30 })];

    expect(buildSections(trades).derivatives).toMatchObject({ turnover: 1_000_00, optionSalePremium: 3_000_00 });
  });

  it('is calculated before charges', () => {
    const trades = [buildTrade({ pnlRupees: 1_000, charges: 70_25 })];

    expect(buildSections(trades).derivatives).toMatchObject({ turnover: 1_000_00, charges: 70_25, netPnl: 929_75 });
  });
});

describe('The year of a gain', () => {
  it.each([
    ['2026-03-31 23:59', 0],
    ['2026-04-01 00:15', 100_00],
  ])('gives FY 2026–27, for an exit at %s IST, %d paise', (exitTime, expected) => {
    const trades = [buildTrade({ pnlRupees: 100, entryTime: '2026-03-30 10:00', exitTime })];

    expect(buildSections(trades).derivatives?.grossPnl).toBe(expected);
  });

  it('divides a trade and its charges between the years of its exits', () => {
    const fills = [
      buildFill('buy', 100, 10, '2026-03-30 10:00'),
      buildFill('sell', 25, 12, '2026-03-31 10:00'),
      buildFill('sell', 75, 9, '2026-04-01 10:00'),
    ];
    const trades = [buildTrade({ fills, charges: 40_00 })];

    expect([2025, 2026].map((year) => buildSections(trades, year).derivatives)).toMatchObject([
      { grossPnl: 50_00, charges: 10_00 },
      { grossPnl: -75_00, charges: 30_00 },
    ]);
  });

  it('counts expired contracts that are still open', () => {
    const trades = [buildTrade({ entryTime: '2027-01-11 10:00', expiry: '2027-01-12', exitPrice: null })];

    expect(buildFinancialYearReport(trades, 2026, TEST_DATE).unsettledTradeCount).toBe(1);
  });

  it('goes back to the first trade or expense', () => {
    expect(findFirstFinancialYear([buildTrade()], [{ date: '2025-03-31' }], TEST_DATE)).toBe(2024);
  });
});

describe('Delivery gains', () => {
  it.each([
    ['2026-06-02 15:00', 'shortTerm'],
    ['2026-06-03 09:15', 'longTerm'],
  ])('puts shares bought on 2 June 2025 and sold at %s under %s', (exitTime, category) => {
    const trades = [buildStock({ pnlRupees: 500, entryTime: '2025-06-02 10:00', exitTime })];

    expect(buildSections(trades)[category]?.grossPnl).toBe(500_00);
  });

  it('sells the oldest shares first, across trades', () => {
    const trades = [
      buildStock({ qty: 10, entryPrice: 100, exitPrice: null, entryTime: '2025-01-06 10:00' }),
      buildStock({
        qty: 15,
        entryPrice: 150,
        exitPrice: 200,
        entryTime: '2026-05-04 10:00',
        exitTime: '2026-06-01 10:00',
      }),
    ];

    expect(buildSections(trades)).toMatchObject({ longTerm: { grossPnl: 1_000_00 }, shortTerm: { grossPnl: 250_00 } });
  });

  it('offsets a day’s buys and sells as intraday before it touches the holding', () => {
    const fills = [
      buildFill('buy', 10, 100, '2026-05-04 10:00'),
      buildFill('buy', 5, 120, '2026-06-01 10:00'),
      buildFill('sell', 15, 130, '2026-06-01 14:00'),
    ];

    expect(buildSections([buildStock({ fills })])).toMatchObject({
      intraday: { grossPnl: 50_00 },
      shortTerm: { grossPnl: 300_00 },
    });
  });
});
