import type { ReactNode } from 'react';
import type { Statistics } from '@niyam/core/stats/statistics';

import { useNavigation } from '@react-navigation/native';
import { useAtom, useAtomValue } from 'jotai';
import FileText from 'lucide-react-native/icons/file-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo } from 'react';

import { formatCount, formatPnl } from '@niyam/core/currency/format';
import { createEquityCurve } from '@niyam/core/stats/series';

import { LineChart } from '../../charts/render/LineChart';
import { periodStatisticsAtom } from '../../state/analysis';
import { periodAtom, resolvedPeriodAtom } from '../../state/period';
import { positionIndexAtom } from '../../state/positions';
import { useFocusedAtomValue } from '../../state/useFocusedAtomValue';
import { getPnlColor } from '../../theme/themes';
import { ListCard } from '../../ui/Card';
import { HeadlineFigure } from '../../ui/Figure';
import { ListRow } from '../../ui/ListRow';
import { ScreenContent } from '../../ui/Screen';
import { NoTradesState } from '../../ui/trades/NoTradesState';
import { PeriodPicker } from '../../ui/trades/PeriodPicker';
import { BreakdownCard } from './BreakdownCard';
import { MonthlyPnlCard } from './MonthlyPnlCard';
import { StatisticsCard } from './StatisticsCard';

function describeCounts({ positionCount, winCount, lossCount }: Statistics): string {
  if (positionCount === 0) return 'No trades closed in this period. Try a longer one.';
  return [
    formatCount(positionCount, 'trade'),
    formatCount(winCount, 'win'),
    formatCount(lossCount, 'loss', 'losses'),
  ].join(' · ');
}

export function StatsView(): ReactNode {
  const navigation = useNavigation();
  const [period, setPeriod] = useAtom(periodAtom);
  const { label } = useAtomValue(resolvedPeriodAtom);
  const { closedPositions } = useAtomValue(positionIndexAtom);
  const statistics = useFocusedAtomValue(periodStatisticsAtom);
  const { netPnl, days } = statistics;
  const equityCurve = useMemo(() => createEquityCurve(days), [days]);

  if (closedPositions.length === 0)
    return <NoTradesState title="No stats yet" hint="Close one trade to see your win rate and more." />;
  return (
    <ScreenContent>
      <PeriodPicker period={period} onChange={setPeriod} />
      <HeadlineFigure
        label={`Net P&L · ${label}`}
        value={formatPnl(netPnl)}
        color={getPnlColor(netPnl)}
        caption={describeCounts(statistics)}
      />
      {days.length > 0 && (
        <LineChart
          points={equityCurve}
          summary={`Equity curve over ${formatCount(days.length, 'trading day')}, ending at ${formatPnl(netPnl)}`}
        />
      )}
      <StatisticsCard statistics={statistics} />
      {days.length > 0 && (
        <>
          <MonthlyPnlCard key={label} days={days} />
          <BreakdownCard />
        </>
      )}
      <ListCard>
        <ListRow
          icon={Sparkles}
          iconColor="chartTertiary"
          title="Strengths and leaks"
          subtitle="What makes and loses you money"
          hasChevron
          onPress={() => navigation.navigate('Insights')}
        />
        <ListRow
          icon={FileText}
          iconColor="long"
          title="Financial-year report"
          subtitle="P&L, charges and turnover for your tax return"
          hasChevron
          onPress={() => navigation.navigate('FinancialYearReport')}
        />
      </ListCard>
    </ScreenContent>
  );
}
