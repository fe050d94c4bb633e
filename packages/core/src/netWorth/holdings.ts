import type { Asset, Loan } from './schema';

import { groupBy, sumBy } from '../collections/arrays';
import { countDaysBetween } from '../time/calendar';
import { sumValues } from './snapshots';

export type HoldingClass = Asset['class'] | 'loan';

/** An asset or a loan. A loan's `value` is the positive amount owed. */
export interface Holding extends Loan {
  class: HoldingClass;
}

export interface HoldingGroup {
  class: HoldingClass;
  /** Largest first. */
  holdings: Holding[];
  /** Negative for loans. */
  total: number;
  /** The group's value as a fraction of all assets. */
  share: number;
}

/** The age past which a value is stale. Slow-moving classes are revalued less often. */
const MAX_AGE_DAYS: Record<HoldingClass, number> = {
  bank: 30,
  stock: 30,
  mutual_fund: 30,
  gold: 90,
  loan: 90,
  fd: 180,
  retirement: 180,
  other: 180,
  property: 365,
};

function getSignedValue(holding: Holding): number {
  return holding.class === 'loan' ? -holding.value : holding.value;
}

export function listHoldings(assets: readonly Asset[], loans: readonly Loan[]): Holding[] {
  return [...assets, ...loans.map((loan): Holding => ({ ...loan, class: 'loan' }))];
}

/** Largest first, which puts loans last. */
export function groupHoldings(holdings: readonly Holding[]): HoldingGroup[] {
  const assetTotal = sumValues(holdings.filter((holding) => holding.class !== 'loan'));
  const holdingsByClass = groupBy(holdings, (holding) => holding.class);
  return Array.from(holdingsByClass, ([holdingClass, classHoldings]) => ({
    class: holdingClass,
    holdings: classHoldings.sort((left, right) => right.value - left.value),
    total: sumBy(classHoldings, getSignedValue),
    share: assetTotal === 0 ? 0 : sumValues(classHoldings) / assetTotal,
  })).sort((left, right) => right.total - left.total);
}

/** States the age of the oldest stale value in `holdings`. Null if none is stale. */
export function formatStaleHint(holdings: readonly Holding[], today: string): string | null {
  const staleAges = holdings.flatMap((holding) => {
    const ageDays = countDaysBetween(holding.asOf, today);
    return ageDays > MAX_AGE_DAYS[holding.class] ? ageDays : [];
  });
  return staleAges.length > 0 ? `Last updated ${Math.max(...staleAges)} days ago` : null;
}
