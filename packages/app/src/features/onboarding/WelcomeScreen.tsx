import type { ReactNode } from 'react';
import type { ListRowProps } from '../../ui/ListRow';

import { useNavigation } from '@react-navigation/native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Lock from 'lucide-react-native/icons/lock';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Logo } from '../../ui/Logo';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const FEATURE_ROWS: ListRowProps[] = [
  {
    icon: ChartCandlestick,
    iconColor: 'profit',
    title: 'Know your numbers',
    subtitle: 'Win rate, streaks and P&L after charges, from trades you log or import.',
  },
  {
    icon: Timer,
    iconColor: 'warning',
    title: 'Keep your rules',
    subtitle: 'Flags for overtrading, revenge trades and missed stop-losses.',
  },
  {
    icon: Target,
    iconColor: 'chartTertiary',
    title: 'Put profits to work',
    subtitle: 'Fund goals from wins, and track spending, net worth and health.',
  },
  {
    icon: Lock,
    iconColor: 'long',
    title: 'Your data stays on your phone',
    subtitle: 'Works offline with no account. Sync is optional.',
  },
];

export function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      kind="root"
      footer={
        <ScreenFooter>
          <Button label="Get started" onPress={() => navigation.navigate('Setup')} />
          <Button label="Restore a backup" variant="secondary" onPress={() => navigation.navigate('Restore')} />
        </ScreenFooter>
      }
    >
      <ScreenContent>
        <Column style={styles.introduction}>
          <Logo size={64} />
          <Text variant="headline" role="heading">
            Trade by your rules.
          </Text>
          <Text variant="paragraph" color="text">
            Niyam is the journal for Indian F&O traders.
          </Text>
        </Column>
        <Column gap={4}>
          {FEATURE_ROWS.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </Column>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: 40, paddingBottom: 16 },
});
