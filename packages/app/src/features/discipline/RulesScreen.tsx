import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';

import { formatAmountInput } from '@niyam/core/currency/format';
import { rulesFormSchema, saveRules } from '@niyam/core/discipline/rules';

import { currentLimitsAtom } from '../../state/flags';
import { useRecordStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/form/FormScreen';
import { DAILY_TRADE_LIMIT_FIELD, REVENGE_WINDOW_FIELD } from '../../ui/form/ruleFieldProps';
import { SwitchField } from '../../ui/form/SwitchField';
import { TextField } from '../../ui/form/TextField';
import { useSaveForm } from '../../ui/form/useSaveForm';

export function RulesScreen(): ReactNode {
  const store = useRecordStore();
  const { dailyTradeLimit, revengeWindowMin, dailyLossLimit } = useAtomValue(currentLimitsAtom);
  const form = useSaveForm({
    schema: rulesFormSchema,
    defaultValues: {
      dailyTradeLimit: String(dailyTradeLimit),
      revengeWindowMin: String(revengeWindowMin),
      dailyLossLimit: dailyLossLimit === null ? '' : formatAmountInput(dailyLossLimit),
      appliesToPastDays: false,
    },
  });

  function submitRules(): void {
    form.submitForm(({ appliesToPastDays, ...limits }) =>
      store.runTransaction((transaction) => saveRules(transaction, limits, appliesToPastDays)),
    );
  }

  return (
    <FormScreen
      form={form}
      title="Discipline rules"
      footer={<Button label="Save rules" isLoading={form.isSaving} onPress={submitRules} />}
    >
      <TextField control={form.control} {...DAILY_TRADE_LIMIT_FIELD} />
      <TextField control={form.control} {...REVENGE_WINDOW_FIELD} />
      <TextField
        control={form.control}
        name="dailyLossLimit"
        label="Daily loss limit"
        placeholder="Off"
        inputMode="decimal"
        trailing="₹"
        hint="Once you have lost this much in a day, later trades are flagged."
      />
      <SwitchField
        control={form.control}
        name="appliesToPastDays"
        label="Apply to past days too"
        hint="Otherwise these rules start today, and earlier days keep their flags."
      />
    </FormScreen>
  );
}
