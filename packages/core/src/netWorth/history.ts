import type { NetWorthSnapshot } from './schema';

import { convertDateToDayNumber } from '../time/ist';
import { listSnapshotsUntil } from './snapshots';

export interface NetWorthHistory {
  /** Oldest first. The last entry is today's. */
  totalByDay: Map<number, number>;
  /** The date of the first entry, which is after the period's start when the snapshots begin later. */
  firstDate: string;
  change: number;
  /** Null when the first total is not positive. */
  changeRatio: number | null;
}

export interface HistoryInputs {
  snapshots: readonly NetWorthSnapshot[];
  currentTotal: number;
  today: string;
}

/** The last snapshot before `startDate` gives the total on `startDate`. A null `startDate` selects every snapshot. */
export function calculateHistory(
  { snapshots, currentTotal, today }: HistoryInputs,
  startDate: string | null,
): NetWorthHistory {
  const totalByDate = new Map<string, number>();
  for (const { date, total } of listSnapshotsUntil(snapshots, today)) {
    totalByDate.set(startDate !== null && date < startDate ? startDate : date, total);
  }
  totalByDate.set(today, currentTotal);

  const [firstDate, firstTotal] = [...totalByDate][0]!;
  const change = currentTotal - firstTotal;
  return {
    totalByDay: new Map(Array.from(totalByDate, ([date, total]) => [convertDateToDayNumber(date), total])),
    firstDate,
    change,
    changeRatio: firstTotal > 0 ? change / firstTotal : null,
  };
}
