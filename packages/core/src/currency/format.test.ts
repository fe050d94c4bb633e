import { describe, expect, it } from 'vitest';

import { formatAmount, formatCompactNumber, formatPercent, formatPnl, maskAmounts } from './format';

describe('amount formatting', () => {
  it.each([
    [1234567850, '₹1,23,45,678.50'],
    [46000, '₹460'],
    [100000, '₹1,000'],
    [5, '₹0.05'],
  ])('formats %i paise as %s', (paise, expected) => {
    expect(formatAmount(paise)).toBe(expected);
  });

  it.each([
    [46000, '+₹460'],
    [-114000, '−₹1,140'],
    [0, '₹0'],
  ])('signs a P&L of %i paise as %s', (paise, expected) => {
    expect(formatPnl(paise)).toBe(expected);
  });

  it.each([
    [84000, '840'],
    [7210000, '72.1K'],
    [-12438000, '−1.24L'],
    [9999900, '1L'],
    [12345678950, '12.3Cr'],
  ])('shortens %i paise to %s', (paise, expected) => {
    expect(formatCompactNumber(paise)).toBe(expected);
  });

  it.each([
    [2 / 3, '66.7%'],
    [1, '100%'],
  ])('formats the ratio %d as %s', (ratio, expected) => {
    expect(formatPercent(ratio)).toBe(expected);
  });
});

describe('maskAmounts', () => {
  it('masks signs, digits and units, and keeps the other text', () => {
    expect(maskAmounts('−₹1,140.50 on 3 trades, +₹48.6L in all.')).toBe('₹•••• on 3 trades, ₹•••• in all.');
  });
});
