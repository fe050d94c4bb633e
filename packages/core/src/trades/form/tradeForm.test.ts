import type { TradeFormInput } from './tradeFormSchema';

import { describe, expect, it } from 'vitest';

import { buildRules } from '../../testing/ruleBuilders';
import { parseIstTime } from '../../testing/time';
import { buildFill, buildTrade } from '../../testing/tradeBuilders';
import { buildPositionIndex } from '../positionIndex';
import { createFillFormSchema, createFillInput } from './fillForm';
import { createLegInput, createNewTradeInput } from './tradeFormInput';
import { createTradeFormSchema } from './tradeFormSchema';
import { suggestExitTime, suggestExpiry, suggestFromSymbol, suggestInstrumentType } from './tradeFormSuggestions';
import { describeLots, getExpiryHint, getStopLossHint, getTimeHint } from './tradeHints';
import { previewPosition } from './tradePreview';
import { parseTradeTime } from './tradeTime';

const NOW_MS = parseIstTime('15:00');
const VALID_INPUT: TradeFormInput = {
  ...createNewTradeInput(parseIstTime('10:00'), []),
  strike: '26300',
  entryPrice: '100',
};

function parseInput(changes: Partial<TradeFormInput>) {
  return createTradeFormSchema().safeParse({ ...VALID_INPUT, ...changes });
}

describe('trade form validation', () => {
  it.each<[Partial<TradeFormInput>, string, string]>([
    [{ underlying: ' ' }, 'underlying', 'Enter the index or stock'],
    [{ strike: '' }, 'strike', 'Enter the strike'],
    [{ expiry: null }, 'expiry', 'Choose the expiry'],
    [{ qty: '0' }, 'qty', 'Enter a whole number from 1 to 1,00,00,000'],
    [{ qty: '1.5' }, 'qty', 'Enter a whole number from 1 to 1,00,00,000'],
    [{ qty: '10000000', entryPrice: '1000.01' }, 'qty', 'Quantity × price is over the limit of 1,000 crore rupees'],
    [{ entryPrice: '0' }, 'entryPrice', 'Must be more than 0'],
    [{ entryPrice: '100.005' }, 'entryPrice', 'Use a positive number with up to 2 decimals'],
    [{ exitPrice: '110' }, 'exitTime', 'Enter a time like 9:30 am'],
    [{ exitTime: '10:30' }, 'exitPrice', 'Enter the exit price, or clear the exit time'],
    [{ exitPrice: '110', exitTime: '9:59' }, 'exitTime', 'An exit can’t be before the entry'],
    [{ tags: [...'abcdefghijklmnopqrstu'] }, 'tags', 'The limit is 20 tags'],
  ])('refuses %j at %s', (changes, field, message) => {
    expect(parseInput(changes).error?.issues).toMatchObject([{ path: [field], message }]);
  });

  it('reports every invalid field at once', () => {
    expect(parseInput({ strike: '', entryPrice: '', stopLoss: 'x' }).error?.issues).toHaveLength(3);
  });

  it('leaves a trade with a blank exit open', () => {
    expect(parseInput({}).data?.fills).toMatchObject([{ side: 'buy', qty: 65, value: 650000 }]);
  });

  it('drops the option fields of a stock', () => {
    expect(parseInput({ instrumentType: 'stock', strike: 'x' }).data).toMatchObject({
      strike: null,
      optionType: null,
      expiry: null,
    });
  });
});

describe('trade form defaults', () => {
  it('repeats the last contract, side and size, on the next expiry', () => {
    const lastTrade = buildTrade({ side: 'short', qty: 130, optionType: 'PE', expiry: '2027-01-12' });

    expect(createNewTradeInput(NOW_MS, [], lastTrade)).toMatchObject({
      side: 'short',
      qty: '130',
      optionType: 'PE',
      expiry: '2027-01-19',
      entryTime: '3:00 pm',
    });
  });

  it('fills the contract from a typed symbol', () => {
    expect(suggestFromSymbol('sensex 86400 pe', '2027-01-19')).toEqual({
      underlying: 'SENSEX',
      instrumentType: 'index_option',
      optionType: 'PE',
      strike: '86400',
      expiry: '2027-01-21',
    });
  });

  it.each([
    ['bank nifty 60000 ce', 'BANKNIFTY'],
    ['Nifty 50 26300 CE', 'NIFTY'],
    ['NIFTY 5000 CE', 'NIFTY'],
  ])('reads the index in "%s" as %s', (text, expected) => {
    expect(suggestFromSymbol(text, '2027-01-19')?.underlying).toBe(expected);
  });

  it.each<[...Parameters<typeof suggestInstrumentType>, string]>([
    ['RELIANCE', {}, 'stock'],
    ['RELIANCE', { lastTradedType: 'stock_future' }, 'stock_future'],
    ['RELIANCE', { chosenType: 'index_option', lastTradedType: 'stock' }, 'stock_option'],
    ['NIFTY', { chosenType: 'stock' }, 'index_option'],
  ])('suggests for %s with %j the instrument %s', (underlying, types, expected) => {
    expect(suggestInstrumentType(underlying, types)).toBe(expected);
  });

  it('replaces a chosen expiry that the new underlying does not have', () => {
    expect(suggestExpiry({ ...VALID_INPUT, underlying: 'SENSEX' }, '2027-02-23')).toBe('2027-01-21');
  });

  it('keeps a chosen expiry that the new underlying has', () => {
    expect(suggestExpiry({ ...VALID_INPUT, underlying: 'BANKNIFTY' }, '2027-02-23')).toBe('2027-02-23');
  });

  it('enters a leg at the time of the leg that was just logged', () => {
    const leg = buildTrade({ exitPrice: null, entryTime: '09:30', createdAt: parseIstTime('14:59') });

    expect(createLegInput(leg, [], [], NOW_MS).entryTime).toBe('9:30 am');
  });

  it('enters an adjustment of a running spread now', () => {
    expect(createLegInput(buildTrade({ exitPrice: null, entryTime: '09:30' }), [], [], NOW_MS).entryTime).toBe(
      '3:00 pm',
    );
  });

  it('suggests the previous leg’s exit for a new leg', () => {
    expect(suggestExitTime(VALID_INPUT, NOW_MS, true, parseIstTime('11:45')).exitTime).toBe('11:45 am');
  });

  it('suggests the entry’s own day as the exit of a back-dated trade', () => {
    const input = { ...VALID_INPUT, entryDate: '2027-01-12', exitDate: '2027-01-12' };

    expect(suggestExitTime(input, NOW_MS, true)).toEqual({ exitDate: '2027-01-12', exitTime: '10:00 am' });
  });

  it.each([
    ['205', 845],
    ['0205', 125],
    ['2:05 am', 125],
    ['915', 555],
    ['1004', 604],
  ])('reads the time "%s" as minute %i', (text, expected) => {
    expect(parseTradeTime(text)).toBe(expected);
  });
});

describe('trade form hints', () => {
  it.each([
    ['2027-01-19', '3:01 pm', 'This is in the future'],
    ['2026-12-25', '10:00', 'The market is usually closed on this day'],
    ['2027-01-18', '9:00 am', 'Outside market hours'],
    ['2027-01-18', '3:45 pm', undefined],
  ])('for %s at %s: %s', (date, time, expected) => {
    expect(getTimeHint(date, time, NOW_MS)).toBe(expected);
  });

  it('notes a quantity that is not a lot multiple', () => {
    expect(describeLots('50', 65)).toEqual({ hint: 'Not a multiple of the lot size, 65' });
  });

  it('notes an entry after the expiry', () => {
    expect(getExpiryHint('2027-01-12', '2027-01-19')).toBe('The entry is after this expiry');
  });

  it('notes a stop-loss on the wrong side', () => {
    expect(getStopLossHint('short', '100', '90')).toBe('Below the entry of a short trade');
  });
});

describe('previewPosition', () => {
  it('does not count the stored version of an edited trade', () => {
    const trade = buildTrade();

    expect(
      previewPosition({ ...trade }, [], buildPositionIndex([trade]), [buildRules({ dailyTradeLimit: 1 })]).flags,
    ).toEqual([]);
  });

  it('does not count a new leg as another trade', () => {
    const leg = buildTrade();

    expect(
      previewPosition(buildTrade({ entryTime: '10:00' }), [leg], buildPositionIndex([leg]), [
        buildRules({ dailyTradeLimit: 1 }),
      ]).flags,
    ).toEqual([]);
  });
});

describe('fill form', () => {
  it('suggests half the open lots for a partial exit', () => {
    expect(createFillInput(buildTrade({ qty: 325, exitPrice: null }), 'closePart', 65, NOW_MS).qty).toBe('130');
  });

  it('suggests the expiry as the exit of a contract that has expired', () => {
    const input = createFillInput(buildTrade({ exitPrice: null }), 'close', 65, parseIstTime('2027-01-21 10:00'));

    expect(input).toMatchObject({ date: '2027-01-19', time: '3:30 pm' });
  });

  it('accepts an exit typed in the same minute as an imported entry', () => {
    const trade = buildTrade({ fills: [buildFill('buy', 65, 100, '10:05:30')] });
    const input = { ...createFillInput(trade, 'close', 65, NOW_MS), price: '101', time: '10:05' };

    expect(createFillFormSchema(trade, 'close').parse(input).fill.at).toBe(parseIstTime('10:05:30'));
  });
});
