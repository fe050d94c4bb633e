import type { TradebookFormat } from './format';

export const KOTAK_TRANSACTIONS: TradebookFormat = {
  id: 'kotakTransactions',
  broker: 'Kotak',
  reportName: 'transaction statement',
  columns: {
    date: 'Trade Date',
    time: 'Trade Time',
    symbol: 'Security Name',
    exchange: 'Exchange',
    side: 'Transaction Type',
    qty: 'Quantity',
    price: 'Market Rate',
    value: 'Total',
  },
  // Despite its name, the first column excludes STT.
  chargeColumns: ['Total Charges', 'STT/CTT'],
  isDayFirst: true,
  hasMidnightSettlements: true,
};
