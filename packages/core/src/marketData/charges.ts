import type { Contract, Fill } from '../trades/schema';
import type { Tariff } from './brokers';
import type { ChargeSegment, ExchangeSegment } from './chargeRates';
import type { BrokerPlan, ChargeBreakdown, Exchange } from './schema';

import { groupBy, sumBy } from '../collections/arrays';
import { countDaysBetween } from '../time/calendar';
import { getDayNumber, getIstDate } from '../time/ist';
import { isOption } from '../trades/contract';
import { calculateOrderBrokerage, getTariff } from './brokers';
import {
  EXCHANGE_RATES,
  GST_PERCENT,
  IPFT_RATES,
  NEAREST_SENSEX_EXPIRY_RATE,
  SEBI_FEE_RATE,
  STAMP_DUTY_RATES,
  STT_RATES,
} from './chargeRates';
import { findDatedRow } from './datedTable';
import { getDefaultExchange } from './indices';

const CRORE = 1_00_00_000;
/** Absorbs the floating-point error of a sum that is exactly halfway between two results. */
const ROUNDING_TOLERANCE_PAISE = 1e-7;

/** The part of a fill that is charged under one segment. */
interface ChargeablePart {
  fill: Fill;
  segment: ChargeSegment;
  value: number;
}

function roundHalfUp(paise: number, unitPaise = 1): number {
  return Math.round((paise + ROUNDING_TOLERANCE_PAISE) / unitPaise) * unitPaise;
}

/** Shares bought and sold on one day are intraday; the rest of that day's quantity is delivery. */
function splitEquityDay(dayFills: readonly Fill[]): ChargeablePart[] {
  const qtyBySide = { buy: 0, sell: 0 };
  for (const fill of dayFills) qtyBySide[fill.side] += fill.qty;
  const intradayQty = Math.min(qtyBySide.buy, qtyBySide.sell);

  return dayFills
    .flatMap((fill): ChargeablePart[] => {
      const intradayValue = fill.value * (intradayQty / qtyBySide[fill.side]);
      return [
        { fill, segment: 'intraday', value: intradayValue },
        { fill, segment: 'delivery', value: fill.value - intradayValue },
      ];
    })
    .filter((part) => part.value > 0);
}

function listChargeableParts({ instrumentType }: Contract, fills: readonly Fill[]): ChargeablePart[] {
  if (instrumentType === 'stock')
    return [...groupBy(fills, (fill) => getDayNumber(fill.at)).values()].flatMap(splitEquityDay);
  const segment = isOption(instrumentType) ? 'options' : 'futures';
  return fills.map((fill) => ({ fill, segment, value: fill.value }));
}

/** When a file has no order ids, the fills of one second are taken as one order. */
function getOrderKey({ id, orderId, origin, at, hasTime }: Fill): string | number {
  return orderId ?? (origin && hasTime ? at : id);
}

/** Partial fills of one order pay brokerage once. A worthless expiry pays none. */
function calculateBrokerage(parts: readonly ChargeablePart[], tariff: Tariff): number {
  const orders = groupBy(
    parts.filter((part) => part.value > 0),
    ({ fill }) => `${getDayNumber(fill.at)} ${fill.side} ${getOrderKey(fill)}`,
  );
  return sumBy([...orders.values()], (orderParts) =>
    calculateOrderBrokerage(
      tariff[orderParts[0].segment],
      sumBy(orderParts, (part) => part.value),
    ),
  );
}

function getExchangeRate(
  { underlying, expiry }: Contract,
  exchange: Exchange,
  segment: ExchangeSegment,
  date: string,
): number {
  const { from, until, options } = NEAREST_SENSEX_EXPIRY_RATE;
  const isSensexOption = underlying === 'SENSEX' && segment === 'options';
  if (isSensexOption && date >= from && date < until && expiry && countDaysBetween(date, expiry) < 7) return options;
  return findDatedRow(EXCHANGE_RATES[exchange], date)[segment];
}

/** Unrounded paise, at the rates of each fill's own date. */
function calculateLevies(
  contract: Contract,
  parts: readonly ChargeablePart[],
): Record<'stt' | 'exchange' | 'ipft' | 'sebiFee' | 'stampDuty', number> {
  const levies = { stt: 0, exchange: 0, ipft: 0, sebiFee: 0, stampDuty: 0 };
  for (const { fill, segment, value } of parts) {
    const date = getIstDate(fill.at);
    const crores = value / CRORE;
    const sttRates = findDatedRow(STT_RATES, date);

    if (fill.source === 'settlement' && segment === 'options') {
      // An exercise is no exchange trade. Only the option's holder pays, and only STT.
      if (fill.side === 'sell') levies.stt += crores * sttRates.exercise;
      continue;
    }

    const exchange = fill.exchange ?? getDefaultExchange(contract.underlying);
    const exchangeSegment = segment === 'delivery' || segment === 'intraday' ? 'equity' : segment;
    if (fill.side === 'sell' || segment === 'delivery') levies.stt += crores * sttRates[segment];
    if (fill.side === 'buy') levies.stampDuty += crores * findDatedRow(STAMP_DUTY_RATES, date)[segment];
    if (exchange === 'NSE') levies.ipft += crores * findDatedRow(IPFT_RATES, date)[exchangeSegment];
    levies.exchange += crores * getExchangeRate(contract, exchange, exchangeSegment, date);
    levies.sebiFee += crores * SEBI_FEE_RATE;
  }
  return levies;
}

/** Each line is summed over all fills and then rounded once: STT and stamp duty to the rupee, the rest to the paisa. */
export function estimateCharges(contract: Contract, fills: readonly Fill[], plan: BrokerPlan): ChargeBreakdown {
  const tariff = getTariff(plan);
  const parts = listChargeableParts(contract, fills);
  const levies = calculateLevies(contract, parts);
  const deliverySells = parts.filter(({ fill, segment }) => segment === 'delivery' && fill.side === 'sell');

  const brokerage = roundHalfUp(calculateBrokerage(parts, tariff));
  const exchangeCharge = roundHalfUp(levies.exchange) + roundHalfUp(levies.ipft);
  const sebiFee = roundHalfUp(levies.sebiFee);
  const dpCharge = tariff.dpCharge * new Set(deliverySells.map(({ fill }) => getDayNumber(fill.at))).size;
  return {
    brokerage,
    stt: roundHalfUp(levies.stt, 100),
    exchangeCharge,
    sebiFee,
    stampDuty: roundHalfUp(levies.stampDuty, 100),
    gst: roundHalfUp(((brokerage + exchangeCharge + sebiFee + dpCharge) * GST_PERCENT) / 100),
    dpCharge,
  };
}

export function sumCharges(breakdown: ChargeBreakdown): number {
  return sumBy(Object.values(breakdown), (paise) => paise);
}
