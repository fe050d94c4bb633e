import type { ReactNode } from 'react';
import type { ClosedPosition } from '@niyam/core/trades/positions';

import { useMemo } from 'react';

import { formatInteger, formatPercent, formatPnl } from '@niyam/core/currency/format';
import { calculateStatistics } from '@niyam/core/stats/statistics';

import { getPnlColor } from '../../theme/themes';
import { Card } from '../../ui/Card';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { PositionList } from './PositionList';

interface ClosedPositionsScreenProps {
  title: string;
  caption?: string;
  /** In exit order. */
  positions: readonly ClosedPosition[];
  emptyState: ReactNode;
  /** An `AddButton`. */
  children?: ReactNode;
}

export function ClosedPositionsScreen({
  title,
  caption,
  positions,
  emptyState,
  children,
}: ClosedPositionsScreenProps): ReactNode {
  const { netPnl, winRate } = useMemo(() => calculateStatistics(positions), [positions]);
  return (
    <Screen title={title}>
      <PositionList
        closedPositions={positions}
        emptyState={emptyState}
        header={
          <Card>
            {caption !== undefined && <Text variant="value">{caption}</Text>}
            <FigureGrid>
              <Figure label="Net P&L" value={formatPnl(netPnl)} color={getPnlColor(netPnl)} />
              <Figure label="Trades" value={formatInteger(positions.length)} />
              <Figure label="Win rate" value={formatPercent(winRate)} />
            </FigureGrid>
          </Card>
        }
      />
      {children}
    </Screen>
  );
}
