import type { ReactNode } from 'react';
import type { Statistics } from '@niyam/core/stats/statistics';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { formatAmount, formatCount, formatPnl } from '@niyam/core/currency/format';

import { todayReviewAtom } from '../../state/analysis';
import { getPnlColor } from '../../theme/themes';
import { Button } from '../../ui/Button';
import { HeadlineFigure } from '../../ui/Figure';
import { Column, Row } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import { useIsCompact } from '../../ui/useIsCompact';
import { ExpiredTradesCard } from './ExpiredTradesCard';
import { LimitNotices } from './LimitNotices';
import { TradeLimitCard } from './TradeLimitCard';

function describeDay({ positionCount, winCount, lossCount, charges }: Statistics): string {
  if (positionCount === 0) return 'No trades closed today';
  return `${formatCount(winCount, 'win')} · ${formatCount(lossCount, 'loss', 'losses')} · ${formatAmount(charges)} charges`;
}

export function TradingSummary(): ReactNode {
  const navigation = useNavigation();
  const { statistics } = useAtomValue(todayReviewAtom);
  const isCompact = useIsCompact();
  const Container = isCompact ? Column : Row;
  const figure = { label: 'Today’s net P&L', value: formatPnl(statistics.netPnl), caption: describeDay(statistics) };
  return (
    <>
      <Container>
        <Touchable
          label={`${figure.label}: ${figure.value}, ${figure.caption}`}
          onPress={() => navigation.navigate('Main', { screen: 'Trades', params: { segment: 'journal' } })}
          style={!isCompact && styles.figure}
        >
          <HeadlineFigure {...figure} color={getPnlColor(statistics.netPnl)} />
        </Touchable>
        <Button label="Log trade" icon={Plus} onPress={() => navigation.navigate('TradeForm')} />
      </Container>
      <TradeLimitCard />
      <LimitNotices />
      <ExpiredTradesCard />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1 },
});
