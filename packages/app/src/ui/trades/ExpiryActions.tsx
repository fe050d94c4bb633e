import type { ReactNode } from 'react';
import type { Trade } from '@niyam/core/trades/schema';

import { useNavigation } from '@react-navigation/native';

import { formatPnl } from '@niyam/core/currency/format';
import { expireWorthless } from '@niyam/core/trades/actions';
import { isOption } from '@niyam/core/trades/contract';

import { useCommitAction, useRunAction } from '../../state/actions';
import { useToast } from '../../state/feedback';
import { useTradeTransaction } from '../../state/tradeEditing';
import { Button } from '../Button';
import { Row } from '../layout';

/** The two ways in which an open contract ends at its expiry. */
export function ExpiryActions({ trade }: { trade: Trade }): ReactNode {
  const navigation = useNavigation();
  const runTradeTransaction = useTradeTransaction();
  const runAction = useRunAction();
  const commitAction = useCommitAction();
  const showToast = useToast();

  async function closeAtZero(): Promise<void> {
    const { pnl } = await runTradeTransaction((transaction, context) =>
      expireWorthless(transaction, trade.id, context),
    );
    const reopenTrade = (): void => commitAction((transaction) => transaction.putRecord('trades', trade));
    showToast({ message: `Closed at ${formatPnl(pnl ?? 0)}`, action: { label: 'Undo', onPress: reopenTrade } });
  }

  return (
    <Row wrap>
      {isOption(trade.instrumentType) && (
        <Button label="Expired worthless" variant="secondary" fill onPress={() => runAction(closeAtZero)} />
      )}
      <Button
        label="Settled at…"
        variant="secondary"
        fill
        onPress={() => navigation.navigate('FillForm', { trade, subject: 'settle' })}
      />
    </Row>
  );
}
