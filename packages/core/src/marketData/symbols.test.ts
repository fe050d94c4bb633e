import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatContract } from '../trades/contract';
import { tradeSchema } from '../trades/schema';
import { normalizeSymbol, parseSymbol } from './symbols';

const TODAY = '2027-01-19';

const SYMBOL_CASES = [
  ['NIFTY2711926300CE', 'NIFTY 26300 CE', '2027-01-19'],
  ['NIFTY26O0625000PE', 'NIFTY 25000 PE', '2026-10-06'],
  ['SENSEX26D1084000CE', 'SENSEX 84000 CE', '2026-12-10'],
  ['BANKNIFTY27FEB60000PE', 'BANKNIFTY 60000 PE', '2027-02-23'],
  ['NIFTYNXT5027FEB70000CE', 'NIFTYNXT50 70000 CE', '2027-02-23'],
  ['SENSEX5027FEBFUT', 'SENSEX50 FEB FUT', '2027-02-25'],
  ['M&MFIN27FEB292.5CE', 'M&MFIN 292.5 CE', '2027-02-23'],
  ['NSE:360ONE27FEBFUT', '360ONE FEB FUT', '2027-02-23'],
  ['OPT NIFTY 19 Jan 2027 26300 CE', 'NIFTY 26300 CE', '2027-01-19'],
  ['FUT TCS 23 Feb 2027', 'TCS FEB FUT', '2027-02-23'],
  ['BSXOPT SENSEX Jan 21 2027 85000.00 PE (BT)', 'SENSEX 85000 PE', '2027-01-21'],
  ['OPTIDXNIFTY     19JAN2027PE  26000.00', 'NIFTY 26000 PE', '2027-01-19'],
  ['FUTSTKBAJAJ-AUTO23FEB2027', 'BAJAJ-AUTO FEB FUT', '2027-02-23'],
  ['NIFTY 2 FEB 26000 PUT', 'NIFTY 26000 PE', '2027-02-02'],
  ['banknifty feb fut', 'BANKNIFTY FEB FUT', '2027-02-23'],
  ['NIFTY 26300 CE', 'NIFTY 26300 CE', null],
  [' nifty  26300ce ', 'NIFTY 26300 CE', null],
  ['nifty26300pe', 'NIFTY 26300 PE', null],
  ['RELIANCE FUT', 'RELIANCE FUT', null],
] as const;

describe('parseSymbol', () => {
  it.each(SYMBOL_CASES)('reads %s as %s expiring on %s', (symbol, name, expiry) => {
    const contract = parseSymbol(symbol, TODAY)!;

    expect([formatContract(contract), contract.expiry]).toEqual([name, expiry]);
  });

  it.each([
    ['NIFTY 26300 CE', 'index_option'],
    ['NIFTY FUT', 'index_future'],
    ['TCS 3200 PE', 'stock_option'],
    ['TCS FUT', 'stock_future'],
    ['RELIANCE', 'stock'],
    ['NSE:SBIN-EQ', 'stock'],
  ])('classifies %s as %s', (symbol, instrumentType) => {
    expect(parseSymbol(symbol, TODAY)?.instrumentType).toBe(instrumentType);
  });

  it('moves a monthly expiry off a holiday', () => {
    expect(parseSymbol('NIFTY27JANFUT', TODAY)?.expiry).toBe('2027-01-25');
  });

  it('puts a month that has passed into the next year', () => {
    expect(parseSymbol('NIFTY 5 JAN 26000 CALL', '2026-12-30')?.expiry).toBe('2027-01-05');
  });

  it.each(['', 'NIFTY', '26300', 'NIFTY 26300', 'NIFTY 0 CE', 'NIFTY2723026300CE', 'OPT NIFTY 19 Jan 2027'])(
    'returns null for "%s"',
    (text) => {
      expect(parseSymbol(text, TODAY)).toBeNull();
    },
  );

  it('returns null or a valid contract for a mutated symbol', () => {
    const resultSchema = tradeSchema
      .pick({ underlying: true, instrumentType: true, optionType: true, strike: true, expiry: true })
      .nullable();
    const symbols = fc.constantFrom(...SYMBOL_CASES.map(([symbol]) => symbol));
    const insertions = fc.oneof(fc.string({ unit: 'binary', maxLength: 3 }), fc.stringMatching(/^[A-Z0-9 .]{0,80}$/));

    fc.assert(
      fc.property(symbols, fc.nat(40), fc.nat(4), insertions, (symbol, index, deletedCount, insertion) => {
        resultSchema.parse(parseSymbol(symbol.slice(0, index) + insertion + symbol.slice(index + deletedCount), TODAY));
      }),
      { seed: 7, numRuns: 3_000 },
    );
  });
});

describe('normalizeSymbol', () => {
  it('composes a letter with its combining accent', () => {
    expect(normalizeSymbol('Nestle\u0301 India')).toBe('NESTL\u00c9 INDIA');
  });
});
