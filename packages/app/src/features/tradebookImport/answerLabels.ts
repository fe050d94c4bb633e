import type { AnswerType } from '@niyam/core/tradebook/planning/questions';

export const ANSWER_LABELS: Record<AnswerType, string> = {
  expiredWorthless: 'Expired at 0',
  settled: 'Settled at…',
  openedEarlier: 'Opened earlier',
  stillOpen: 'Still open',
  leaveOut: 'Leave out',
};
