import type { ReactNode } from 'react';
import type { Trade } from '@niyam/core/trades/schema';

import { formatAmount, formatInteger, formatPnl, getSign } from '@niyam/core/currency/format';
import { formatDuration, formatShortDate } from '@niyam/core/time/format';
import { SIDE_LABELS } from '@niyam/core/trades/contract';
import { calculateBookedPnl, calculateOpenQuantity } from '@niyam/core/trades/fills';
import { formatQuantity } from '@niyam/core/trades/lotSize';
import { calculateOpenRisk, calculateRMultiple } from '@niyam/core/trades/risk';

import { useToday } from '../../state/clock';
import { useLotSize } from '../../state/tradeEditing';
import { getPnlColor } from '../../theme/themes';
import { Card } from '../../ui/Card';
import { Figure, FigureGrid } from '../../ui/Figure';
import { FittedText } from '../../ui/FittedText';
import { Column, Row } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

function OpenFigures({ trade }: { trade: Trade }): ReactNode {
  const risk = calculateOpenRisk(trade);
  const bookedPnl = calculateBookedPnl(trade.fills);
  return (
    <Card>
      <FigureGrid>
        <Figure label="Open quantity" value={formatInteger(calculateOpenQuantity(trade.fills))} />
        <Figure label="Risk to stop" value={risk === null ? 'No stop' : formatAmount(risk)} />
        <Figure label="Booked so far" value={formatPnl(bookedPnl)} color={getPnlColor(bookedPnl)} />
      </FigureGrid>
    </Card>
  );
}

export function TradeHeadline({ trade }: { trade: Trade }): ReactNode {
  const today = useToday();
  const rMultiple = calculateRMultiple(trade);
  const details = [formatQuantity(trade.qty, trade.instrumentType, useLotSize(trade))];
  if (trade.expiry)
    details.push(`${trade.expiry < today ? 'expired' : 'expires'} ${formatShortDate(trade.expiry, today)}`);
  if (trade.exitAt !== null && trade.fills[0]?.hasTime)
    details.push(`held ${formatDuration(trade.exitAt - trade.entryAt)}`);

  return (
    <>
      <Row>
        <Tag label={SIDE_LABELS[trade.side]} color={trade.side} />
        {trade.status === 'open' && <Tag label="Open" />}
        <Text variant="caption" fill>
          {details.join(' · ')}
        </Text>
      </Row>
      {trade.pnl === null ? (
        <OpenFigures trade={trade} />
      ) : (
        <Row>
          <Column fill>
            <FittedText color={getPnlColor(trade.pnl)}>{formatPnl(trade.pnl)}</FittedText>
          </Column>
          {rMultiple !== null && (
            <Tag label={`${getSign(rMultiple)}${Math.abs(rMultiple).toFixed(1)}R`} color={getPnlColor(rMultiple)} />
          )}
        </Row>
      )}
    </>
  );
}
