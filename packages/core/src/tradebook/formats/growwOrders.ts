import type { TradebookFormat } from './format';

export const GROWW_ORDERS: TradebookFormat = {
  id: 'growwOrders',
  broker: 'Groww',
  reportName: 'order history',
  columns: { symbol: 'Symbol', side: 'Type', qty: 'Quantity', value: 'Value', date: 'Execution date and time' },
  optionalColumns: { exchange: 'Exchange', orderId: 'Exchange Order Id', status: 'Order status' },
  isDayFirst: true,
};
