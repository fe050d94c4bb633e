import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ExpenseValues } from '@niyam/core/expenses/forms';

import { atom, useAtom, useAtomValue } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';

import { saveExpense } from '@niyam/core/expenses/actions';
import { convertToExpenseFields, createExpenseFields, expenseFormSchema } from '@niyam/core/expenses/forms';
import { getMonth, getMonthRange } from '@niyam/core/time/calendar';

import { useToday } from '../../state/clock';
import { expensesAtom } from '../../state/collections';
import { useRecordStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/form/DateField';
import { FormScreen } from '../../ui/form/FormScreen';
import { SelectField } from '../../ui/form/SelectField';
import { SwitchField } from '../../ui/form/SwitchField';
import { TextField } from '../../ui/form/TextField';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { IconButton } from '../../ui/IconButton';
import { getCategoryIcon } from './categoryIcons';
import { useDeleteExpense } from './deleteHooks';
import { categoryLookupAtom, selectedMonthAtom, sortedCategoriesAtom } from './expenseAtoms';

const categoryOptionsAtom = atom((get) =>
  get(sortedCategoriesAtom).map((category) => ({
    ...getCategoryIcon(category),
    value: category.id,
    label: category.name,
  })),
);

export function ExpenseFormScreen({ route }: StaticScreenProps<{ expenseId?: string }>): ReactNode {
  const { expenseId } = route.params;
  const store = useRecordStore();
  const today = useToday();
  const [month, setMonth] = useAtom(selectedMonthAtom);
  const expense = useAtomValue(expensesAtom).find(({ id }) => id === expenseId);
  const getCategory = useAtomValue(categoryLookupAtom);
  const categoryOptions = useAtomValue(categoryOptionsAtom);
  const deleteExpense = useDeleteExpense();
  const { control, ...form } = useSaveForm({
    schema: expenseFormSchema,
    defaultValues: expense
      ? convertToExpenseFields({ ...expense, categoryId: getCategory(expense.categoryId).id })
      : createExpenseFields(month === getMonth(today) ? today : getMonthRange(month).startDate),
  });

  async function saveValues(values: ExpenseValues): Promise<void> {
    await store.runTransaction((transaction) => saveExpense(transaction, values, expenseId));
    // An edit that keeps the date leaves the list where it was, as when a due bill opens last month's expense.
    if (values.date !== expense?.date) setMonth(getMonth(values.date));
  }

  return (
    <FormScreen
      title={expenseId ? 'Edit expense' : 'New expense'}
      form={form}
      shouldClose={expenseId !== undefined && !expense}
      actions={expense && <IconButton icon={Trash} label="Delete expense" onPress={() => deleteExpense(expense)} />}
      footer={<Button label="Save expense" isLoading={form.isSaving} onPress={() => form.submitForm(saveValues)} />}
    >
      <TextField
        control={control}
        name="amount"
        label="Amount"
        inputMode="decimal"
        trailing="₹"
        autoFocus={!expenseId}
      />
      <SelectField control={control} name="categoryId" label="Category" options={categoryOptions} />
      <DateField control={control} name="date" label="Date" />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        onSubmit={() => form.submitForm(saveValues)}
      />
      <SwitchField
        control={control}
        name="recurring"
        label="Repeats monthly"
        hint="Listed as due next month, and counted once in the forecast."
      />
    </FormScreen>
  );
}
