import type { Position } from './positions';
import type { Side, Trade } from './schema';

import { groupBy, sumBy } from '../collections/arrays';
import { convertToPaise } from '../currency/paise';
import { isOption } from './contract';
import { calculateOpenQuantity, matchLotsFifo } from './fills';
import { listOpenLegs } from './spreads';

const SIDE_SIGNS: Record<Side, number> = { long: 1, short: -1 };

function sumEntryValue({ fills }: Trade): number {
  return sumBy(fills, (fill) => (fill.side === fills[0]?.side ? fill.value : 0));
}

function calculateLossAtStop({ side, stopLoss }: Trade, qty: number, entryValue: number): number | null {
  if (stopLoss === null) return null;
  const stopValue = qty * convertToPaise(stopLoss);
  return Math.max(0, side === 'long' ? entryValue - stopValue : stopValue - entryValue);
}

function calculateOpenValue(trade: Trade): number {
  return sumEntryValue(trade) - sumBy(matchLotsFifo(trade.fills), (lot) => lot.entryValue);
}

/** Paise lost if the open quantity exits at the stop-loss; 0 for a stop in profit, and null without a stop. */
export function calculateOpenRisk(trade: Trade): number | null {
  return calculateLossAtStop(trade, calculateOpenQuantity(trade.fills), calculateOpenValue(trade));
}

/** Without a stop-loss, a long option risks its premium, and any other trade has no limit. */
function calculateLegRisk(leg: Trade): number {
  const isLongOption = isOption(leg.instrumentType) && leg.side === 'long';
  return calculateOpenRisk(leg) ?? (isLongOption ? calculateOpenValue(leg) : Infinity);
}

function calculateExpiryPnl(option: Trade, underlyingPrice: number): number {
  const distancePaise = convertToPaise(underlyingPrice) - convertToPaise(option.strike ?? 0);
  const intrinsicPaise = Math.max(0, option.optionType === 'CE' ? distancePaise : -distancePaise);
  return SIDE_SIGNS[option.side] * (calculateOpenQuantity(option.fills) * intrinsicPaise - calculateOpenValue(option));
}

/** Whether `legs` are options of one underlying and expiry, with a long call or put for each short one. */
function isFullyHedged(legs: readonly Trade[]): boolean {
  const isSingleSeries = new Set(legs.map(({ underlying, expiry }) => `${underlying} ${expiry}`)).size === 1;
  const netQuantities = Array.from(groupBy(legs, (leg) => leg.optionType).values(), (options) =>
    sumBy(options, ({ side, fills }) => SIDE_SIGNS[side] * calculateOpenQuantity(fills)),
  );
  return isSingleSeries && legs.every((leg) => leg.strike !== null) && netQuantities.every((qty) => qty >= 0);
}

/** The payoff is linear between strikes, so a hedged spread has its minimum at one of them. */
function calculateMaxExpiryLoss(legs: readonly Trade[]): number {
  if (!isFullyHedged(legs)) return Infinity;
  return Math.max(0, ...legs.map(({ strike }) => -sumBy(legs, (leg) => calculateExpiryPnl(leg, strike ?? 0))));
}

/**
 * Paise that the open legs of `position` can lose before charges: the sum of their own risks, or their largest loss at
 * expiry if that is less. Null when neither a stop-loss nor a hedge limits the loss.
 */
export function calculatePositionRisk(position: Position): number | null {
  const legs = listOpenLegs(position);
  const risk = Math.min(sumBy(legs, calculateLegRisk), calculateMaxExpiryLoss(legs));
  return Number.isFinite(risk) ? risk : null;
}

/** Gross P&L as a multiple of the planned risk, so an exit at the stop-loss is exactly −1. */
export function calculateRMultiple(trade: Trade): number | null {
  const plannedRisk = calculateLossAtStop(trade, trade.qty, sumEntryValue(trade));
  return plannedRisk && trade.pnl !== null ? (trade.pnl + trade.charges) / plannedRisk : null;
}
