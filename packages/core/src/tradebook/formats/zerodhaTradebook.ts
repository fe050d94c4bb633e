import type { TradebookFormat } from './format';

export const ZERODHA_TRADEBOOK: TradebookFormat = {
  id: 'zerodhaTradebook',
  broker: 'Zerodha',
  reportName: 'tradebook',
  columns: {
    symbol: 'Symbol',
    date: 'Trade Date',
    side: 'Trade Type',
    qty: 'Quantity',
    price: 'Price',
    tradeId: 'Trade ID',
    time: 'Order Execution Time',
  },
  optionalColumns: { exchange: 'Exchange', segment: 'Segment', orderId: 'Order ID', expiry: 'Expiry Date' },
  unnamedColumn: { field: 'expiry', after: 'time' },
};
