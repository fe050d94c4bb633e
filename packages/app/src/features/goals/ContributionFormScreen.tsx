import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatAmount, formatAmountInput } from '@niyam/core/currency/format';
import { addContribution, setGoalStatus, withdrawFromGoal } from '@niyam/core/goals/actions';
import { contributionFormSchema } from '@niyam/core/goals/forms';

import { useRecordStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, ChipRow } from '../../ui/Chip';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { DeletedGoalScreen } from './DeletedGoalScreen';
import { useGoal } from './goalHooks';
import { GoalProgress } from './GoalProgress';

export function ContributionFormScreen({
  route,
}: StaticScreenProps<{ goalId: string; isWithdrawal: boolean }>): ReactNode {
  const { goalId, isWithdrawal } = route.params;
  const store = useRecordStore();
  const goal = useGoal(goalId);
  const { control, ...form } = useSaveForm({ schema: contributionFormSchema, defaultValues: { amount: '' } });
  if (!goal) return <DeletedGoalScreen />;

  const title = isWithdrawal ? 'Withdraw' : 'Add money';
  const suggestedAmount = isWithdrawal ? goal.saved : goal.target - goal.saved;

  const submitAmount = ({ archivesGoal = false } = {}): void =>
    form.submitForm(({ amount }) =>
      store.runTransaction((transaction) => {
        if (isWithdrawal) withdrawFromGoal(transaction, goal, amount);
        else addContribution(transaction, goalId, amount);
        if (archivesGoal) setGoalStatus(transaction, goalId, 'archived');
      }),
    );

  const footer =
    isWithdrawal && goal.status === 'achieved' ? (
      <>
        <Text>Did you use this money for the goal? “Used it” also archives the goal.</Text>
        <Row wrap>
          <Button label="Keep saving" variant="secondary" fill disabled={form.isSaving} onPress={submitAmount} />
          <Button label="Used it" fill isLoading={form.isSaving} onPress={() => submitAmount({ archivesGoal: true })} />
        </Row>
      </>
    ) : (
      <Button label={title} isLoading={form.isSaving} onPress={submitAmount} />
    );

  return (
    <FormScreen title={title} form={form} footer={footer}>
      <Card>
        <GoalProgress goal={goal} />
      </Card>
      <TextField control={control} name="amount" label="Amount" inputMode="decimal" trailing="₹" autoFocus />
      {suggestedAmount > 0 && (
        <ChipRow>
          <Chip
            label={`${isWithdrawal ? 'All' : 'Remaining'} ${formatAmount(suggestedAmount)}`}
            onPress={() =>
              form.setValue('amount', formatAmountInput(suggestedAmount), { shouldDirty: true, shouldValidate: true })
            }
          />
        </ChipRow>
      )}
    </FormScreen>
  );
}
