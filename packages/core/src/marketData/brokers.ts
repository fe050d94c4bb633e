import type { ChargeSegment } from './chargeRates';
import type { BrokerPlan } from './schema';

import { formatAmount } from '../currency/format';

/** The brokerage of one executed order: `percent` of its value, from `minPaise` to `maxPaise`, or else `maxPaise`. */
interface BrokerageRule {
  maxPaise: number;
  percent?: number;
  minPaise?: number;
}

export type Tariff = Record<ChargeSegment, BrokerageRule> & { dpCharge: number };

const FREE = { maxPaise: 0 };
const FLAT = { maxPaise: 20_00 };
const DISCOUNT = { ...FLAT, percent: 0.03 };
const WITH_MINIMUM = { ...FLAT, percent: 0.1, minPaise: 5_00 };

const TARIFFS = {
  zerodha: { delivery: FREE, intraday: DISCOUNT, futures: DISCOUNT, options: FLAT, dpCharge: 13_00 },
  groww: { delivery: WITH_MINIMUM, intraday: WITH_MINIMUM, futures: FLAT, options: FLAT, dpCharge: 20_00 },
  angelone: { delivery: WITH_MINIMUM, intraday: WITH_MINIMUM, futures: FLAT, options: FLAT, dpCharge: 20_00 },
  upstox: {
    delivery: FLAT,
    intraday: { ...FLAT, percent: 0.1 },
    futures: { ...FLAT, percent: 0.05 },
    options: FLAT,
    dpCharge: 20_00,
  },
  dhan: { delivery: FREE, intraday: DISCOUNT, futures: FLAT, options: FLAT, dpCharge: 12_50 },
  fyers: { delivery: { ...FLAT, percent: 0.3 }, intraday: DISCOUNT, futures: DISCOUNT, options: FLAT, dpCharge: 12_50 },
} satisfies Record<string, Tariff>;

export const BROKER_LABELS: Record<BrokerPlan['broker'], string> = {
  zerodha: 'Zerodha',
  groww: 'Groww',
  angelone: 'Angel One',
  upstox: 'Upstox',
  dhan: 'Dhan',
  fyers: 'Fyers',
  custom: 'Custom plan',
};

/** The plan of the broker whose label is `brokerName`, as stored on an imported trade; null if it has no tariff. */
export function findBrokerPlan(brokerName: string | null): BrokerPlan | null {
  const broker = (Object.keys(TARIFFS) as (keyof typeof TARIFFS)[]).find((id) => BROKER_LABELS[id] === brokerName);
  return broker ? { broker } : null;
}

export function getTariff(plan: BrokerPlan): Tariff {
  if (plan.broker !== 'custom') return TARIFFS[plan.broker];
  const rule = { maxPaise: plan.brokeragePerOrder };
  return { delivery: rule, intraday: rule, futures: rule, options: rule, dpCharge: plan.dpCharge };
}

/** "Free", "₹20" or "0.03%, up to ₹20". */
export function formatBrokerageRule({ maxPaise, percent, minPaise }: BrokerageRule): string {
  if (percent === undefined) return maxPaise === 0 ? 'Free' : formatAmount(maxPaise);
  return `${percent}%, ${minPaise ? formatAmount(minPaise) : 'up'} to ${formatAmount(maxPaise)}`;
}

/** Unrounded paise. */
export function calculateOrderBrokerage(
  { maxPaise, percent, minPaise = 0 }: BrokerageRule,
  orderValue: number,
): number {
  if (percent === undefined) return maxPaise;
  return Math.max(minPaise, Math.min(maxPaise, (orderValue * percent) / 100));
}
