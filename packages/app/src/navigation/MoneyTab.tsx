import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { ExpensesSegment } from '../features/expenses/ExpensesSegment';
import { NetWorthSegment } from '../features/netWorth/NetWorthSegment';
import { IconButton } from '../ui/IconButton';
import { createOptions } from '../ui/options';
import { Screen } from '../ui/Screen';
import { TabStrip } from '../ui/TabStrip';

type MoneySegment = 'expenses' | 'netWorth';

const SEGMENT_OPTIONS = createOptions<MoneySegment>({ expenses: 'Expenses', netWorth: 'Net worth' });

export function MoneyTab({ route }: StaticScreenProps<{ segment: MoneySegment } | undefined>): ReactNode {
  const navigation = useNavigation();
  const selectedSegment = route.params?.segment ?? 'expenses';
  const showsExpenses = selectedSegment === 'expenses';
  return (
    <Screen
      kind="tab"
      title="Money"
      actions={
        showsExpenses && (
          <IconButton
            icon={SlidersHorizontal}
            label="Edit categories"
            onPress={() => navigation.navigate('Categories')}
          />
        )
      }
    >
      <TabStrip
        options={SEGMENT_OPTIONS}
        value={selectedSegment}
        onChange={(segment) => navigation.navigate('Main', { screen: 'Money', params: { segment } })}
      />
      {showsExpenses ? <ExpensesSegment /> : <NetWorthSegment />}
    </Screen>
  );
}
