import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';

import { formatAmount } from '@niyam/core/currency/format';
import { logDueBill } from '@niyam/core/expenses/actions';
import { formatDate } from '@niyam/core/time/format';

import { useCommitAction } from '../../state/actions';
import { useDoubleTapGuard } from '../../state/useDoubleTapGuard';
import { ListCard } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { getCategoryRowProps } from './categoryIcons';
import { categoryLookupAtom, dueBillsAtom } from './expenseAtoms';

/** A row's button logs the bill as it was last month. The row opens it in the form, to change or stop it. */
export function DueBills(): ReactNode {
  const navigation = useNavigation();
  const bills = useAtomValue(dueBillsAtom);
  const getCategory = useAtomValue(categoryLookupAtom);
  const commitAction = useCommitAction();
  const runGuarded = useDoubleTapGuard();
  if (bills.length === 0) return null;

  return (
    <Column gap={8}>
      <SectionHeader title="Due this month" />
      <ListCard>
        {bills.map((bill) => {
          const { expense } = bill;
          const category = getCategory(expense.categoryId);
          const title = expense.note || category.name;
          return (
            <ListRow
              key={expense.id}
              {...getCategoryRowProps(category)}
              title={title}
              subtitle={`Due ${formatDate(expense.date, 'D MMM')}`}
              value={formatAmount(expense.amount)}
              onPress={() => navigation.navigate('ExpenseForm', { dueBill: bill })}
              trailing={
                <IconButton
                  icon={Check}
                  variant="raised"
                  label={`Log ${title} as paid`}
                  onPress={() => runGuarded(() => commitAction((transaction) => logDueBill(transaction, bill)))}
                />
              }
            />
          );
        })}
      </ListCard>
    </Column>
  );
}
