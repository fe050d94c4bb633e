import { afterEach, describe, expect, it, vi } from 'vitest';

import { parseIstTime } from '../testing/time';
import { addToDate, getFinancialYear, getMonth } from './calendar';
import { formatDate, formatDayLabel, formatDuration, formatFinancialYear, formatIstTime } from './format';
import { getIstDate } from './ist';

afterEach(() => vi.unstubAllEnvs());

describe('IST dates', () => {
  it('counts 00:15 on 1 April in April', () => {
    expect(getMonth(getIstDate(parseIstTime('2026-04-01 00:15')))).toBe('2026-04');
  });

  it.each([
    ['2026-04-01 00:15', 'FY 2026–27'],
    ['2026-03-31 23:59', 'FY 2025–26'],
  ])('counts %s in %s', (time, expected) => {
    expect(formatFinancialYear(getFinancialYear(getIstDate(parseIstTime(time))))).toBe(expected);
  });

  it('shows IST on a device in Chicago', () => {
    vi.stubEnv('TZ', 'America/Chicago');
    const timeMs = parseIstTime('2026-06-01 09:20');

    expect(`${formatDate(getIstDate(timeMs), 'dddd D MMMM')}, ${formatIstTime(timeMs)}`).toBe('Monday 1 June, 9:20 am');
  });

  it('clamps an added month to the end of a shorter month', () => {
    expect(addToDate('2027-01-31', 1, 'months')).toBe('2027-02-28');
  });

  it.each([
    ['2027-01-19', 'Today'],
    ['2027-01-18', 'Yesterday'],
    ['2027-01-15', 'Fri, 15 Jan'],
    ['2026-12-31', 'Thu, 31 Dec 2026'],
  ])('labels %s as "%s"', (date, expected) => {
    expect(formatDayLabel(date, '2027-01-19')).toBe(expected);
  });

  it.each([
    [0.5, 'under a minute'],
    [24, '24 min'],
    [125, '2 h 5 min'],
    [4320, '3 days'],
  ])('formats %d minutes as "%s"', (minutes, expected) => {
    expect(formatDuration(minutes * 60_000)).toBe(expected);
  });
});
