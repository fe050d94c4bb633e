import type { ReactNode } from 'react';
import type { GoalContribution } from '@niyam/core/goals/contributions';

import { useNavigation } from '@react-navigation/native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import { formatPnl } from '@niyam/core/currency/format';
import { formatDayLabel } from '@niyam/core/time/format';
import { getIstDate } from '@niyam/core/time/ist';
import { formatContract } from '@niyam/core/trades/contract';

import { useDeleteWithUndo } from '../../state/actions';
import { useToday } from '../../state/clock';
import { useRecordStore } from '../../state/store';
import { getPnlColor } from '../../theme/themes';
import { DeletableRow } from '../../ui/DeletableRow';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';

interface ContributionRowProps {
  contribution: GoalContribution;
  hasDivider: boolean;
}

/** An automatic contribution opens its trade. A manual one can be deleted. */
export function ContributionRow({ contribution, hasDivider }: ContributionRowProps): ReactNode {
  const navigation = useNavigation();
  const store = useRecordStore();
  const today = useToday();
  const deleteWithUndo = useDeleteWithUndo();
  const { id, tradeId, amount, at } = contribution;
  const trade = tradeId === null ? undefined : store.getRecord('trades', tradeId);
  const rowProps = {
    subtitle: formatDayLabel(getIstDate(at), today),
    value: formatPnl(amount),
    valueColor: getPnlColor(amount),
  };

  function requestDelete(): void {
    deleteWithUndo({
      collection: 'goalContributions',
      records: store.getRecords('goalContributions').filter((record) => record.id === id),
      title: 'Delete this entry?',
      message: `The goal’s total changes by ${formatPnl(-amount)}.`,
      toastMessage: 'Entry deleted',
    });
  }

  if (trade) {
    return (
      <>
        {hasDivider && <Divider />}
        <ListRow
          {...rowProps}
          title={trade.spreadId ? `${trade.underlying} spread` : formatContract(trade)}
          icon={ChartCandlestick}
          iconColor="profit"
          onPress={() => navigation.navigate('TradeDetail', { tradeId: trade.id })}
        />
      </>
    );
  }
  return (
    <DeletableRow
      {...rowProps}
      itemId={id}
      hasDivider={hasDivider}
      title={amount < 0 ? 'Withdrawn' : 'Added by you'}
      icon={amount < 0 ? Minus : Plus}
      iconColor="long"
      onPress={requestDelete}
      onDelete={requestDelete}
    />
  );
}
