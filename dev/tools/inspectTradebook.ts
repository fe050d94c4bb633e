/** Imports files into an empty in-memory journal, with every unfinished position left open, and prints the result. */
import type { RecordStore } from '@niyam/core/storage/recordStore';
import type { DateOrder } from '@niyam/core/tradebook/reading/dateCells';
import type { Trade } from '@niyam/core/trades/schema';

import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { UserFacingError } from '@niyam/core/errors';
import { importTradebook } from '@niyam/core/testing/importTradebook';
import { openTestStore } from '@niyam/core/testing/testStore';
import { getFormatLabel } from '@niyam/core/tradebook/formats/format';
import { calculateTradeTotals } from '@niyam/core/tradebook/planning/tradeTotals';
import { DATE_ORDERS } from '@niyam/core/tradebook/reading/dateCells';
import { AmbiguousDateError } from '@niyam/core/tradebook/reading/dateOrder';
import { groupSkippedRows } from '@niyam/core/tradebook/reading/skipRules';
import { formatContract } from '@niyam/core/trades/contract';
import { compareByEntry } from '@niyam/core/trades/positions';

const USAGE = 'Usage: npm run -s inspect-tradebook -- [--date-order dayFirst|monthFirst] FILE...';
const REFUSED_EXIT_CODE = 2;

function describeTrade(trade: Trade): object {
  const { expiry, broker, side, qty, entryPrice, exitPrice, status, chargesSource } = trade;
  return {
    contract: formatContract(trade),
    expiry,
    broker,
    side,
    qty,
    status,
    entryAt: new Date(trade.entryAt),
    entryPrice,
    exitAt: trade.exitAt === null ? null : new Date(trade.exitAt),
    exitPrice,
    fillCount: trade.fills.length,
    grossPnlPaise: trade.pnl === null ? null : trade.pnl + trade.charges,
    chargesPaise: trade.charges,
    chargesSource,
    netPnlPaise: trade.pnl,
  };
}

async function importFile(store: RecordStore, path: string, dateOrder: DateOrder | undefined): Promise<object> {
  // npm runs a script in the repository root, and passes the caller's directory in INIT_CWD.
  const content = await readFile(resolve(process.env.INIT_CWD ?? '', path));
  const { tradebook, plan } = await importTradebook(store, content, { dateOrder });
  return {
    format: getFormatLabel(tradebook.format),
    ...tradebook.dateRange,
    fillCount: tradebook.fillCount,
    duplicateTradeCount: plan.duplicateTradeCount,
    otherReportFillCount: plan.otherReportFillCount,
    skippedRows: groupSkippedRows(tradebook.skippedRows).map(({ label, rowNumbers }) => ({
      reason: label,
      rowCount: rowNumbers.length,
    })),
  };
}

async function inspectFiles(): Promise<void> {
  const { values, positionals: paths } = parseArgs({
    options: { 'date-order': { type: 'string' } },
    allowPositionals: true,
  });
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']);
  if (paths.length === 0 || dateOrder !== values['date-order']) throw new Error(USAGE);

  const { store } = await openTestStore();
  const files = [];
  for (const path of paths) files.push(await importFile(store, path, dateOrder));

  const trades = [...store.getRecords('trades')].sort(compareByEntry);
  const totals = calculateTradeTotals(trades);
  const summary = {
    fillCount: new Set(trades.flatMap((trade) => trade.fills.map((fill) => fill.id))).size,
    closedTradeCount: totals.closedTradeCount,
    openTradeCount: totals.openTradeCount,
    grossPnlPaise: totals.grossPnl,
    chargesPaise: totals.charges,
    netPnlPaise: totals.netPnl,
  };
  console.log(JSON.stringify({ ...summary, files, trades: trades.map(describeTrade) }, null, 2));
}

inspectFiles().catch((error: Error) => {
  const hint = error instanceof AmbiguousDateError ? ' Pass --date-order dayFirst or monthFirst.' : '';
  console.error(error.message + hint);
  process.exitCode = error instanceof UserFacingError ? REFUSED_EXIT_CODE : 1;
});
