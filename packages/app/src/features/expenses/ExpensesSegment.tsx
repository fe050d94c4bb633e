import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useAtom, useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';

import { getMonth } from '@niyam/core/time/calendar';
import { formatDate } from '@niyam/core/time/format';

import { useToday } from '../../state/clock';
import { expensesAtom } from '../../state/collections';
import { AddButton } from '../../ui/AddButton';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { MonthPicker } from '../../ui/MonthPicker';
import { Text } from '../../ui/Text';
import { CategoryShares } from './CategoryShares';
import { DueBills } from './DueBills';
import { selectedExpensesAtom, selectedMonthAtom } from './expenseAtoms';
import { ExpenseList } from './ExpenseList';
import { SpendingCard } from './SpendingCard';

function MonthOverview(): ReactNode {
  const today = useToday();
  const [month, setMonth] = useAtom(selectedMonthAtom);
  const isMonthEmpty = useAtomValue(selectedExpensesAtom).length === 0;
  return (
    <>
      <MonthPicker month={month} onChange={setMonth} />
      <Column>
        <SpendingCard />
        <CategoryShares />
        {month === getMonth(today) && <DueBills />}
        {isMonthEmpty && <Text align="center">{`No expenses in ${formatDate(month, 'MMMM')}. Tap + to add one.`}</Text>}
      </Column>
    </>
  );
}

export function ExpensesSegment(): ReactNode {
  const navigation = useNavigation();
  const hasExpenses = useAtomValue(expensesAtom).length > 0;
  const openExpenseForm = (): void => navigation.navigate('ExpenseForm', {});

  if (!hasExpenses) {
    return (
      <EmptyState
        icon={ReceiptIndianRupee}
        iconColor="long"
        title="No expenses yet"
        hint="Log what you spend to get a monthly forecast."
      >
        <Button label="Add expense" icon={Plus} onPress={openExpenseForm} />
      </EmptyState>
    );
  }
  return (
    <>
      <ExpenseList header={<MonthOverview />} />
      <AddButton label="Add expense" onPress={openExpenseForm} />
    </>
  );
}
