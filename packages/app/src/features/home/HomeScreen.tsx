import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Settings from 'lucide-react-native/icons/settings';

import { formatDate } from '@niyam/core/time/format';

import { useCommitAction } from '../../state/actions';
import { useToday } from '../../state/clock';
import { useAmountsHidden } from '../../ui/amountMask';
import { IconButton } from '../../ui/IconButton';
import { Screen, ScreenContent } from '../../ui/Screen';
import { BriefingCard } from './BriefingCard';
import { GoalsCard } from './GoalsCard';
import { HealthCard } from './HealthCard';
import { MoneyCards } from './MoneyCards';
import { TradingSummary } from './TradingSummary';

function HideAmountsSwitch(): ReactNode {
  const areAmountsHidden = useAmountsHidden();
  const commitAction = useCommitAction();
  return (
    <IconButton
      role="switch"
      label="Hide amounts"
      aria-checked={areAmountsHidden}
      icon={areAmountsHidden ? EyeOff : Eye}
      onPress={() => commitAction((transaction) => transaction.updateDeviceState({ amountsHidden: !areAmountsHidden }))}
    />
  );
}

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Screen
      kind="tab"
      title={formatDate(today, 'ddd, D MMM')}
      actions={
        <>
          <HideAmountsSwitch />
          <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
        </>
      }
    >
      <ScreenContent>
        <TradingSummary />
        <GoalsCard />
        <MoneyCards />
        <HealthCard />
        <BriefingCard />
      </ScreenContent>
    </Screen>
  );
}
