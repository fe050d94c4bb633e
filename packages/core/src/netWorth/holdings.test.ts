import { describe, expect, it } from 'vitest';

import { TEST_DATE } from '../testing/time';
import { buildAsset, buildLoan } from '../testing/wealthBuilders';
import { formatStaleHint, groupHoldings, listHoldings } from './holdings';

describe('groupHoldings', () => {
  it('orders classes by value, with loans last', () => {
    const assets = [
      buildAsset({ value: 100 }),
      buildAsset({ class: 'gold', value: 100 }),
      buildAsset({ class: 'gold', value: 200 }),
    ];

    expect(groupHoldings(listHoldings(assets, [buildLoan({ value: 900 })]))).toMatchObject([
      { class: 'gold', total: 300, share: 0.75 },
      { class: 'bank', total: 100, share: 0.25 },
      { class: 'loan', total: -900 },
    ]);
  });
});

describe('formatStaleHint', () => {
  it('states the age of a stock value older than 30 days', () => {
    expect(formatStaleHint([buildAsset({ class: 'stock', asOf: '2026-12-03' })], TEST_DATE)).toBe(
      'Last updated 47 days ago',
    );
  });

  it('accepts a property value of the same age', () => {
    expect(formatStaleHint([buildAsset({ class: 'property', asOf: '2026-12-03' })], TEST_DATE)).toBeNull();
  });
});
