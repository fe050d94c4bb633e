import type { ReactElement, ReactNode } from 'react';
import type { Expense } from '@niyam/core/expenses/schema';

import { useNavigation } from '@react-navigation/native';
import { atom, useAtomValue } from 'jotai';

import { compareStrings, groupBy } from '@niyam/core/collections/arrays';
import { formatAmount } from '@niyam/core/currency/format';
import { sumExpenses } from '@niyam/core/expenses/spending';
import { formatDayLabel } from '@niyam/core/time/format';

import { useToday } from '../../state/clock';
import { DeletableRow } from '../../ui/DeletableRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { VirtualList } from '../../ui/VirtualList';
import { getCategoryRowProps } from './categoryIcons';
import { useDeleteExpense } from './deleteHooks';
import { categoryLookupAtom, selectedExpensesAtom } from './expenseAtoms';

type ListItem =
  | { type: 'day'; key: string; date: string; total: number }
  | { type: 'expense'; key: string; expense: Expense; hasDivider: boolean };

const listItemsAtom = atom((get) => {
  const newestFirst = [...get(selectedExpensesAtom)].sort(
    (left, right) => compareStrings(right.date, left.date) || right.updatedAt - left.updatedAt,
  );
  return [...groupBy(newestFirst, (expense) => expense.date)].flatMap(([date, expenses]): ListItem[] => [
    { type: 'day', key: date, date, total: sumExpenses(expenses) },
    ...expenses.map((expense, index): ListItem => ({
      type: 'expense',
      key: expense.id,
      expense,
      hasDivider: index > 0,
    })),
  ]);
});

function DayHeader({ date, total }: { date: string; total: number }): ReactNode {
  return (
    <SectionHeader title={formatDayLabel(date, useToday())} isInList>
      <Text variant="caption" color="textStrong">
        {formatAmount(total)}
      </Text>
    </SectionHeader>
  );
}

function ExpenseRow({ expense, hasDivider }: { expense: Expense; hasDivider: boolean }): ReactNode {
  const navigation = useNavigation();
  const getCategory = useAtomValue(categoryLookupAtom);
  const deleteExpense = useDeleteExpense();
  return (
    <DeletableRow
      {...getCategoryRowProps(getCategory(expense.categoryId))}
      itemId={expense.id}
      hasDivider={hasDivider}
      subtitle={[expense.note, expense.recurring && 'monthly'].filter(Boolean).join(' · ')}
      value={formatAmount(expense.amount)}
      onPress={() => navigation.navigate('ExpenseForm', { expenseId: expense.id })}
      onDelete={() => deleteExpense(expense)}
    />
  );
}

function renderListItem({ item }: { item: ListItem }): ReactElement {
  if (item.type === 'day') return <DayHeader date={item.date} total={item.total} />;
  return <ExpenseRow expense={item.expense} hasDivider={item.hasDivider} />;
}

/** The selected month's expenses by day, newest first. */
export function ExpenseList({ header }: { header: ReactElement }): ReactNode {
  return <VirtualList data={useAtomValue(listItemsAtom)} ListHeaderComponent={header} renderItem={renderListItem} />;
}
