import type { Transaction } from '../storage/transaction';
import type { Asset, Loan, NetWorthSnapshot } from './schema';

import { compareStrings, sumBy } from '../collections/arrays';
import { getIstDate } from '../time/ist';

export function sumValues(records: readonly (Asset | Loan)[]): number {
  return sumBy(records, (record) => record.value);
}

export function calculateNetWorth(assets: readonly Asset[], loans: readonly Loan[]): number {
  return sumValues(assets) - sumValues(loans);
}

/** The snapshots dated `lastDate` or earlier, oldest first. */
export function listSnapshotsUntil(snapshots: readonly NetWorthSnapshot[], lastDate: string): NetWorthSnapshot[] {
  return snapshots
    .filter((snapshot) => snapshot.date <= lastDate)
    .sort((left, right) => compareStrings(left.date, right.date));
}

/** Writes today's snapshot, unless the latest snapshot already has the current total. */
export function refreshTodaySnapshot(transaction: Transaction): void {
  const today = getIstDate(transaction.nowMs);
  const total = calculateNetWorth(transaction.getRecords('assets'), transaction.getRecords('loans'));
  const latestTotal = listSnapshotsUntil(transaction.getRecords('netWorthSnapshots'), today).at(-1)?.total ?? 0;
  if (total !== latestTotal) transaction.putRecord('netWorthSnapshots', { id: today, date: today, total });
}
