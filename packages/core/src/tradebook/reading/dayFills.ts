import type { Fill } from '../../trades/schema';
import type { TradebookFormat } from '../formats/format';
import type { ParsedRow } from './rowParser';

import { groupBy, sumBy } from '../../collections/arrays';
import { MARKET_OPEN_MINUTE, SETTLEMENT_MINUTE } from '../../marketData/tradingCalendar';
import { getIstTimeMs } from '../../time/ist';
import { prorateValue } from '../../trades/fills';
import { createContentIdentity, createFillId } from '../fillIds';

function hasQuantity(row: ParsedRow): boolean {
  return row.executions.some((execution) => execution.qty > 0);
}

function getOrderKey({ orderId, executions }: ParsedRow): string {
  return `${orderId} ${executions[0]?.side}`;
}

/** Moves the charges of each row without a quantity to its order's first row. Returns the rows that have no order. */
function assignOrderCharges(emptyRows: readonly ParsedRow[], tradeRows: readonly ParsedRow[]): ParsedRow[] {
  if (emptyRows.length === 0) return [];
  const rowsByOrder = groupBy(tradeRows, getOrderKey);
  const unassignedRows: ParsedRow[] = [];
  for (const row of emptyRows) {
    const orderRow = rowsByOrder.get(getOrderKey(row))?.[0];
    if (orderRow && row.charges) orderRow.charges = (orderRow.charges ?? 0) + row.charges;
    else unassignedRows.push(row);
  }
  return unassignedRows;
}

/** The second of the day given to rows that have no time. */
function getDefaultSecond(rows: readonly ParsedRow[], format: TradebookFormat): number {
  if (!format.hasMidnightSettlements) return MARKET_OPEN_MINUTE * 60;
  return rows.reduce((second, row) => Math.max(second, row.secondOfDay + 1), SETTLEMENT_MINUTE * 60);
}

function createFills(rows: readonly ParsedRow[], format: TradebookFormat, dayStartMs: number): Fill[] {
  const defaultSecond = getDefaultSecond(rows, format);
  const occurrenceCounts = new Map<string, number>();
  const fills: Fill[] = [];

  rows.forEach(({ contractKey, secondOfDay, executions, tradeId, orderId, exchange, charges }, sequence) => {
    const at = dayStartMs + (secondOfDay || defaultSecond) * 1_000;
    let remainingQty = sumBy(executions, (execution) => execution.qty);
    let remainingCharges = charges ?? 0;

    for (const { side, qty, value } of executions) {
      if (qty === 0) continue;
      const identity = `${side[0]}${tradeId ?? createContentIdentity(qty, value, secondOfDay)}`;
      const occurrenceIndex = occurrenceCounts.get(identity) ?? 0;
      occurrenceCounts.set(identity, occurrenceIndex + 1);
      const fillCharges = prorateValue(remainingCharges, qty, remainingQty);
      remainingQty -= qty;
      remainingCharges -= fillCharges;

      fills.push({
        id: createFillId(contractKey, at, occurrenceIndex === 0 ? identity : `${identity}#${occurrenceIndex}`),
        side,
        qty,
        value,
        at,
        hasTime: secondOfDay > 0,
        orderId,
        exchange,
        source: 'import',
        origin: { report: format.id, sequence, rowQty: qty, charges: charges === null ? null : fillCharges },
      });
    }
  });
  return fills;
}

/** Builds the fills of one contract on one day from its `rows`, which run oldest first. */
export function buildDayFills(
  rows: readonly [ParsedRow, ...ParsedRow[]],
  format: TradebookFormat,
): { fills: Fill[]; unusedRows: ParsedRow[] } {
  const tradeRows = rows.filter(hasQuantity);
  const emptyRows = rows.filter((row) => !hasQuantity(row));
  if (format.rowOrder === 'tradeId') tradeRows.sort((left, right) => Number(left.tradeId) - Number(right.tradeId));
  const unusedRows = assignOrderCharges(emptyRows, tradeRows);
  return { fills: createFills(tradeRows, format, getIstTimeMs(rows[0].date)), unusedRows };
}
