import type { GymSession } from '@niyam/core/health/schema';

import { atom } from 'jotai';

import { compareStrings } from '@niyam/core/collections/arrays';
import { formatDate } from '@niyam/core/time/format';

import { useDeleteWithUndo } from '../../state/actions';
import { gymSessionsAtom } from '../../state/collections';

/** Newest first. */
export const sortedSessionsAtom = atom((get) =>
  [...get(gymSessionsAtom)].sort(
    (left, right) => compareStrings(right.date, left.date) || right.updatedAt - left.updatedAt,
  ),
);

export function useDeleteGymSession(): (session: GymSession) => void {
  const deleteWithUndo = useDeleteWithUndo();
  return (session) =>
    deleteWithUndo({
      collection: 'gymSessions',
      records: [session],
      title: 'Delete this workout?',
      message: `${session.workout} on ${formatDate(session.date)} will be removed.`,
      toastMessage: 'Workout deleted',
    });
}
