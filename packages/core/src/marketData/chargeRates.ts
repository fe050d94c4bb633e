/** Rates are rupees per crore of turnover, so 0.1% is 10,000. An option's turnover is its premium. */
import type { DatedTable } from './datedTable';
import type { Exchange } from './schema';

export type ChargeSegment = 'delivery' | 'intraday' | 'futures' | 'options';
export type ExchangeSegment = 'equity' | 'futures' | 'options';

/** Delivery pays on both sides and the others on the sell side. `exercise` applies to the intrinsic value. */
export const STT_RATES: DatedTable<Record<ChargeSegment | 'exercise', number>> = [
  { from: '2023-01-01', delivery: 10_000, intraday: 2_500, futures: 1_000, options: 5_000, exercise: 12_500 },
  { from: '2023-04-01', delivery: 10_000, intraday: 2_500, futures: 1_250, options: 6_250, exercise: 12_500 },
  { from: '2024-10-01', delivery: 10_000, intraday: 2_500, futures: 2_000, options: 10_000, exercise: 12_500 },
  { from: '2026-04-01', delivery: 10_000, intraday: 2_500, futures: 5_000, options: 15_000, exercise: 15_000 },
];

export const EXCHANGE_RATES: Record<Exchange, DatedTable<Record<ExchangeSegment, number>>> = {
  NSE: [
    { from: '2023-01-01', equity: 345, futures: 200, options: 5_300 },
    { from: '2023-04-01', equity: 325, futures: 190, options: 5_000 },
    { from: '2024-04-01', equity: 322, futures: 188, options: 4_950 },
    { from: '2024-10-01', equity: 297, futures: 173, options: 3_503 },
    { from: '2026-03-01', equity: 306.99, futures: 182.99, options: 3_552.99 },
  ],
  BSE: [
    { from: '2023-01-01', equity: 375, futures: 0, options: 500 },
    { from: '2024-05-13', equity: 375, futures: 0, options: 4_950 },
    { from: '2024-10-01', equity: 375, futures: 0, options: 3_250 },
    { from: '2027-01-01', equity: 300, futures: 0, options: 3_550 },
  ],
};

/** In this period BSE charged more for SENSEX options of the nearest expiry only. `until` is excluded. */
export const NEAREST_SENSEX_EXPIRY_RATE = { from: '2023-11-01', until: '2024-05-13', options: 3_750 };

/** The contribution to NSE's Investor Protection Fund Trust. */
export const IPFT_RATES: DatedTable<Record<ExchangeSegment, number>> = [
  { from: '2023-01-01', equity: 0.01, futures: 0.01, options: 0.01 },
  { from: '2023-04-01', equity: 10, futures: 10, options: 50 },
  { from: '2026-03-01', equity: 0.01, futures: 0.01, options: 0.01 },
];

/** Paid on the buy side. */
export const STAMP_DUTY_RATES: DatedTable<Record<ChargeSegment, number>> = [
  { from: '2023-01-01', delivery: 1_500, intraday: 300, futures: 200, options: 300 },
];

export const SEBI_FEE_RATE = 10;
export const GST_PERCENT = 18;
