import moment from 'moment';

import { convertDateToDayNumber } from './ist';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Both dates are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** Adding months clamps to the end of a shorter month. */
export function addToDate(date: string, count: number, unit: 'days' | 'months' | 'years'): string {
  return moment.utc(date).add(count, unit).format(DATE_FORMAT);
}

export function addToMonth(month: string, monthCount: number): string {
  return getMonth(addToDate(`${month}-01`, monthCount, 'months'));
}

export function countDaysInMonth(month: string): number {
  return moment.utc(month).daysInMonth();
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return convertDateToDayNumber(endDate) - convertDateToDayNumber(startDate);
}

export function getMonthRange(month: string): DateRange {
  return { startDate: `${month}-01`, endDate: `${month}-${countDaysInMonth(month)}` };
}

/** The calendar year in which the financial year of `date` starts, on 1 April. */
export function getFinancialYear(date: string): number {
  return moment.utc(date).subtract(3, 'months').year();
}

export function getFinancialYearRange(financialYear: number): DateRange {
  return { startDate: `${financialYear}-04-01`, endDate: `${financialYear + 1}-03-31` };
}
