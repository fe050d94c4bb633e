import type { ReactNode } from 'react';
import type { ChargeBreakdown } from '@niyam/core/marketData/schema';
import type { Trade } from '@niyam/core/trades/schema';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import { formatAmount, formatPnl } from '@niyam/core/currency/format';

import { settingsAtom } from '../../state/collections';
import { getPnlColor } from '../../theme/themes';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FigureRow } from '../../ui/Figure';
import { Divider } from '../../ui/layout';
import { createOptions } from '../../ui/options';
import { Text } from '../../ui/Text';

const CHARGE_LINES = createOptions<keyof ChargeBreakdown>({
  brokerage: 'Brokerage',
  stt: 'STT',
  exchangeCharge: 'Exchange charge',
  sebiFee: 'SEBI fee',
  stampDuty: 'Stamp duty',
  gst: 'GST',
  dpCharge: 'DP charge',
});

export function ChargesCard({ trade: { pnl, charges, chargeBreakdown, chargesSource } }: { trade: Trade }): ReactNode {
  const navigation = useNavigation();
  const { brokerPlan } = useAtomValue(settingsAtom);
  return (
    <Card gap={8}>
      {pnl !== null && (
        <FigureRow label="Gross P&L" value={formatPnl(pnl + charges)} color={getPnlColor(pnl + charges)} />
      )}
      {chargeBreakdown ? (
        CHARGE_LINES.map(
          ({ value: line, label }) =>
            chargeBreakdown[line] > 0 && (
              <FigureRow key={line} label={label} value={formatAmount(chargeBreakdown[line])} />
            ),
        )
      ) : (
        <FigureRow
          label={chargesSource === 'imported' ? 'Charges, from your broker' : 'Charges'}
          value={formatAmount(charges)}
        />
      )}
      {pnl !== null && (
        <>
          <Divider />
          <FigureRow label="Net P&L" value={formatPnl(pnl)} color={getPnlColor(pnl)} />
        </>
      )}
      {chargesSource === 'estimated' && (
        <Text variant="caption">{`Charges of ${formatAmount(charges)} are an estimate. Edit the trade to type the figure from your contract note.`}</Text>
      )}
      {chargesSource === null && !brokerPlan && (
        <TextButton
          label="Choose a broker to estimate future charges"
          onPress={() => navigation.navigate('BrokerPlan')}
        />
      )}
    </Card>
  );
}
