import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { MARKET_DATA_DATE } from '@niyam/core/marketData/datedTable';
import { formatDate } from '@niyam/core/time/format';

import { version } from '../../../package.json';
import { Card } from '../../ui/Card';
import { FigureRow } from '../../ui/Figure';
import { Column } from '../../ui/layout';
import { Logo } from '../../ui/Logo';
import { Screen, ScreenContent } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function AboutScreen(): ReactNode {
  return (
    <Screen title="About">
      <ScreenContent>
        <Column align="center" gap={8} style={styles.identity}>
          <Logo size={72} />
          <Text variant="title">Niyam</Text>
          <Text align="center">Niyam means “rule”. Trade by yours.</Text>
        </Column>
        <Card gap={10}>
          <FigureRow label="Version" value={version} />
          <FigureRow label="Market data as of" value={formatDate(MARKET_DATA_DATE)} />
          <FigureRow label="Currency" value="Indian rupee" />
          <FigureRow label="Dates and times" value="IST" />
        </Card>
        <Text variant="caption">
          Market data covers lot sizes, expiries, holidays and charge rates. Charges are estimates, and your broker’s
          contract note is final. Niyam is a journal and gives no investment or tax advice.
        </Text>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: 24 },
});
