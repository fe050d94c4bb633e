import type { NotificationPermission } from '../services/notifications';

import { atom } from 'jotai';

import { calculateNextReminderMs, formatReminderBody, REMINDER_TITLE } from '@niyam/core/settings/reminder';

import { isOnboardedAtom, settingsAtom } from './collections';
import { currentLimitsAtom } from './flags';
import { servicesAtom } from './store';

export type ReminderProblem = Exclude<NotificationPermission, 'granted'> | 'failed';

/** Why an enabled reminder will not be delivered. */
export const reminderProblemAtom = atom<ReminderProblem | null>(null);

/** `HH:mm`, or null while the reminder is off. */
export const reminderTimeAtom = atom((get) => {
  const { reminderEnabled, reminderTime } = get(settingsAtom);
  return get(isOnboardedAtom) && reminderEnabled ? reminderTime : null;
});

export const reminderBodyAtom = atom((get) => formatReminderBody(get(currentLimitsAtom)));

/** Makes the scheduled notification match the settings and the permission. It never rejects. */
export const scheduleReminderAtom = atom(null, async (get, set): Promise<void> => {
  const { notifications, clock } = get(servicesAtom);
  try {
    const permission = await notifications.getPermission();
    // Read after the await, so that overlapping calls all apply the latest settings.
    const reminderTime = get(reminderTimeAtom);
    if (reminderTime !== null && permission === 'granted') {
      const firstTimeMs = calculateNextReminderMs(reminderTime, clock.getTime());
      await notifications.scheduleDailyReminder({ firstTimeMs, title: REMINDER_TITLE, body: get(reminderBodyAtom) });
    } else {
      await notifications.cancelDailyReminder();
    }
    set(reminderProblemAtom, reminderTime === null || permission === 'granted' ? null : permission);
  } catch {
    set(reminderProblemAtom, 'failed');
  }
});

/** Asks for the permission if the reminder is on, then schedules it. It never rejects. */
export const requestReminderPermissionAtom = atom(null, async (get, set): Promise<void> => {
  // A failed request leaves the permission missing, which scheduling reports.
  if (get(reminderTimeAtom) !== null) await Promise.allSettled([get(servicesAtom).notifications.requestPermission()]);
  await set(scheduleReminderAtom);
});
