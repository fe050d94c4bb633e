import type { Contract } from '../trades/schema';

import { describe, expect, it } from 'vitest';

import { buildFill } from '../testing/tradeBuilders';
import { estimateCharges, sumCharges } from './charges';

const ZERODHA = { broker: 'zerodha' } as const;
const STOCK: Contract = { underlying: 'TCS', instrumentType: 'stock', optionType: null, strike: null, expiry: null };
const FUTURE: Contract = { ...STOCK, instrumentType: 'stock_future' };
const OPTION: Contract = {
  underlying: 'NIFTY',
  instrumentType: 'index_option',
  optionType: 'CE',
  strike: 26000,
  expiry: '2026-11-24',
};

function buildRoundTrip(qty: number, buyPrice: number, sellPrice: number, sellDate = '2026-11-23') {
  return [buildFill('buy', qty, buyPrice, '2026-11-23 10:00'), buildFill('sell', qty, sellPrice, `${sellDate} 11:00`)];
}

describe('estimateCharges against a broker calculator', () => {
  it.each([
    ['NSE intraday', STOCK, buildRoundTrip(137, 2456.35, 2461.8), [4000, 8400, 2068, 67, 1104, 1000, 16639]],
    ['NSE future', FUTURE, buildRoundTrip(925, 642.4, 650.05), [4000, 30100, 2188, 120, 1135, 1200, 38743]],
    ['NSE option', OPTION, buildRoundTrip(75, 120, 135), [4000, 1500, 680, 2, 843, 0, 7025]],
    [
      'BSE index option',
      { ...OPTION, underlying: 'SENSEX' },
      buildRoundTrip(75, 120, 135),
      [4000, 1500, 622, 2, 832, 0, 6956],
    ],
  ])('matches every line for an %s', (_title, contract, fills, expected) => {
    const charges = estimateCharges(contract, fills, ZERODHA);
    const { brokerage, stt, exchangeCharge, sebiFee, gst, stampDuty } = charges;

    expect([brokerage, stt, exchangeCharge, sebiFee, gst, stampDuty, sumCharges(charges)]).toEqual(expected);
  });

  it('matches every line for NSE delivery without a DP charge', () => {
    const charges = estimateCharges(STOCK, buildRoundTrip(137, 2456.35, 2461.8, '2026-11-25'), {
      broker: 'custom',
      brokeragePerOrder: 0,
      dpCharge: 0,
    });

    expect(charges).toEqual({
      brokerage: 0,
      stt: 67400,
      exchangeCharge: 2068,
      sebiFee: 67,
      gst: 384,
      stampDuty: 5000,
      dpCharge: 0,
    });
    expect(sumCharges(charges)).toBe(74919);
  });
});

describe('estimateCharges', () => {
  it('adds the DP charge and its GST to a delivery sale', () => {
    expect(estimateCharges(STOCK, buildRoundTrip(137, 2456.35, 2461.8, '2026-11-25'), ZERODHA)).toMatchObject({
      brokerage: 0,
      dpCharge: 1300,
      gst: 618,
    });
  });

  it('charges STT on the entry of a short trade', () => {
    const fills = [buildFill('sell', 750, 200, '10:00'), buildFill('buy', 750, 100, '11:00')];

    expect(estimateCharges(OPTION, fills, ZERODHA)).toMatchObject({ stt: 22500, stampDuty: 200 });
  });

  it.each([
    ['sell', 'buy', 10000],
    ['buy', 'sell', 15000],
  ] as const)(
    'uses the STT rate of the sale’s date for a %s on 31 March 2026 and a %s on 1 April',
    (firstSide, secondSide, expected) => {
      const fills = [
        buildFill(firstSide, 1000, 100, '2026-03-31 10:00'),
        buildFill(secondSide, 1000, 100, '2026-04-01 10:00'),
      ];

      expect(estimateCharges(OPTION, fills, ZERODHA).stt).toBe(expected);
    },
  );

  it('charges brokerage once for the partial fills of one order', () => {
    const fills = [
      buildFill('buy', 65, 100, '10:00', { orderId: '1' }),
      buildFill('buy', 65, 100, '10:00', { orderId: '1' }),
    ];

    expect(estimateCharges(OPTION, fills, ZERODHA).brokerage).toBe(2000);
  });

  it('charges nothing for a worthless expiry', () => {
    const entry = buildFill('buy', 75, 12);

    expect(
      estimateCharges(OPTION, [entry, buildFill('sell', 75, 0, '15:30', { source: 'settlement' })], ZERODHA),
    ).toEqual(estimateCharges(OPTION, [entry], ZERODHA));
  });

  it('charges the exercise rate on a settled long option', () => {
    const fills = [
      buildFill('buy', 1000, 50, '2025-09-01 10:00'),
      buildFill('sell', 1000, 100, '2025-09-02 15:30', { source: 'settlement' }),
    ];

    expect(estimateCharges(OPTION, fills, ZERODHA).stt).toBe(12500);
  });

  it('applies a plan’s minimum brokerage', () => {
    expect(estimateCharges(STOCK, buildRoundTrip(10, 100, 101), { broker: 'groww' }).brokerage).toBe(1000);
  });
});
