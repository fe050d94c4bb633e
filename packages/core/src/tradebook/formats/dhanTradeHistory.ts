import type { TradebookFormat } from './format';

import { parseNumber } from '../reading/cellValues';

export const DHAN_TRADE_HISTORY: TradebookFormat = {
  id: 'dhanTradeHistory',
  broker: 'Dhan',
  reportName: 'trade history',
  columns: {
    date: 'Date',
    time: 'Time',
    symbol: 'Name',
    side: 'Buy/Sell',
    exchange: 'Exchange',
    segment: 'Segment',
    qty: 'Quantity/Lot',
    price: 'Trade Price',
    value: 'Trade Value',
  },
  optionalColumns: { status: 'Status' },
  rowOrder: 'newestFirst',
  convertRow(row) {
    // The column counts either units or lots. Value / price is always in units.
    const [qty, price, value] = [row.qty, row.price, row.value].map((text) => parseNumber(text));
    if (!qty || !price || !value) return [row];
    const lotSize = Math.max(1, Math.round(value / (price * qty)));
    return [{ ...row, qty: String(qty * lotSize) }];
  },
};
