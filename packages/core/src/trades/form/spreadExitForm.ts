import type { Fill, Trade } from '../schema';

import { z } from 'zod';

import { createDependentSchema } from '../../forms/dependentSchema';
import { createOptionalField, positiveAmountField } from '../../forms/fields';
import { createSettlementFill, upsertFill } from '../actions';
import { isOption } from '../contract';
import { calculateOpenQuantity } from '../fills';
import { findFillError } from '../manualFills';
import { isExpiredOpenTrade } from '../openPositions';
import { createFill, suggestFillTime } from './fillForm';
import { createTradeTimeField, formatTradeTimeInput } from './tradeTime';

export type SpreadExitKind = 'close' | 'settle';

export interface SpreadExitInput {
  /** One for each leg. A leg with a blank price stays open, unless it expires worthless. */
  prices: string[];
  date: string;
  time: string;
  expiresBlankLegs: boolean;
}

export interface SpreadExitValues {
  exits: { tradeId: string; fill: Fill }[];
}

export function canExpireWorthless({ instrumentType, expiry }: Trade, today: string): boolean {
  return isOption(instrumentType) && expiry !== null && expiry <= today;
}

export function createSpreadExitInput(legs: readonly Trade[], nowMs: number): SpreadExitInput {
  return {
    prices: legs.map(() => ''),
    ...formatTradeTimeInput(Math.max(...legs.map((leg) => suggestFillTime(leg, nowMs)))),
    expiresBlankLegs: legs.some((leg) => isExpiredOpenTrade(leg, nowMs)),
  };
}

/** Parses the form into a fill for the whole open quantity of each leg that closes. */
export function createSpreadExitSchema(
  legs: readonly Trade[],
  kind: SpreadExitKind,
  today: string,
): z.ZodType<SpreadExitValues, SpreadExitInput> {
  return createDependentSchema(({ date, expiresBlankLegs }: SpreadExitInput) => {
    function createExitFill(leg: Trade, pricePaise: number | null, timeMs: number): Fill | null {
      if (pricePaise !== null) return createFill(leg, kind, calculateOpenQuantity(leg.fills), pricePaise, timeMs);
      return expiresBlankLegs && canExpireWorthless(leg, today) ? createSettlementFill(leg, 0) : null;
    }

    return z
      .object({ prices: z.array(createOptionalField(positiveAmountField)), time: createTradeTimeField(date) })
      .transform(({ prices, time }, context) => ({
        exits: legs.flatMap((leg, index) => {
          const fill = createExitFill(leg, prices[index] ?? null, time);
          if (!fill) return [];
          const error = findFillError(upsertFill(leg.fills, fill), leg.side);
          if (error) {
            const path = error.field === 'time' ? ['time'] : ['prices', index];
            context.addIssue({ code: 'custom', path, message: error.message });
          }
          return { tradeId: leg.id, fill };
        }),
      }));
  });
}
