import type { TradebookFormat } from './format';

export const ICICI_DIRECT_ORDERS: TradebookFormat = {
  id: 'iciciDirectOrders',
  broker: 'ICICI Direct',
  reportName: 'order book',
  columns: {
    date: 'Date',
    symbol: 'Stock',
    side: 'Action',
    qty: 'Qty',
    price: 'Price',
    value: 'Trade Value',
    orderId: 'Order Ref.',
    exchange: 'Exchange',
  },
  // Despite its name, this column is the sum of all charges.
  chargeColumns: ['Brokerage Incl. Taxes'],
  rowOrder: 'newestFirst',
};
