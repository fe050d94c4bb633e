import type { Expense, ExpenseCategory } from '@niyam/core/expenses/schema';

import { formatAmount } from '@niyam/core/currency/format';
import { deleteCategory } from '@niyam/core/expenses/categories';
import { formatDate } from '@niyam/core/time/format';

import { useDeleteWithUndo } from '../../state/actions';

export function useDeleteExpense(): (expense: Expense) => void {
  const deleteWithUndo = useDeleteWithUndo();
  return (expense) =>
    deleteWithUndo({
      collection: 'expenses',
      records: [expense],
      title: 'Delete this expense?',
      message: `${formatAmount(expense.amount)} on ${formatDate(expense.date)} will be removed.`,
      toastMessage: 'Expense deleted',
    });
}

export function useDeleteCategory(): (category: ExpenseCategory) => void {
  const deleteWithUndo = useDeleteWithUndo();
  return (category) =>
    deleteWithUndo({
      collection: 'expenseCategories',
      records: [category],
      title: 'Delete this category?',
      message: `Expenses in ${category.name} are kept, and will show under Other.`,
      toastMessage: 'Category deleted',
      deleteRecord: deleteCategory,
    });
}
