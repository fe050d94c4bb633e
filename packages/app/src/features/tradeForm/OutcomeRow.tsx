import type { ReactNode } from 'react';
import type { Position } from '@niyam/core/trades/positions';
import type { ColorName } from '../../theme/themes';

import { sumBy } from '@niyam/core/collections/arrays';
import { formatAmount, formatPnl } from '@niyam/core/currency/format';
import { NO_VALUE } from '@niyam/core/stats/format';
import { calculateOpenQuantity } from '@niyam/core/trades/fills';
import { sumBookedPnl } from '@niyam/core/trades/openPositions';
import { calculatePositionRisk } from '@niyam/core/trades/risk';
import { isSpread } from '@niyam/core/trades/spreads';

import { usePositionAllocations } from '../../state/usePositionAllocations';
import { getPnlColor } from '../../theme/themes';
import { useAmountMask } from '../../ui/amountMask';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

function describeOutcome(position: Position): { label: string; value: string; color: ColorName } {
  const { pnl, trades } = position;
  if (pnl !== null)
    return {
      label: isSpread(position) ? 'Spread’s net P&L' : 'Net P&L',
      value: formatPnl(pnl),
      color: getPnlColor(pnl),
    };
  if (trades.some((trade) => calculateOpenQuantity(trade.fills) < trade.qty)) {
    const bookedPnl = sumBookedPnl([position]);
    return { label: 'Booked so far', value: formatPnl(bookedPnl), color: getPnlColor(bookedPnl) };
  }
  const risk = trades.every((trade) => trade.entryPrice > 0) ? calculatePositionRisk(position) : null;
  if (risk !== null) return { label: 'At risk', value: formatAmount(risk), color: 'textStrong' };
  return { label: 'Net P&L', value: NO_VALUE, color: 'textMuted' };
}

/** The live result above a form's Save button. */
export function OutcomeRow({ position }: { position: Position }): ReactNode {
  const maskText = useAmountMask();
  const goalTotal = sumBy(usePositionAllocations(position), ({ amount }) => amount);
  const goalText = goalTotal > 0 ? ` · ${formatAmount(goalTotal)} goes to goals` : '';
  const { label, value, color } = describeOutcome(position);
  return (
    <Row
      wrap
      gap={0}
      justify="space-between"
      accessible
      role="group"
      aria-label={maskText(`${label}: ${value}${goalText}`)}
    >
      <Text>
        {label}
        <Text variant="caption">{goalText}</Text>
      </Text>
      <Text variant="title" color={color}>
        {value}
      </Text>
    </Row>
  );
}
