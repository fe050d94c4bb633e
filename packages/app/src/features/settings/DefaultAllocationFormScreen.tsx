import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';

import { updateSettings } from '@niyam/core/settings/actions';
import { defaultAllocationFormSchema } from '@niyam/core/settings/forms';

import { settingsAtom } from '../../state/collections';
import { useRecordStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { useSaveForm } from '../../ui/form/useSaveForm';

export function DefaultAllocationFormScreen(): ReactNode {
  const store = useRecordStore();
  const defaultAllocPct = String(useAtomValue(settingsAtom).defaultAllocPct);
  const { control, ...form } = useSaveForm({ schema: defaultAllocationFormSchema, defaultValues: { defaultAllocPct } });

  function submitAllocation(): void {
    form.submitForm((values) => store.runTransaction((transaction) => updateSettings(transaction, values)));
  }

  return (
    <FormScreen
      title="Default allocation"
      form={form}
      footer={<Button label="Save allocation" isLoading={form.isSaving} onPress={submitAllocation} />}
    >
      <TextField
        control={control}
        name="defaultAllocPct"
        label="Allocation"
        inputMode="decimal"
        trailing="% of each win"
        hint="Suggested when you add a goal. Your current goals keep their own share."
        autoFocus
        selectTextOnFocus
        onSubmit={submitAllocation}
      />
    </FormScreen>
  );
}
