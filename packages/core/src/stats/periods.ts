import type { DateRange } from '../time/calendar';

import { addToDate, getFinancialYear, getFinancialYearRange } from '../time/calendar';
import { formatDateRange, formatFinancialYear } from '../time/format';

const TRAILING_PERIODS = {
  week: { label: 'Last 7 days', count: 7, unit: 'days' },
  month: { label: 'Past month', count: 1, unit: 'months' },
  quarter: { label: 'Past 3 months', count: 3, unit: 'months' },
} as const;

export type PeriodName = keyof typeof TRAILING_PERIODS | 'financialYear' | 'all';
export type Period = PeriodName | DateRange;

export interface ResolvedPeriod {
  /** Null for all time. */
  range: DateRange | null;
  label: string;
}

export function resolvePeriod(period: Period, today: string): ResolvedPeriod {
  if (typeof period !== 'string') return { range: period, label: formatDateRange(period, today) };
  if (period === 'all') return { range: null, label: 'All time' };
  if (period === 'financialYear') {
    const financialYear = getFinancialYear(today);
    return { range: getFinancialYearRange(financialYear), label: formatFinancialYear(financialYear) };
  }
  const { label, count, unit } = TRAILING_PERIODS[period];
  return { range: { startDate: addToDate(addToDate(today, -count, unit), 1, 'days'), endDate: today }, label };
}
