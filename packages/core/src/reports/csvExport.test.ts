import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { TEST_DATE } from '../testing/time';
import { buildTrade } from '../testing/tradeBuilders';
import { buildExpense } from '../testing/wealthBuilders';
import { serializeExpensesCsv, serializeReportCsv, serializeTradesCsv } from './csvExport';
import { buildFinancialYearReport } from './financialYear';

function parseRows(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

describe('CSV export', () => {
  it('writes the report in rupees, with a loss as a plain number', () => {
    const report = buildFinancialYearReport([buildTrade({ pnlRupees: -1_000, charges: 70_25 })], 2026, TEST_DATE);

    expect(parseRows(serializeReportCsv(report))[0]).toMatchObject({
      Segment: 'Futures and options',
      'Net P&L': '-1070.25',
      Turnover: '1000',
    });
  });

  it('lists only the year’s trades, with times in IST', () => {
    const trades = [buildTrade({ entryTime: '2026-03-31 10:00' }), buildTrade({ entryTime: '2026-04-01 00:15' })];

    expect(parseRows(serializeTradesCsv(trades, 2026))).toMatchObject([{ 'Entry (IST)': '2026-04-01 00:15' }]);
  });

  it('lists only the year’s expenses', () => {
    const expenses = [buildExpense({ date: '2026-03-31' }), buildExpense({ date: '2027-03-31', amount: 499_50 })];

    expect(parseRows(serializeExpensesCsv(expenses, [], 2026))).toMatchObject([
      { Date: '2027-03-31', Amount: '499.5' },
    ]);
  });

  it('keeps separators, quotes and line breaks inside a note', () => {
    const notes = 'Late; "again",\nlost ₹500';

    expect(parseRows(serializeTradesCsv([buildTrade({ notes })], 2026))).toMatchObject([{ Notes: notes }]);
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1+1', '\t=1', '=1+1\nsecond line'])(
    'keeps %j from becoming a formula',
    (text) => {
      const [trade] = parseRows(serializeTradesCsv([buildTrade({ notes: text, tags: [text] })], 2026));
      const [expense] = parseRows(serializeExpensesCsv([buildExpense({ note: text })], [], 2026));

      expect([trade?.Notes, trade?.Tags, expense?.Note]).toEqual([`'${text}`, `'${text}`, `'${text}`]);
    },
  );
});
