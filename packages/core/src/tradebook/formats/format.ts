export const EMPTY_ROW = {
  /** May include the time of day. */
  date: '',
  /** May include the date. */
  time: '',
  symbol: '',
  expiry: '',
  strike: '',
  optionType: '',
  side: '',
  qty: '',
  price: '',
  value: '',
  exchange: '',
  segment: '',
  status: '',
  tradeId: '',
  orderId: '',
  // Only a format's `convertRow` reads the remaining fields.
  product: '',
  sellQty: '',
  sellPrice: '',
  sellValue: '',
};

/** The trimmed text of a row's cells. A field without a column is empty. */
export type TextRow = typeof EMPTY_ROW;
export type RowField = keyof TextRow;
export type HeadersByField = Partial<Record<RowField, string>>;

export const SKIP_REASON_LABELS = {
  commodity: 'Commodity trades',
  currency: 'Currency trades',
  mutualFund: 'Mutual funds',
  notExecuted: 'Orders that weren’t executed',
  openOrder: 'Orders that are still filling',
  carryForward: 'Carry-forward entries',
  zeroQuantity: 'Rows with no quantity',
  note: 'Headings, notes and totals',
};

export type SkipReason = keyof typeof SKIP_REASON_LABELS;

/** One broker report. Headers are compared without letter case, spaces or punctuation. */
export interface TradebookFormat {
  /** Stored in each fill's `origin`, so it must never change. */
  id: string;
  /** Part of each fill's id, so it must never change. */
  broker: string;
  /** Follows the broker's name: "Zerodha tradebook". */
  reportName: string;
  /** A header row that has all of these identifies the format. */
  columns: HeadersByField;
  optionalColumns?: HeadersByField;
  /** A column whose header may be empty, found by the column before it. */
  unnamedColumn?: { field: RowField; after: RowField };
  /** Their sum is the row's charges. Without any, charges are estimated. */
  chargeColumns?: readonly string[];
  /** How to order fills that have the same time. Defaults to file order. */
  rowOrder?: 'newestFirst' | 'tradeId' | 'unknown';
  /** The broker writes 02/01/2026 for 2 January. */
  isDayFirst?: boolean;
  /** Rows at 00:00:00 are expiry settlements, which follow the day's other fills. */
  hasMidnightSettlements?: boolean;
  /** Rewrites a row as one row for each fill, or gives the reason to skip it. */
  convertRow?: (row: TextRow) => TextRow[] | SkipReason;
}

export function getFormatLabel({ broker, reportName }: TradebookFormat): string {
  return `${broker} ${reportName}`;
}
