import type { ReactNode } from 'react';
import type { Settings } from '@niyam/core/settings/schema';

import { useAtomValue, useSetAtom } from 'jotai';

import { updateSettings } from '@niyam/core/settings/actions';
import { reminderFormSchema } from '@niyam/core/settings/forms';
import { formatReminderTime, REMINDER_TITLE } from '@niyam/core/settings/reminder';

import { settingsAtom } from '../../state/collections';
import { reminderBodyAtom, requestReminderPermissionAtom } from '../../state/reminder';
import { useRecordStore } from '../../state/store';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormScreen } from '../../ui/form/FormScreen';
import { SwitchField } from '../../ui/form/SwitchField';
import { TimeField } from '../../ui/form/TimeField';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { Column, Row } from '../../ui/layout';
import { Logo } from '../../ui/Logo';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';

export function ReminderFormScreen(): ReactNode {
  const store = useRecordStore();
  const { reminderEnabled, reminderTime } = useAtomValue(settingsAtom);
  const reminderBody = useAtomValue(reminderBodyAtom);
  const requestPermission = useSetAtom(requestReminderPermissionAtom);
  const { control, ...form } = useSaveForm({
    schema: reminderFormSchema,
    defaultValues: { reminderEnabled, reminderTime: formatReminderTime(reminderTime) },
  });

  async function saveValues(values: Partial<Settings>): Promise<void> {
    await store.runTransaction((transaction) => updateSettings(transaction, values));
    await requestPermission();
  }

  return (
    <FormScreen
      title="Daily reminder"
      form={form}
      footer={<Button label="Save reminder" isLoading={form.isSaving} onPress={() => form.submitForm(saveValues)} />}
    >
      <SwitchField control={control} name="reminderEnabled" label="Remind me every day" />
      <TimeField
        control={control}
        name="reminderTime"
        label="Reminder time"
        hint="By your phone’s clock. The market opens at 9:15 am IST."
      />
      <SectionHeader title="Preview" isInList />
      <Card>
        <Row gap={SPACING.gap}>
          <Logo size={36} />
          <Column fill gap={1}>
            <Text variant="strong">{REMINDER_TITLE}</Text>
            <Text variant="caption">{reminderBody}</Text>
          </Column>
        </Row>
      </Card>
    </FormScreen>
  );
}
