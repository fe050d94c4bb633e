import type { TradebookFormat } from './format';

export const KITE_ORDERS: TradebookFormat = {
  id: 'kiteOrders',
  broker: 'Zerodha',
  reportName: 'Kite orders',
  columns: { date: 'Time', side: 'Type', symbol: 'Instrument', qty: 'Qty.', price: 'Avg. price', status: 'Status' },
  rowOrder: 'newestFirst',
  convertRow(row) {
    // The quantity reads filled/ordered.
    const qty = row.qty.replace(/^([\d,]+) ?\/ ?[\d,]+$/, '$1');
    if (qty === '0') return 'notExecuted';
    // The report has no ids, so a later file's row for the completed order would count as a second fill.
    if (row.status.toUpperCase() === 'OPEN') return 'openOrder';
    // The filled part of a cancelled order is a fill.
    return [{ ...row, qty, status: '' }];
  },
};
