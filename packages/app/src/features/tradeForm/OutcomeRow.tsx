import type { ReactNode } from 'react';
import type { Position } from '@niyam/core/trades/positions';
import type { Trade } from '@niyam/core/trades/schema';
import type { ColorName } from '../../theme/themes';

import { sumBy } from '@niyam/core/collections/arrays';
import { formatAmount, formatPnl } from '@niyam/core/currency/format';
import { NO_VALUE } from '@niyam/core/stats/format';
import { calculateBookedPnl, calculateOpenQuantity } from '@niyam/core/trades/fills';
import { calculateOpenRisk } from '@niyam/core/trades/risk';

import { usePositionAllocations } from '../../state/usePositionAllocations';
import { getPnlColor } from '../../theme/themes';
import { useAmountMask } from '../../ui/amountMask';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

function describeOutcome(trade: Trade): { label: string; value: string; color: ColorName } {
  if (trade.pnl !== null) return { label: 'Net P&L', value: formatPnl(trade.pnl), color: getPnlColor(trade.pnl) };
  if (calculateOpenQuantity(trade.fills) < trade.qty) {
    const bookedPnl = calculateBookedPnl(trade.fills);
    return { label: 'Booked so far', value: formatPnl(bookedPnl), color: getPnlColor(bookedPnl) };
  }
  const risk = trade.entryPrice > 0 ? calculateOpenRisk(trade) : null;
  if (risk !== null) return { label: 'Risk to your stop', value: formatAmount(risk), color: 'textStrong' };
  return { label: 'Net P&L', value: NO_VALUE, color: 'textMuted' };
}

/** The live result above a form's Save button. */
export function OutcomeRow({ trade, position }: { trade: Trade; position: Position }): ReactNode {
  const maskText = useAmountMask();
  const goalTotal = sumBy(usePositionAllocations(position), ({ amount }) => amount);
  const goalText = goalTotal > 0 ? ` · ${formatAmount(goalTotal)} goes to goals` : '';
  const { label, value, color } = describeOutcome(trade);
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
