import { afterEach, describe, expect, it, vi } from 'vitest';

import { DEFAULT_LIMITS } from '../discipline/rules';
import { calculateNextReminderMs, formatReminderBody } from './reminder';

function getNextReminder(timeZone: string, now: string) {
  vi.stubEnv('TZ', timeZone);
  return calculateNextReminderMs('09:00', Date.parse(now));
}

afterEach(() => vi.unstubAllEnvs());

describe('calculateNextReminderMs', () => {
  it('is today before the reminder time', () => {
    expect(getNextReminder('Asia/Kolkata', '2027-01-19T08:59+05:30')).toBe(Date.parse('2027-01-19T09:00+05:30'));
  });

  it('is tomorrow at exactly the reminder time', () => {
    expect(getNextReminder('Asia/Kolkata', '2027-01-19T09:00+05:30')).toBe(Date.parse('2027-01-20T09:00+05:30'));
  });

  it('follows the device clock across a daylight saving change', () => {
    expect(getNextReminder('America/Chicago', '2027-03-13T10:00-06:00')).toBe(Date.parse('2027-03-14T09:00-05:00'));
  });
});

describe('formatReminderBody', () => {
  it('states the rules', () => {
    expect(formatReminderBody(DEFAULT_LIMITS)).toBe(
      'At most 5 trades. Wait 15 minutes after a loss. Keep to your stop-loss.',
    );
  });

  it('omits a revenge window of 0', () => {
    expect(formatReminderBody({ ...DEFAULT_LIMITS, revengeWindowMin: 0 })).toBe(
      'At most 5 trades. Keep to your stop-loss.',
    );
  });
});
