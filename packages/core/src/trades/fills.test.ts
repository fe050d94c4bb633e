import { describe, expect, it } from 'vitest';

import { parseIstTime } from '../testing/time';
import { buildFill, buildTrade } from '../testing/tradeBuilders';
import { calculateBookedPnl, calculateOpenQuantity, calculateTradeFigures } from './fills';
import { stepQuantity } from './lotSize';
import { isExpiredOpenTrade } from './openPositions';
import { calculateOpenRisk, calculateRMultiple } from './risk';

describe('fills', () => {
  it('computes P&L from fill values, not from the rounded average price', () => {
    const fills = [buildFill('buy', 75, 100), buildFill('buy', 150, 100.05), buildFill('sell', 225, 101)];

    expect(calculateTradeFigures(fills, 0)).toMatchObject({ entryPrice: 100.03, pnl: 21750 });
  });

  it('keeps a partly closed short open, with its booked P&L', () => {
    const fills = [buildFill('sell', 150, 100), buildFill('buy', 75, 90)];

    expect(calculateTradeFigures(fills, 0)).toMatchObject({ status: 'open', side: 'short', pnl: null });
    expect([calculateOpenQuantity(fills), calculateBookedPnl(fills)]).toEqual([75, 75000]);
  });

  it('books a partial exit against the oldest entry', () => {
    expect(calculateBookedPnl([buildFill('buy', 10, 100), buildFill('buy', 10, 200), buildFill('sell', 15, 150)])).toBe(
      25000,
    );
  });
});

describe('risk', () => {
  it('measures the risk of the open quantity only', () => {
    const trade = buildTrade({ stopLoss: 110, fills: [buildFill('sell', 150, 100), buildFill('buy', 75, 90)] });

    expect(calculateOpenRisk(trade)).toBe(75000);
  });

  it.each([
    [86, -1.5],
    [96, null],
    [null, null],
  ])('gives a loss from 96 to 81 with a stop at %s the R multiple %s', (stopLoss, expected) => {
    expect(calculateRMultiple(buildTrade({ qty: 130, entryPrice: 96, exitPrice: 81, charges: 6300, stopLoss }))).toBe(
      expected,
    );
  });
});

describe('stepQuantity', () => {
  it.each([
    [65, 1, 130],
    [100, 1, 130],
    [100, -1, 65],
    [65, -1, 65],
    [0, 1, 65],
  ] as const)('steps %i units by %i lot of 65 to %i', (qty, step, expected) => {
    expect(stepQuantity(qty, 65, step)).toBe(expected);
  });
});

describe('isExpiredOpenTrade', () => {
  it.each([
    ['15:00', false],
    ['15:45', true],
  ])('at %s on the expiry date is %s', (time, expected) => {
    expect(isExpiredOpenTrade(buildTrade({ exitPrice: null }), parseIstTime(time))).toBe(expected);
  });
});
