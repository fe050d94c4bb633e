import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { GoalValues } from '@niyam/core/goals/forms';
import type { Goal } from '@niyam/core/goals/goals';

import { useAtomValue } from 'jotai';

import { saveGoal } from '@niyam/core/goals/actions';
import { calculateFreePercent } from '@niyam/core/goals/allocation';
import { convertToGoalFields, createGoalFields, goalFormSchema, PRESET_GOAL_NAMES } from '@niyam/core/goals/forms';

import { useToday } from '../../state/clock';
import { settingsAtom } from '../../state/collections';
import { goalsAtom } from '../../state/goals';
import { useRecordStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/form/DateField';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { TileField } from '../../ui/form/TileField';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { GOAL_APPEARANCES } from '../../ui/goalAppearance';
import { useGoal } from './goalHooks';

export function GoalFormScreen({ route }: StaticScreenProps<{ goalId?: string }>): ReactNode {
  const { goalId } = route.params;
  const store = useRecordStore();
  const today = useToday();
  const goals = useAtomValue(goalsAtom);
  const goal = useGoal(goalId);
  const { defaultAllocPct } = useAtomValue(settingsAtom);
  const { control, ...form } = useSaveForm({
    schema: goalFormSchema,
    defaultValues: goal ? convertToGoalFields(goal) : createGoalFields(goals, defaultAllocPct),
  });
  const freePercent = calculateFreePercent(goals.filter((candidate) => candidate !== goal));

  function suggestName(type: Goal['type']): void {
    const isNameSuggested = Object.values(PRESET_GOAL_NAMES).includes(form.getValues('name'));
    if (isNameSuggested) form.setValue('name', PRESET_GOAL_NAMES[type], { shouldValidate: type !== 'custom' });
  }

  function saveValues(values: GoalValues): Promise<void> {
    return store.runTransaction((transaction) => saveGoal(transaction, goals, values, goalId));
  }

  return (
    <FormScreen
      title={goalId ? 'Edit goal' : 'New goal'}
      form={form}
      footer={<Button label="Save goal" isLoading={form.isSaving} onPress={() => form.submitForm(saveValues)} />}
    >
      <TileField control={control} name="type" label="Goal type" tiles={GOAL_APPEARANCES} onChange={suggestName} />
      <TextField control={control} name="name" label="Name" placeholder="What are you saving for?" />
      <TextField control={control} name="target" label="Target amount" inputMode="decimal" trailing="₹" />
      <DateField control={control} name="targetDate" label="Target date" emptyLabel="No date" minDate={today} />
      <TextField
        control={control}
        name="allocPct"
        label="Allocation"
        inputMode="decimal"
        trailing="% of each win"
        hint={`${freePercent}% is free. Applies to trades you close from now on.`}
      />
    </FormScreen>
  );
}
