import type { TradeOptions } from '../testing/tradeBuilders';

import { describe, expect, it } from 'vitest';

import { buildTrade } from '../testing/tradeBuilders';
import { summarizeOpenRisk } from './openPositions';
import { createSpreadPosition } from './positions';
import { calculatePositionRisk } from './risk';

const SHORT_CALL: TradeOptions = { side: 'short', strike: 26500, entryPrice: 60 };
const LONG_CALL: TradeOptions = { side: 'long', strike: 26700, entryPrice: 20 };
const SHORT_PUT: TradeOptions = { side: 'short', optionType: 'PE', strike: 26100, entryPrice: 55 };
const LONG_PUT: TradeOptions = { side: 'long', optionType: 'PE', strike: 25900, entryPrice: 25 };

function buildLeg(options: TradeOptions) {
  return buildTrade({ qty: 100, exitPrice: null, ...options });
}

function buildPosition(firstLeg: TradeOptions, ...otherLegs: TradeOptions[]) {
  return createSpreadPosition([buildLeg(firstLeg), ...otherLegs.map(buildLeg)]);
}

describe('calculatePositionRisk', () => {
  it('is one wing’s width less the credit for an iron condor', () => {
    expect(calculatePositionRisk(buildPosition(SHORT_CALL, LONG_CALL, SHORT_PUT, LONG_PUT))).toBe(13_000_00);
  });

  it('is the debit for a debit spread', () => {
    expect(calculatePositionRisk(buildPosition({ ...SHORT_CALL, side: 'long' }, { ...LONG_CALL, side: 'short' }))).toBe(
      4_000_00,
    );
  });

  it('is the loss at the stop plus the hedge’s premium when that is below the loss at expiry', () => {
    expect(calculatePositionRisk(buildPosition({ ...SHORT_CALL, stopLoss: 90 }, LONG_CALL))).toBe(5_000_00);
  });

  it('is the premium for a long option without a stop', () => {
    expect(calculatePositionRisk(buildPosition(LONG_CALL))).toBe(2_000_00);
  });

  it.each<[string, TradeOptions]>([
    ['is closed', { exitPrice: 10 }],
    ['is smaller', { qty: 50 }],
    ['has another expiry', { expiry: '2027-01-25' }],
    ['is a put', { optionType: 'PE' }],
  ])('is null for a short call whose hedge %s', (_description, hedgeChanges) => {
    expect(calculatePositionRisk(buildPosition(SHORT_CALL, { ...LONG_CALL, ...hedgeChanges }))).toBeNull();
  });
});

describe('summarizeOpenRisk', () => {
  it('counts the positions that its total leaves out', () => {
    expect(summarizeOpenRisk([buildPosition(LONG_CALL), buildPosition(SHORT_PUT)])).toEqual({
      risk: 2_000_00,
      unlimitedCount: 1,
    });
  });
});
