/** The date on which the market data tables were last checked. The app shows it. */
export const MARKET_DATA_DATE = '2027-01-09';

/** Rows in date order. A row applies from its `from` date until the next row's. */
export type DatedTable<Values> = readonly [Values & { from: string }, ...(Values & { from: string })[]];

/** A `date` before the first row uses that row. */
export function findDatedRow<Values>(table: DatedTable<Values>, date: string): Values {
  let currentRow = table[0];
  for (const row of table) {
    if (row.from <= date) currentRow = row;
  }
  return currentRow;
}
