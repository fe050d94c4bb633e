import type { TradebookFormat } from './format';

/** One row holds a contract's buy and sell totals for a day. */
export const DHAN_GLOBAL_TRANSACTIONS: TradebookFormat = {
  id: 'dhanGlobalTransactions',
  broker: 'Dhan',
  reportName: 'global transactions',
  columns: {
    date: 'Date',
    symbol: 'Scrip Name',
    exchange: 'Exchange',
    qty: 'Buy Qty.',
    value: 'Buy Value',
    sellQty: 'Sell Qty.',
    sellValue: 'Sell Value',
  },
  chargeColumns: ['Brokerage', 'GST', 'STT', 'SEBI Fees', 'Stamp Duty', 'Txn. Charges', 'Oth. Charges'],
  isDayFirst: true,
  convertRow: (row) => [
    { ...row, side: 'buy' },
    { ...row, side: 'sell', qty: row.sellQty, value: row.sellValue },
  ],
};
