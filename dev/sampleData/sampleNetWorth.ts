import type { Transaction } from '@niyam/core/storage/transaction';

import { saveHolding } from '@niyam/core/netWorth/actions';
import { calculateNetWorth } from '@niyam/core/netWorth/snapshots';
import { createRandom } from '@niyam/core/testing/random';
import { buildSnapshot } from '@niyam/core/testing/wealthBuilders';
import { DAY_MS, getIstDate } from '@niyam/core/time/ist';

const HOLDINGS = [
  { class: 'property', name: 'Plot in Nashik', value: 25_00_000_00, ageDays: 120 },
  { class: 'mutual_fund', name: 'Nifty 50 index fund', value: 5_40_000_00, ageDays: 3 },
  { class: 'mutual_fund', name: 'Flexi cap fund', value: 3_85_000_00, ageDays: 3 },
  { class: 'mutual_fund', name: 'ELSS', value: 1_95_000_00, ageDays: 3 },
  { class: 'fd', name: 'Three-year deposit', value: 4_00_000_00, ageDays: 60 },
  { class: 'fd', name: 'Tax saver deposit', value: 2_00_000_00, ageDays: 60 },
  { class: 'stock', name: 'Long-term portfolio', value: 4_18_000_00, ageDays: 47 },
  { class: 'bank', name: 'Salary account', value: 1_42_500_00, ageDays: 0 },
  { class: 'bank', name: 'Trading account', value: 82_000_00, ageDays: 1 },
  { class: 'loan', name: 'Plot loan', value: 3_20_000_00, ageDays: 14 },
] as const;

/** Assets, a loan, and 18 months of fortnightly snapshots that rise to the current total. */
export function addSampleNetWorth(transaction: Transaction): void {
  const getPastDate = (ageDays: number): string => getIstDate(transaction.nowMs - ageDays * DAY_MS);
  for (const { ageDays, ...fields } of HOLDINGS) saveHolding(transaction, { ...fields, asOf: getPastDate(ageDays) });

  const getRandom = createRandom(3);
  let total = calculateNetWorth(transaction.getRecords('assets'), transaction.getRecords('loans'));
  for (let ageDays = 14; ageDays < 550; ageDays += 14) {
    total -= 500_00 * Math.round(170 * getRandom() - 38);
    transaction.putRecord('netWorthSnapshots', buildSnapshot(getPastDate(ageDays), total));
  }
}
