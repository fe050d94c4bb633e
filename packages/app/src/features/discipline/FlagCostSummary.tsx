import type { ReactNode } from 'react';

import { atom, useAtom, useAtomValue } from 'jotai';

import { formatCompactPnl, formatCount, formatPnl } from '@niyam/core/currency/format';
import { calculateFlagCosts } from '@niyam/core/discipline/flagCosts';
import { FLAG_SHORT_TITLES } from '@niyam/core/discipline/flagText';
import { createEquityCurve } from '@niyam/core/stats/series';

import { LineChart } from '../../charts/render/LineChart';
import { flagIndexAtom } from '../../state/flags';
import { periodAtom, periodPositionsAtom, resolvedPeriodAtom } from '../../state/period';
import { useFocusedAtomValue } from '../../state/useFocusedAtomValue';
import { getPnlColor } from '../../theme/themes';
import { Card } from '../../ui/Card';
import { Figure, FigureGrid, HeadlineFigure } from '../../ui/Figure';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { PeriodPicker } from '../../ui/trades/PeriodPicker';

const flagCostsAtom = atom((get) => {
  const { days, unflaggedDays, ...totals } = calculateFlagCosts(get(periodPositionsAtom), get(flagIndexAtom).flags);
  return { ...totals, curve: createEquityCurve(days), unflaggedCurve: createEquityCurve(unflaggedDays) };
});

export function FlagCostSummary(): ReactNode {
  const [period, setPeriod] = useAtom(periodAtom);
  const { label } = useAtomValue(resolvedPeriodAtom);
  const { flaggedPnl, flaggedCount, byType, curve, unflaggedCurve } = useFocusedAtomValue(flagCostsAtom);
  const netPnl = curve.at(-1)?.y ?? 0;
  const caption =
    flaggedCount > 0
      ? `${formatCount(flaggedCount, 'trade')} broke a rule`
      : 'No closed trade broke a rule in this period';

  return (
    <>
      <PeriodPicker period={period} onChange={setPeriod} />
      <HeadlineFigure
        label={`Flagged trades · ${label}`}
        value={formatPnl(flaggedPnl)}
        color={getPnlColor(flaggedPnl)}
        caption={caption}
      />
      {flaggedCount > 0 && (
        <>
          <Row wrap gap={14}>
            <Text variant="caption">
              <Text variant="tag" color="profit">
                —
              </Text>{' '}
              Your P&L
            </Text>
            <Text variant="caption">
              <Text variant="tag" color="long">
                •••
              </Text>{' '}
              Without flagged trades
            </Text>
          </Row>
          <LineChart
            height={156}
            points={curve}
            comparisonPoints={unflaggedCurve}
            summary={`Your P&L is ${formatPnl(netPnl)}. Without flagged trades it would be ${formatPnl(netPnl - flaggedPnl)}.`}
          />
          <Card>
            <FigureGrid>
              {byType.map(({ type, pnl, positionCount }) => (
                <Figure
                  key={type}
                  label={FLAG_SHORT_TITLES[type]}
                  value={formatCompactPnl(pnl)}
                  color={getPnlColor(pnl)}
                  caption={formatCount(positionCount, 'trade')}
                />
              ))}
            </FigureGrid>
          </Card>
        </>
      )}
    </>
  );
}
