import { describe, expect, it } from 'vitest';

import { getMonthlyExpiry, listUpcomingExpiries } from './expiries';
import { getIndexLotSize } from './indices';

describe('listUpcomingExpiries', () => {
  it.each([
    [
      'moves a holiday expiry to the previous day',
      'NIFTY',
      'index_option',
      '2027-01-19',
      ['2027-01-19', '2027-01-25', '2027-02-02'],
    ],
    [
      'skips an expiry that a holiday moved into the past',
      'NIFTY',
      'index_option',
      '2027-01-26',
      ['2027-02-02', '2027-02-09', '2027-02-16'],
    ],
    ['uses Thursdays for SENSEX', 'SENSEX', 'index_option', '2027-01-19', ['2027-01-21', '2027-01-28', '2027-02-04']],
    [
      'steps back over two holidays',
      'SENSEX',
      'index_option',
      '2027-04-12',
      ['2027-04-13', '2027-04-22', '2027-04-29'],
    ],
    [
      'lists monthlies for BANKNIFTY options',
      'BANKNIFTY',
      'index_option',
      '2027-01-19',
      ['2027-01-25', '2027-02-23', '2027-03-30'],
    ],
    [
      'lists monthlies for NIFTY futures',
      'NIFTY',
      'index_future',
      '2027-01-27',
      ['2027-02-23', '2027-03-30', '2027-04-27'],
    ],
  ] as const)('%s', (_title, underlying, instrumentType, date, expected) => {
    expect(listUpcomingExpiries({ underlying, instrumentType }, date, 3)).toEqual(expected);
  });
});

describe('getMonthlyExpiry', () => {
  it.each([
    ['RELIANCE', '2020-08', '2020-08-27'],
    ['BANKNIFTY', '2024-03', '2024-03-27'],
    ['SENSEX', '2025-01', '2025-01-28'],
    ['NIFTY', '2025-09', '2025-09-30'],
  ])('gives %s of %s as %s', (underlying, month, expected) => {
    expect(getMonthlyExpiry(underlying, month)).toBe(expected);
  });
});

describe('getIndexLotSize', () => {
  it.each([
    ['NIFTY', '2027-01-19', 65],
    ['NIFTY', '2025-01-23', 75],
    ['NIFTY', '2025-01-30', 25],
    ['NIFTY', '2021-06-24', 50],
    ['SENSEX', '2027-01-21', 25],
    ['RELIANCE', '2027-01-25', null],
  ])('gives %s expiring %s a lot of %s', (underlying, expiry, expected) => {
    expect(getIndexLotSize(underlying, expiry)).toBe(expected);
  });
});
