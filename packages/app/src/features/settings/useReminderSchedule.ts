import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { subscribeToForeground } from '../../state/foreground';
import { reminderBodyAtom, reminderTimeAtom, scheduleReminderAtom } from '../../state/reminder';

/** Also reschedules on each return to the foreground, as the permission or the time zone may have changed. */
export function useReminderSchedule(): void {
  const reminderTime = useAtomValue(reminderTimeAtom);
  const reminderBody = useAtomValue(reminderBodyAtom);
  const scheduleReminder = useSetAtom(scheduleReminderAtom);

  useEffect(() => void scheduleReminder(), [reminderTime, reminderBody, scheduleReminder]);
  useEffect(() => subscribeToForeground(() => void scheduleReminder()), [scheduleReminder]);
}
