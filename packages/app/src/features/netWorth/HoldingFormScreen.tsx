import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { HoldingValues } from '@niyam/core/netWorth/forms';
import type { HoldingClass } from '@niyam/core/netWorth/holdings';

import { useAtomValue } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';

import { saveHolding } from '@niyam/core/netWorth/actions';
import { convertToHoldingFields, createHoldingFields, holdingFormSchema } from '@niyam/core/netWorth/forms';

import { useToday } from '../../state/clock';
import { holdingsAtom } from '../../state/netWorth';
import { useRecordStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/form/DateField';
import { FormScreen } from '../../ui/form/FormScreen';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { IconButton } from '../../ui/IconButton';
import { CLASS_APPEARANCES, getHoldingNoun } from './classAppearance';
import { useDeleteHolding } from './useDeleteHolding';

const CLASS_OPTIONS = Object.entries(CLASS_APPEARANCES).map(([value, appearance]) => ({ value, ...appearance }));

export function HoldingFormScreen({
  route,
}: StaticScreenProps<{ holdingId?: string; holdingClass?: HoldingClass }>): ReactNode {
  const { holdingId, holdingClass = 'bank' } = route.params;
  const store = useRecordStore();
  const today = useToday();
  const holding = useAtomValue(holdingsAtom).find(({ id }) => id === holdingId);
  const deleteHolding = useDeleteHolding();
  const { control, ...form } = useSaveForm({
    schema: holdingFormSchema,
    defaultValues: holding ? convertToHoldingFields(holding) : createHoldingFields(holdingClass, today),
  });
  const selectedClass = useWatch({ control, name: 'class' });
  const noun = getHoldingNoun(selectedClass);

  /** A new value is today's, unless the user has already chosen another date. */
  function updateAsOfDate(): void {
    if (form.getValues('asOf') === holding?.asOf) form.setValue('asOf', today);
  }

  function saveValues(values: HoldingValues): Promise<void> {
    return store.runTransaction((transaction) => saveHolding(transaction, values, holdingId));
  }

  return (
    <FormScreen
      title={`${holdingId ? 'Edit' : 'New'} ${noun}`}
      form={form}
      shouldClose={holdingId !== undefined && !holding}
      actions={holding && <IconButton icon={Trash} label={`Delete ${noun}`} onPress={() => deleteHolding(holding)} />}
      footer={<Button label={`Save ${noun}`} isLoading={form.isSaving} onPress={() => form.submitForm(saveValues)} />}
    >
      <SelectField control={control} name="class" label="Class" options={CLASS_OPTIONS} />
      <TextField control={control} name="name" label="Name" />
      <TextField
        control={control}
        name="value"
        label={selectedClass === 'loan' ? 'Amount owed' : 'Current value'}
        inputMode="decimal"
        trailing="₹"
        selectTextOnFocus
        onChangeText={updateAsOfDate}
        onSubmit={() => form.submitForm(saveValues)}
      />
      <DateField control={control} name="asOf" label="As of" maxDate={today} />
    </FormScreen>
  );
}
