import { formatCount } from '../currency/format';

export const NO_VALUE = '—';

export function formatProfitFactor(profitFactor: number | null): string {
  if (profitFactor === null) return NO_VALUE;
  return profitFactor === Infinity ? '∞' : profitFactor.toFixed(2);
}

export function formatStreak(streak: number): string {
  return streak > 0 ? formatCount(streak, 'win') : formatCount(-streak, 'loss', 'losses');
}
