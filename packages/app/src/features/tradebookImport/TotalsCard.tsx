import type { ReactNode } from 'react';
import type { TradeTotals } from '@niyam/core/tradebook/planning/tradeTotals';

import { formatAmount, formatInteger, formatPnl } from '@niyam/core/currency/format';

import { getPnlColor } from '../../theme/themes';
import { Card } from '../../ui/Card';
import { FigureRow } from '../../ui/Figure';
import { Divider } from '../../ui/layout';

interface TotalsCardProps {
  totals: TradeTotals;
  /** Further rows of counts. */
  children?: ReactNode;
}

export function TotalsCard({ totals, children }: TotalsCardProps): ReactNode {
  const { closedTradeCount, openTradeCount, grossPnl, charges, netPnl, hasEstimatedCharges } = totals;
  return (
    <Card gap={10}>
      <FigureRow label="New closed trades" value={formatInteger(closedTradeCount)} />
      {openTradeCount > 0 && <FigureRow label="Open positions" value={formatInteger(openTradeCount)} />}
      {children}
      {closedTradeCount > 0 && (
        <>
          <Divider />
          <FigureRow label="Gross P&L" value={formatPnl(grossPnl)} />
          <FigureRow label={hasEstimatedCharges ? 'Charges, estimated' : 'Charges'} value={formatAmount(charges)} />
          <FigureRow label="Net P&L" value={formatPnl(netPnl)} color={getPnlColor(netPnl)} />
        </>
      )}
    </Card>
  );
}
