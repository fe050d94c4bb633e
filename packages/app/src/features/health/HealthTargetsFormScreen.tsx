import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';

import { healthTargetsFormSchema } from '@niyam/core/health/forms';
import { updateSettings } from '@niyam/core/settings/actions';

import { settingsAtom } from '../../state/collections';
import { useRecordStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { useSaveForm } from '../../ui/form/useSaveForm';

export function HealthTargetsFormScreen(): ReactNode {
  const store = useRecordStore();
  const { waterTarget, stepsTarget } = useAtomValue(settingsAtom);
  const { control, ...form } = useSaveForm({
    schema: healthTargetsFormSchema,
    defaultValues: { waterTarget: String(waterTarget), stepsTarget: String(stepsTarget) },
  });

  function submitTargets(): void {
    form.submitForm((targets) => store.runTransaction((transaction) => updateSettings(transaction, targets)));
  }

  return (
    <FormScreen
      title="Daily targets"
      form={form}
      footer={<Button label="Save targets" isLoading={form.isSaving} onPress={submitTargets} />}
    >
      <TextField control={control} name="waterTarget" label="Water target" inputMode="numeric" trailing="glasses" />
      <TextField
        control={control}
        name="stepsTarget"
        label="Steps target"
        inputMode="numeric"
        trailing="steps"
        hint="The ring on Home averages your progress on both."
        onSubmit={submitTargets}
      />
    </FormScreen>
  );
}
