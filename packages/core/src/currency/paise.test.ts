import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MAX_AMOUNT_PAISE } from '../limits';
import { formatAmount } from './format';
import { calculatePercentage, parseAmount } from './paise';

describe('parseAmount', () => {
  it.each([
    ['₹ 110.7', 11070],
    ['1,23,456.50', 12345650],
    ['19.99', 1999],
    ['  40  ', 4000],
    ['.5', 50],
    ['Rs. 1,000', 100000],
  ])('parses "%s" as %i paise', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each(['', '.', '1.234', '-5', '1e3', '12,5', '1 000', 'ten'])('rejects "%s"', (text) => {
    expect(parseAmount(text)).toBeNull();
  });

  it('parses every formatted amount back to its paise', () => {
    const property = fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_PAISE }), (paise) => {
      expect(parseAmount(formatAmount(paise))).toBe(paise);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('calculatePercentage', () => {
  it('gives 2300 paise for 2.3% of ₹1,000', () => {
    expect(calculatePercentage(100000, 2.3)).toBe(2300);
  });

  it('rounds down', () => {
    expect(calculatePercentage(199, 10)).toBe(19);
  });

  it('is exact when the product exceeds 2^53', () => {
    expect(calculatePercentage(999_999_999_999, 99.99)).toBe(999_899_999_999);
  });
});
