import type { TradebookFormat } from './format';

export const ANGEL_ONE_TRADES: TradebookFormat = {
  id: 'angelOneTrades',
  broker: 'Angel One',
  reportName: 'trades history',
  columns: {
    symbol: 'Scrip/Contract',
    side: 'Buy/Sell',
    price: 'Buy Price',
    sellPrice: 'Sell Price',
    qty: 'Quantity',
    segment: 'Segment',
    exchange: 'Exchange',
    orderId: 'Order ID',
    tradeId: 'Trade ID',
    date: 'Date',
  },
  chargeColumns: [
    'Brokerage',
    'GST',
    'STT',
    'Sebi Tax',
    'Exchange Turnover Charges',
    'Stamp Duty',
    'Other Charges',
    'IPFT Charges',
  ],
  rowOrder: 'tradeId',
  convertRow: (row) => [/^s/i.test(row.side) ? { ...row, price: row.sellPrice } : row],
};
