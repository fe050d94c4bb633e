import type { Fill } from '@niyam/core/trades/schema';

import { formatInteger } from '@niyam/core/currency/format';
import { formatIstTime, formatShortDate } from '@niyam/core/time/format';
import { getIstDate } from '@niyam/core/time/ist';

/** "Bought 130". */
export function formatFillAction(side: Fill['side'], qty: number): string {
  return `${side === 'buy' ? 'Bought' : 'Sold'} ${formatInteger(qty)}`;
}

/** "19 Jan, 9:34 am", or only the date for a fill without a time. */
export function formatFillTime({ at, hasTime }: Fill, today: string): string {
  const date = formatShortDate(getIstDate(at), today);
  return hasTime ? `${date}, ${formatIstTime(at)}` : date;
}
