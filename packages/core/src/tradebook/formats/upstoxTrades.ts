import type { TradebookFormat } from './format';

const INDEX_NAMES_BY_CODE = new Map([
  ['BSX', 'SENSEX'],
  ['BKX', 'BANKEX'],
]);

export const UPSTOX_TRADES: TradebookFormat = {
  id: 'upstoxTrades',
  broker: 'Upstox',
  reportName: 'trade report',
  columns: {
    date: 'Date',
    symbol: 'Company',
    value: 'Amount',
    exchange: 'Exchange',
    segment: 'Segment',
    optionType: 'Instrument Type',
    strike: 'Strike Price',
    expiry: 'Expiry',
    tradeId: 'Trade Num',
    time: 'Trade Time',
    side: 'Side',
    qty: 'Quantity',
    price: 'Price',
  },
  isDayFirst: true,
  convertRow: (row) => [{ ...row, symbol: INDEX_NAMES_BY_CODE.get(row.symbol.toUpperCase()) ?? row.symbol }],
};
