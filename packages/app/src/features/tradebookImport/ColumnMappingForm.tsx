import type { ReactNode } from 'react';
import type { MappingValues } from '@niyam/core/tradebook/formats/columnMapping';
import type { TableColumn } from '@niyam/core/tradebook/reading/layout';

import { useAtomValue } from 'jotai';
import { useWatch } from 'react-hook-form';

import {
  MAPPED_FIELDS,
  mappingFormSchema,
  saveColumnMapping,
  suggestMapping,
} from '@niyam/core/tradebook/formats/columnMapping';

import { settingsAtom } from '../../state/collections';
import { useRecordStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/form/FormScreen';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { Text } from '../../ui/Text';

const NO_COLUMN_OPTION = { value: '', label: 'Not in this file' };

interface ColumnMappingFormProps {
  columns: readonly TableColumn[];
  onSaved: () => void;
}

export function ColumnMappingForm({ columns, onSaved }: ColumnMappingFormProps): ReactNode {
  const store = useRecordStore();
  const { columnMappings } = useAtomValue(settingsAtom);
  const form = useSaveForm({ schema: mappingFormSchema, defaultValues: suggestMapping(columns, columnMappings) });
  const { control } = form;
  const headersByField = useWatch({ control, name: 'columns' });
  const options = columns.map(({ header }) => ({ value: header, label: header }));

  async function saveMapping(values: MappingValues): Promise<'keepOpen'> {
    await store.runTransaction((transaction) => saveColumnMapping(transaction, columns, values));
    onSaved();
    return 'keepOpen';
  }

  return (
    <FormScreen
      title="Match columns"
      form={form}
      footer={<Button label="Continue" isLoading={form.isSaving} onPress={() => form.submitForm(saveMapping)} />}
    >
      <Text>Check which column holds each detail. Niyam remembers this for your next file.</Text>
      <TextField
        control={control}
        name="broker"
        label="Broker"
        autoCapitalize="words"
        hint="Buys and sells are matched within one broker."
      />
      {MAPPED_FIELDS.map(({ field, label, isRequired }) => {
        const sample = columns.find(({ header }) => header === headersByField[field])?.sample;
        return (
          <SelectField
            key={field}
            control={control}
            name={`columns.${field}`}
            label={isRequired ? label : `${label} (optional)`}
            options={isRequired ? options : [NO_COLUMN_OPTION, ...options]}
            hint={sample ? `First row: ${sample}` : undefined}
          />
        );
      })}
    </FormScreen>
  );
}
