import type { TradebookFormat } from './format';

export const FYERS_TRADEBOOK: TradebookFormat = {
  id: 'fyersTradebook',
  broker: 'Fyers',
  reportName: 'tradebook',
  columns: {
    symbol: 'Symbol name',
    date: 'Date & time',
    side: 'Side',
    product: 'Product type',
    qty: 'Qty',
    price: 'Traded price',
    value: 'Total value',
    segment: 'Segment',
    orderId: 'Exchange order ID',
  },
  rowOrder: 'newestFirst',
  convertRow: (row) => (row.product === '-' || /^NDIR/i.test(row.orderId) ? 'carryForward' : [row]),
};
