import type { SpreadExitInput, SpreadExitKind } from './spreadExitForm';

import { describe, expect, it } from 'vitest';

import { parseIstTime, TEST_DATE } from '../../testing/time';
import { buildTrade } from '../../testing/tradeBuilders';
import { createSpreadExitInput, createSpreadExitSchema } from './spreadExitForm';

const LEGS = [
  buildTrade({ id: 'short', side: 'short', qty: 65, exitPrice: null }),
  buildTrade({ id: 'long', qty: 65, exitPrice: null }),
  buildTrade({ id: 'nextWeek', qty: 65, exitPrice: null, expiry: '2027-01-25' }),
];

function parseInput(changes: Partial<SpreadExitInput>, kind: SpreadExitKind = 'close') {
  const input = { ...createSpreadExitInput(LEGS, parseIstTime('15:00')), prices: ['10', '', ''], ...changes };
  return createSpreadExitSchema(LEGS, kind, TEST_DATE).safeParse(input);
}

describe('spread exit form', () => {
  it('closes only the legs that have a price', () => {
    expect(parseInput({}).data?.exits).toMatchObject([
      { tradeId: 'short', fill: { side: 'buy', qty: 65, value: 650_00, at: parseIstTime('15:00') } },
    ]);
  });

  it('expires only the blank legs whose expiry has come', () => {
    expect(parseInput({ expiresBlankLegs: true }).data?.exits).toMatchObject([
      { tradeId: 'short' },
      { tradeId: 'long', fill: { value: 0, source: 'settlement' } },
    ]);
  });

  it('times a settlement at 15:30 on the expiry date', () => {
    expect(parseInput({}, 'settle').data?.exits).toMatchObject([
      { fill: { at: parseIstTime('15:30'), source: 'settlement' } },
    ]);
  });

  it.each<[Partial<SpreadExitInput>, (string | number)[], string]>([
    [{ prices: ['10', '0', ''] }, ['prices', 1], 'Must be more than 0'],
    [{ time: '9:20' }, ['time'], 'An exit can’t be before the entry'],
  ])('refuses %j', (changes, path, message) => {
    expect(parseInput(changes).error?.issues).toMatchObject([{ path, message }]);
  });
});
