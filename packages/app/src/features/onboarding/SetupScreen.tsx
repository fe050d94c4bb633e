import type { ReactNode } from 'react';
import type { OnboardingValues } from '@niyam/core/settings/onboardingForm';

import { completeOnboarding } from '@niyam/core/settings/actions';
import { ONBOARDING_DEFAULTS, onboardingFormSchema } from '@niyam/core/settings/onboardingForm';

import { useRecordStore, useServices } from '../../state/store';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FigureRow } from '../../ui/Figure';
import { FormLayout } from '../../ui/form/FormLayout';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { TimeField } from '../../ui/form/TimeField';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { Text } from '../../ui/Text';

export function SetupScreen(): ReactNode {
  const store = useRecordStore();
  const { notifications } = useServices();
  const { control, ...form } = useSaveForm({ schema: onboardingFormSchema, defaultValues: ONBOARDING_DEFAULTS });

  async function saveSetup({ limits, settings }: OnboardingValues): Promise<void> {
    // Setup does not depend on the answer: Settings shows a banner while the permission is missing.
    await Promise.allSettled([notifications.requestPermission()]);
    await store.runTransaction((transaction) => completeOnboarding(transaction, limits, settings));
  }

  return (
    <FormLayout
      title="Set your rules"
      saveError={form.saveError}
      footer={<Button label="Start my journal" isLoading={form.isSaving} onPress={() => form.submitForm(saveSetup)} />}
    >
      <Card>
        <FigureRow label="Base currency" value="Indian rupee (₹)" />
      </Card>
      <TextField
        control={control}
        name="dailyTradeLimit"
        label="Daily trade limit"
        inputMode="numeric"
        trailing="trades"
        hint="Every trade past this number is flagged as overtrading."
      />
      <TextField
        control={control}
        name="revengeWindowMin"
        label="Revenge window"
        inputMode="numeric"
        trailing="minutes"
        hint="A trade entered this soon after a loss is flagged."
      />
      <TextField
        control={control}
        name="defaultAllocPct"
        label="Default goal allocation"
        inputMode="decimal"
        trailing="% of each win"
        hint="Suggested when you add a goal."
      />
      <TimeField control={control} name="reminderTime" label="Daily reminder" hint="A nudge to review your rules." />
      <SelectField
        control={control}
        name="broker"
        label="Broker (optional)"
        options={[
          { value: 'none', label: 'Not now' },
          { value: 'zerodha', label: 'Zerodha' },
        ]}
        hint="Lets Niyam estimate brokerage and taxes on each trade."
      />
      <Text variant="caption">You can change any of these later in Settings.</Text>
    </FormLayout>
  );
}
