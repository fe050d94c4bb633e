import type { ReactNode } from 'react';
import type { Position } from '@niyam/core/trades/positions';
import type { Trade } from '@niyam/core/trades/schema';

import { useNavigation } from '@react-navigation/native';

import { sumBy } from '@niyam/core/collections/arrays';
import { formatPnl } from '@niyam/core/currency/format';
import { expireWorthless } from '@niyam/core/trades/actions';
import { isOption } from '@niyam/core/trades/contract';

import { useCommitAction, useRunAction } from '../../state/actions';
import { useToast } from '../../state/feedback';
import { useTradeTransaction } from '../../state/tradeEditing';
import { useDoubleTapGuard } from '../../state/useDoubleTapGuard';
import { Button } from '../Button';
import { Row } from '../layout';

interface ExpiryActionsProps {
  position: Position;
  /** The trades of `position` that are open past their expiry. */
  legs: readonly Trade[];
}

/** The two ways in which open contracts end at their expiry. */
export function ExpiryActions({ position, legs }: ExpiryActionsProps): ReactNode {
  const navigation = useNavigation();
  const runTradeTransaction = useTradeTransaction();
  const runAction = useRunAction();
  const commitAction = useCommitAction();
  const runGuarded = useDoubleTapGuard();
  const showToast = useToast();
  const onlyLeg = legs.length === 1 ? legs[0] : undefined;

  function reopenLegs(): void {
    commitAction((transaction) => legs.forEach((leg) => transaction.putRecord('trades', leg)));
  }

  async function closeAtZero(): Promise<void> {
    const closedLegs = await runTradeTransaction((transaction, context) =>
      legs.map((leg) => expireWorthless(transaction, leg.id, context)),
    );
    const pnlText = formatPnl(sumBy(closedLegs, (leg) => leg.pnl ?? 0));
    showToast({
      message: onlyLeg ? `Expired worthless: ${pnlText}` : `${legs.length} legs expired worthless: ${pnlText}`,
      action: { label: 'Undo', onPress: reopenLegs },
    });
  }

  function openSettlementForm(): void {
    if (onlyLeg) navigation.navigate('FillForm', { trade: onlyLeg, subject: 'settle' });
    else navigation.navigate('SpreadExitForm', { position, legs, kind: 'settle' });
  }

  return (
    <Row wrap>
      {legs.every((leg) => isOption(leg.instrumentType)) && (
        <Button
          label="Expired worthless"
          variant="secondary"
          fill
          onPress={() => runGuarded(() => runAction(closeAtZero))}
        />
      )}
      <Button label="Settled at…" variant="secondary" fill onPress={openSettlementForm} />
    </Row>
  );
}
