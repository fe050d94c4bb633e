import type { DisciplineLimits } from '../discipline/schema';

import moment from 'moment';

import { formatCount } from '../currency/format';
import { timeOfDayField } from '../forms/fields';
import { formatMinuteOfDay } from '../time/format';

export const REMINDER_TITLE = 'Your rules for today';

/** Formats the stored `HH:mm` as "9:00 am". */
export function formatReminderTime(reminderTime: string): string {
  return formatMinuteOfDay(timeOfDayField.parse(reminderTime));
}

/** The first time after `nowMs` at which the device's clock, not IST, reads `reminderTime`. */
export function calculateNextReminderMs(reminderTime: string, nowMs: number): number {
  const [hour, minute] = reminderTime.split(':').map(Number);
  const timeOfDay = { hour, minute, second: 0, millisecond: 0 };
  const todayMs = moment(nowMs).set(timeOfDay).valueOf();
  return todayMs > nowMs ? todayMs : moment(nowMs).add(1, 'day').set(timeOfDay).valueOf();
}

/** It names no amount, because a notification is visible on the lock screen. */
export function formatReminderBody({ dailyTradeLimit, revengeWindowMin }: DisciplineLimits): string {
  const waitRule = revengeWindowMin > 0 ? ` Wait ${formatCount(revengeWindowMin, 'minute')} after a loss.` : '';
  return `At most ${formatCount(dailyTradeLimit, 'trade')}.${waitRule} Keep to your stop-loss.`;
}
