import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { DueBill } from '@niyam/core/expenses/dueBills';
import type { ExpenseValues } from '@niyam/core/expenses/forms';

import { atom, useAtom, useAtomValue } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';

import { endBillSeries, logDueBill, saveExpense } from '@niyam/core/expenses/actions';
import { convertToExpenseFields, createExpenseFields, expenseFormSchema } from '@niyam/core/expenses/forms';
import { getMonth, getMonthRange } from '@niyam/core/time/calendar';

import { useCommitAction } from '../../state/actions';
import { useToday } from '../../state/clock';
import { expensesAtom } from '../../state/collections';
import { useRecordStore } from '../../state/store';
import { Button, TextButton } from '../../ui/Button';
import { DateField } from '../../ui/form/DateField';
import { FormScreen } from '../../ui/form/FormScreen';
import { SelectField } from '../../ui/form/SelectField';
import { SwitchField } from '../../ui/form/SwitchField';
import { TextField } from '../../ui/form/TextField';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { IconButton } from '../../ui/IconButton';
import { getCategoryIcon } from './categoryIcons';
import { useDeleteExpense } from './deleteHooks';
import { categoryLookupAtom, dueBillsAtom, selectedMonthAtom, sortedCategoriesAtom } from './expenseAtoms';

const categoryOptionsAtom = atom((get) =>
  get(sortedCategoriesAtom).map((category) => ({
    ...getCategoryIcon(category),
    value: category.id,
    label: category.name,
  })),
);

type ExpenseFormParams = { expenseId?: string; dueBill?: DueBill };

function getTitle({ expenseId, dueBill }: ExpenseFormParams): string {
  if (dueBill) return 'This month’s bill';
  return expenseId ? 'Edit expense' : 'New expense';
}

export function ExpenseFormScreen({ route }: StaticScreenProps<ExpenseFormParams>): ReactNode {
  const { expenseId, dueBill } = route.params;
  const store = useRecordStore();
  const today = useToday();
  const [month, setMonth] = useAtom(selectedMonthAtom);
  const expense = useAtomValue(expensesAtom).find(({ id }) => id === expenseId);
  const getCategory = useAtomValue(categoryLookupAtom);
  const categoryOptions = useAtomValue(categoryOptionsAtom);
  const deleteExpense = useDeleteExpense();
  const commitAction = useCommitAction();
  const isBillDue = useAtomValue(dueBillsAtom).some((bill) => bill.expense.id === dueBill?.expense.id);
  const initialValues = expense ?? dueBill?.expense;
  const { control, ...form } = useSaveForm({
    schema: expenseFormSchema,
    defaultValues: initialValues
      ? convertToExpenseFields({ ...initialValues, categoryId: getCategory(initialValues.categoryId).id })
      : createExpenseFields(month === getMonth(today) ? today : getMonthRange(month).startDate),
  });

  async function saveValues(values: ExpenseValues): Promise<void> {
    await store.runTransaction((transaction) =>
      dueBill ? logDueBill(transaction, dueBill, values) : saveExpense(transaction, values, expenseId),
    );
    setMonth(getMonth(values.date));
  }

  return (
    <FormScreen
      title={getTitle(route.params)}
      form={form}
      shouldClose={dueBill ? !isBillDue : expenseId !== undefined && !expense}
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
      {dueBill && (
        <TextButton
          label="I no longer pay this bill"
          onPress={() => commitAction((transaction) => endBillSeries(transaction, dueBill))}
        />
      )}
    </FormScreen>
  );
}
