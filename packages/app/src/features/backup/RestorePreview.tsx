import type { ReactNode } from 'react';
import type { Backup } from '@niyam/core/backup/parseBackup';
import type { CollectionPlan } from '@niyam/core/backup/restore';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { COLLECTION_LABELS } from '@niyam/core/backup/collectionLabels';
import { planRestore, restoreBackup } from '@niyam/core/backup/restore';
import { sumBy } from '@niyam/core/collections/arrays';
import { formatCount, formatInteger } from '@niyam/core/currency/format';
import { formatDate, formatIstTime } from '@niyam/core/time/format';
import { getIstDate } from '@niyam/core/time/ist';

import { isOnboardedAtom } from '../../state/collections';
import { useToast } from '../../state/feedback';
import { requestReminderPermissionAtom } from '../../state/reminder';
import { useRecordStore } from '../../state/store';
import { waitForPaint } from '../../state/waitForPaint';
import { Banner } from '../../ui/Banner';
import { Button, TextButton } from '../../ui/Button';
import { Card, ListCard } from '../../ui/Card';
import { FigureRow } from '../../ui/Figure';
import { FormLayout } from '../../ui/form/FormLayout';
import { SwitchField } from '../../ui/form/SwitchField';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

const optionsSchema = z.object({ revivesDeleted: z.boolean() });

/** "12 new, 1 updated", or an empty string if the collection does not change. */
function formatChanges({ added, updated, revivable }: CollectionPlan, revivesDeleted: boolean): string {
  const countByLabel = { new: added.length, updated: updated.length, back: revivesDeleted ? revivable.length : 0 };
  return Object.entries(countByLabel)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${formatInteger(count)} ${label}`)
    .join(', ');
}

interface RestorePreviewProps {
  backup: Backup;
  onChooseFile: () => void;
}

export function RestorePreview({ backup, onChooseFile }: RestorePreviewProps): ReactNode {
  const navigation = useNavigation();
  const store = useRecordStore();
  const showToast = useToast();
  const isOnboarded = useAtomValue(isOnboardedAtom);
  const requestReminderPermission = useSetAtom(requestReminderPermissionAtom);
  const { control, ...form } = useSaveForm({ schema: optionsSchema, defaultValues: { revivesDeleted: false } });
  const revivesDeleted = useWatch({ control, name: 'revivesDeleted' });

  const plans = useMemo(() => planRestore(store, backup), [store, backup]);
  const revivableCount = sumBy(plans, (plan) => plan.revivable.length);
  const unchangedCount = sumBy(plans, (plan) => plan.unchangedCount);
  const changeRows = plans
    .map((plan) => ({ label: COLLECTION_LABELS[plan.collection], value: formatChanges(plan, revivesDeleted) }))
    .filter((row) => row.value !== '');

  async function applyBackup(options: z.infer<typeof optionsSchema>): Promise<void> {
    await waitForPaint();
    await store.runTransaction((transaction) => restoreBackup(transaction, backup, options));
    showToast({ message: 'Backup restored' });
    // During onboarding the navigator replaces this screen with Home, and set-up has not asked for the permission.
    if (!isOnboarded) await requestReminderPermission();
    else if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <FormLayout
      title="Restore a backup"
      saveError={form.saveError}
      footer={
        <Button
          label="Restore"
          disabled={changeRows.length === 0}
          isLoading={form.isSaving}
          onPress={() => form.submitForm(applyBackup)}
        />
      }
    >
      <ListCard>
        <ListRow
          title="Niyam backup"
          subtitle={`${formatDate(getIstDate(backup.exportedAt))}, ${formatIstTime(backup.exportedAt)}`}
          icon={FileCheck}
          iconColor="accent"
          trailing={<TextButton label="Change" onPress={onChooseFile} />}
        />
      </ListCard>
      {changeRows.length === 0 ? (
        <Banner icon={CircleCheck} color="accent" message="This backup has nothing new for this phone." />
      ) : (
        <Card gap={8}>
          {changeRows.map((row) => (
            <FigureRow key={row.label} {...row} />
          ))}
        </Card>
      )}
      {revivableCount > 0 && (
        <ListCard>
          <SwitchField
            control={control}
            name="revivesDeleted"
            label={`Bring back ${formatCount(revivableCount, 'deleted entry', 'deleted entries')}`}
            hint="Deleted after this backup was made."
          />
        </ListCard>
      )}
      {unchangedCount > 0 && (
        <Text variant="caption">
          {`Already the same or newer on this phone: ${formatCount(unchangedCount, 'entry', 'entries')}. A restore removes nothing.`}
        </Text>
      )}
    </FormLayout>
  );
}
