import type { Flag } from '../../discipline/flags';
import type { DisciplineRules } from '../../discipline/schema';
import type { TradeEditContext } from '../applyTradeEdit';
import type { PositionIndex } from '../positionIndex';
import type { Position } from '../positions';
import type { Fill, Trade } from '../schema';
import type { SpreadExitValues } from './spreadExitForm';
import type { TradeFormInput } from './tradeFormSchema';

import { buildFlagIndex } from '../../discipline/flagIndex';
import { getDayNumber } from '../../time/ist';
import { getTypedCharges, upsertFill } from '../actions';
import { applyTradeEdit } from '../applyTradeEdit';
import { isOption } from '../contract';
import { createManualFill, ENTRY_SIDES } from '../manualFills';
import { buildPositionIndex, getPositionsClosedOn, getPositionsEnteredOn } from '../positionIndex';
import { createSpreadPosition } from '../positions';
import { chargesField, normalizeUnderlying, stopLossField, strikeField } from './tradeFields';
import { createExecutionSchema, hasSimpleFills } from './tradeFormSchema';
import { createTradeTimeField } from './tradeTime';

const PREVIEW_ID = 'preview';

/** Until the prices are valid, a valueless entry stands for the trade, so that flags on the entry show at once. */
function parsePreviewFills(input: TradeFormInput, previous: Trade | undefined, nowMs: number): Fill[] {
  if (previous && !hasSimpleFills(previous)) return previous.fills;
  const execution = createExecutionSchema(input, previous?.fills ?? []).safeParse(input).data;
  if (execution) return execution.fills;
  const at = createTradeTimeField(input.entryDate).safeParse(input.entryTime).data ?? nowMs;
  return [createManualFill({ side: ENTRY_SIDES[input.side], qty: 1, pricePaise: 0, at })];
}

/** The trade that a possibly incomplete form describes, for its live P&L, charges and flags. */
export function previewTrade(input: TradeFormInput, previous: Trade | undefined, context: TradeEditContext): Trade {
  const isOptionTrade = isOption(input.instrumentType);
  const edit = {
    id: previous?.id ?? PREVIEW_ID,
    underlying: normalizeUnderlying(input.underlying),
    instrumentType: input.instrumentType,
    optionType: isOptionTrade ? input.optionType : null,
    strike: isOptionTrade ? (strikeField.safeParse(input.strike).data ?? null) : null,
    expiry: input.expiry,
    fills: parsePreviewFills(input, previous, context.nowMs),
    stopLoss: stopLossField.safeParse(input.stopLoss).data ?? null,
    typedCharges: chargesField.safeParse(input.typedCharges).data ?? null,
    tags: [],
    notes: '',
    spreadId: null,
  };
  return applyTradeEdit(previous, edit, context);
}

/** The position and the flags that saving `trade` with `otherLegs` would give. It reads only the days that matter. */
export function previewPosition(
  trade: Trade,
  otherLegs: readonly Trade[],
  index: PositionIndex,
  rules: readonly DisciplineRules[],
): { position: Position; flags: Flag[] } {
  const linkLeg = (leg: Trade): Trade => ({ ...leg, spreadId: PREVIEW_ID });
  const position = createSpreadPosition([linkLeg(trade), ...otherLegs.map(linkLeg)]);
  const dayNumber = getDayNumber(position.entryAt);
  const nearbyPositions = [
    ...getPositionsEnteredOn(index, dayNumber),
    ...getPositionsClosedOn(index, dayNumber - 1, dayNumber),
  ];
  // The previewed legs come last, so they replace their stored versions.
  const tradesById = new Map(
    [...nearbyPositions, position].flatMap(({ trades }) => trades).map((item) => [item.id, item]),
  );
  const { flags } = buildFlagIndex(buildPositionIndex([...tradesById.values()]), rules);
  return { position, flags: flags.filter((flag) => flag.trade.id === trade.id) };
}

/** `position` as saving `exits` would leave it. */
export function previewSpreadExit(
  position: Position,
  exits: SpreadExitValues['exits'],
  context: TradeEditContext,
): Position {
  function applyExit(leg: Trade): Trade {
    const exit = exits.find(({ tradeId }) => tradeId === leg.id);
    if (!exit) return leg;
    return applyTradeEdit(
      leg,
      { ...leg, fills: upsertFill(leg.fills, exit.fill), typedCharges: getTypedCharges(leg) },
      context,
    );
  }
  return createSpreadPosition([applyExit(position.firstTrade), ...position.trades.slice(1).map(applyExit)]);
}

/** A stop-loss flag depends on no other position, so `position` is indexed alone. */
export function previewStopLossFlags(position: Position, rules: readonly DisciplineRules[]): Flag[] {
  return buildFlagIndex(buildPositionIndex(position.trades), rules).flags.filter((flag) => flag.type === 'stoploss');
}
