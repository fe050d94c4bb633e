import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/themes';

import { useNavigation } from '@react-navigation/native';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { StyleSheet } from 'react-native';

import { formatAmount, formatCompactAmount, formatCompactPnl } from '@niyam/core/currency/format';
import { calculateHistory } from '@niyam/core/netWorth/history';
import { addToDate, addToMonth, getMonth, getMonthRange } from '@niyam/core/time/calendar';
import { formatDate } from '@niyam/core/time/format';

import { convertToChartPoints } from '../../charts/layout/chartPoints';
import { Sparkline } from '../../charts/render/Sparkline';
import { useToday } from '../../state/clock';
import { currentSpendingAtom, pinnedMonthAtom } from '../../state/expenses';
import { holdingsAtom, netWorthAtom } from '../../state/netWorth';
import { getPnlColor } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { FittedText } from '../../ui/FittedText';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/SegmentBar';
import { Text } from '../../ui/Text';

interface Caption {
  text: string;
  color?: ColorName;
}

const spendingCaptionAtom = atom((get): Caption => {
  const { spent, forecast } = get(currentSpendingAtom);
  if (spent === 0 && !forecast) return { text: 'Log an expense', color: 'accent' };
  return { text: forecast === null ? 'Not enough data' : `Forecast ${formatAmount(forecast)}` };
});

const netWorthCaptionAtom = atom((get): Caption => {
  if (get(holdingsAtom).length === 0) return { text: 'Add your assets', color: 'accent' };
  const netWorth = get(netWorthAtom);
  const { change } = calculateHistory(netWorth, getMonthRange(addToMonth(getMonth(netWorth.today), -1)).endDate);
  if (change === 0) return { text: 'No change this month' };
  return { text: `${formatCompactPnl(change)} this month`, color: getPnlColor(change) };
});

const yearHistoryAtom = atom((get) => {
  const netWorth = get(netWorthAtom);
  return calculateHistory(netWorth, addToDate(netWorth.today, -1, 'years'));
});

interface MoneyCardProps {
  segment: 'expenses' | 'netWorth';
  title: string;
  value: string;
  caption: Caption;
  /** A bar or a sparkline. */
  children: ReactNode;
}

function MoneyCard({ segment, title, value, caption, children }: MoneyCardProps): ReactNode {
  const navigation = useNavigation();
  const setPinnedMonth = useSetAtom(pinnedMonthAtom);

  function openSegment(): void {
    setPinnedMonth(null);
    navigation.navigate('Main', { screen: 'Money', params: { segment } });
  }
  return (
    <Card fill gap={2} action={{ label: `${title}: ${value}, ${caption.text}`, onPress: openSegment }}>
      <Text variant="label">{title}</Text>
      <FittedText variant="title">{value}</FittedText>
      <Column justify="center" style={styles.graphic}>
        {children}
      </Column>
      <Text variant="caption" color={caption.color}>
        {caption.text}
      </Text>
    </Card>
  );
}

function SpendingCard(): ReactNode {
  const title = `Spent in ${formatDate(useToday(), 'MMM')}`;
  const { spent, forecast } = useAtomValue(currentSpendingAtom);
  const caption = useAtomValue(spendingCaptionAtom);
  return (
    <MoneyCard segment="expenses" title={title} value={formatAmount(spent)} caption={caption}>
      {forecast ? <ProgressBar label="Share of the forecast spent" progress={spent / forecast} color="long" /> : null}
    </MoneyCard>
  );
}

function NetWorthCard(): ReactNode {
  const { currentTotal } = useAtomValue(netWorthAtom);
  const { totalByDay, change } = useAtomValue(yearHistoryAtom);
  const caption = useAtomValue(netWorthCaptionAtom);
  return (
    <MoneyCard segment="netWorth" title="Net worth" value={formatCompactAmount(currentTotal)} caption={caption}>
      {totalByDay.size > 1 && (
        <Sparkline
          points={convertToChartPoints(totalByDay)}
          color={change < 0 ? 'loss' : 'profit'}
          summary={`${formatCompactPnl(change)} in the past year`}
        />
      )}
    </MoneyCard>
  );
}

export function MoneyCards(): ReactNode {
  return (
    <Row gap={SPACING.gap} align="stretch">
      <SpendingCard />
      <NetWorthCard />
    </Row>
  );
}

const styles = StyleSheet.create({
  graphic: { flexGrow: 1, minHeight: 14 },
});
