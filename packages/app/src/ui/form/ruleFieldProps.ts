/** The discipline rule fields, which Onboarding and the rules form share. */
export const DAILY_TRADE_LIMIT_FIELD = {
  name: 'dailyTradeLimit',
  label: 'Daily trade limit',
  inputMode: 'numeric',
  trailing: 'trades',
  hint: 'Every trade past this number is flagged as overtrading.',
} as const;

export const REVENGE_WINDOW_FIELD = {
  name: 'revengeWindowMin',
  label: 'Revenge window',
  inputMode: 'numeric',
  trailing: 'minutes',
  hint: 'A trade entered this soon after a loss is flagged.',
} as const;
