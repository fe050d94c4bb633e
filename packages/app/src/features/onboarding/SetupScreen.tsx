import type { ReactNode } from 'react';
import type { OnboardingValues } from '@niyam/core/settings/onboardingForm';

import { completeOnboarding } from '@niyam/core/settings/actions';
import { ONBOARDING_DEFAULTS, onboardingFormSchema } from '@niyam/core/settings/onboardingForm';

import { useRecordStore, useServices } from '../../state/store';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FigureRow } from '../../ui/Figure';
import { BrokerFields } from '../../ui/form/BrokerFields';
import { FormLayout } from '../../ui/form/FormLayout';
import { DAILY_TRADE_LIMIT_FIELD, REVENGE_WINDOW_FIELD } from '../../ui/form/ruleFieldProps';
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
      <TextField control={control} {...DAILY_TRADE_LIMIT_FIELD} />
      <TextField control={control} {...REVENGE_WINDOW_FIELD} />
      <TextField
        control={control}
        name="defaultAllocPct"
        label="Default goal allocation"
        inputMode="decimal"
        trailing="% of each win"
        hint="Suggested when you add a goal."
      />
      <TimeField control={control} name="reminderTime" label="Daily reminder" hint="A nudge to review your rules." />
      <BrokerFields control={control} />
      <Text variant="caption">You can change any of these later in Settings.</Text>
    </FormLayout>
  );
}
