import type { ReactNode } from 'react';
import type { Statistics } from '@niyam/core/stats/statistics';

import { atom, useAtomValue } from 'jotai';

import { formatAmount, formatPercent, formatPnl } from '@niyam/core/currency/format';
import { formatProfitFactor, formatStreak, NO_VALUE } from '@niyam/core/stats/format';
import { sumBookedPnl } from '@niyam/core/trades/openPositions';

import { positionIndexAtom } from '../../state/positions';
import { getPnlColor } from '../../theme/themes';
import { Card } from '../../ui/Card';
import { Figure, FigureGrid, FigureRow } from '../../ui/Figure';
import { Divider } from '../../ui/layout';

const bookedPnlAtom = atom((get) => sumBookedPnl(get(positionIndexAtom).openPositions));

function PnlFigure({ label, paise }: { label: string; paise: number | null }): ReactNode {
  return <Figure label={label} value={paise === null ? NO_VALUE : formatPnl(paise)} color={getPnlColor(paise ?? 0)} />;
}

export function StatisticsCard({ statistics }: { statistics: Statistics }): ReactNode {
  const bookedPnl = useAtomValue(bookedPnlAtom);
  const isEmpty = statistics.positionCount === 0;
  return (
    <Card>
      <FigureGrid>
        <Figure label="Win rate" value={isEmpty ? NO_VALUE : formatPercent(statistics.winRate)} />
        <Figure label="Profit factor" value={formatProfitFactor(statistics.profitFactor)} />
        <Figure label="Streak now" value={isEmpty ? NO_VALUE : formatStreak(statistics.currentStreak)} />
        <PnlFigure label="Average win" paise={statistics.averageWin} />
        <PnlFigure label="Average loss" paise={statistics.averageLoss} />
        <Figure
          label="Longest streaks"
          value={isEmpty ? NO_VALUE : `${statistics.longestWinStreak} W · ${statistics.longestLossStreak} L`}
        />
        <PnlFigure label="Expectancy" paise={statistics.expectancy} />
        <PnlFigure label="Max drawdown" paise={statistics.maxDrawdown} />
        <Figure label="Charges" value={formatAmount(statistics.charges)} />
      </FigureGrid>
      {bookedPnl !== 0 && (
        <>
          <Divider />
          <FigureRow label="Booked on open positions" value={formatPnl(bookedPnl)} color={getPnlColor(bookedPnl)} />
        </>
      )}
    </Card>
  );
}
