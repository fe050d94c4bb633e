import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';

import { saveHealthEntry } from '@niyam/core/health/actions';
import { stepsFormSchema } from '@niyam/core/health/forms';
import { formatShortDate } from '@niyam/core/time/format';

import { useToday } from '../../state/clock';
import { activityLookupAtom } from '../../state/health';
import { useRecordStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { useSaveForm } from '../../ui/form/useSaveForm';

export function StepsFormScreen({ route }: StaticScreenProps<{ date: string }>): ReactNode {
  const { date } = route.params;
  const store = useRecordStore();
  const today = useToday();
  const activity = useAtomValue(activityLookupAtom)(date);
  const { control, ...form } = useSaveForm({
    schema: stepsFormSchema,
    defaultValues: { steps: String(activity.steps || '') },
  });

  function submitSteps(): void {
    form.submitForm(({ steps }) =>
      store.runTransaction((transaction) => saveHealthEntry(transaction, date, 'steps', steps)),
    );
  }

  return (
    <FormScreen
      title={`Steps on ${formatShortDate(date, today)}`}
      form={form}
      footer={<Button label="Save steps" isLoading={form.isSaving} onPress={submitSteps} />}
    >
      <TextField
        control={control}
        name="steps"
        label="Steps"
        inputMode="numeric"
        hint="The day’s total, from your phone or watch."
        autoFocus
        selectTextOnFocus
        onSubmit={submitSteps}
      />
    </FormScreen>
  );
}
