/** The rows of Settings that act in place instead of opening a screen. */
import type { ReactNode } from 'react';

import { useAtomValue, useSetAtom } from 'jotai';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { formatDayLabel } from '@niyam/core/time/format';
import { getIstDate } from '@niyam/core/time/ist';

import { useCommitAction } from '../../state/actions';
import { useToday } from '../../state/clock';
import { deviceStateAtom } from '../../state/collections';
import { eraseLocalDataAtom } from '../../state/erase';
import { TextButton } from '../../ui/Button';
import { OptionDialog } from '../../ui/dialog/OptionDialog';
import { TypedConfirmationDialog } from '../../ui/dialog/TypedConfirmationDialog';
import { ExportBackupRow } from '../../ui/ExportBackupRow';
import { ListRow } from '../../ui/ListRow';
import { createOptions } from '../../ui/options';

const THEME_LABELS = { dark: 'Dark', light: 'Light', system: 'System' };
const ERASE_MESSAGE = 'This removes every trade, goal, expense, asset, health entry and setting from this phone.';

export function ThemeRow(): ReactNode {
  const { theme } = useAtomValue(deviceStateAtom);
  const commitAction = useCommitAction();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Theme"
        icon={SunMoon}
        iconColor="long"
        value={THEME_LABELS[theme]}
        valueColor="text"
        hasChevron
        onPress={() => setIsDialogOpen(true)}
      />
      <OptionDialog
        title="Theme"
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        options={createOptions(THEME_LABELS)}
        value={theme}
        onChange={(value) => commitAction((transaction) => transaction.updateDeviceState({ theme: value }))}
      />
    </>
  );
}

/** Consent is given in Insights, beside the data that would be sent. This row can only withdraw it. */
export function AiConsentRow(): ReactNode {
  const { aiConsent } = useAtomValue(deviceStateAtom);
  const commitAction = useCommitAction();
  const withdrawConsent = (): void =>
    commitAction((transaction) => transaction.updateDeviceState({ aiConsent: false }));
  return (
    <ListRow
      title="AI briefing"
      subtitle={aiConsent ? 'Sends totals when you tap Generate' : 'Off. Insights asks before sending anything.'}
      icon={Sparkles}
      iconColor="chartTertiary"
      trailing={aiConsent && <TextButton label="Turn off" onPress={withdrawConsent} />}
    />
  );
}

export function ExportRow(): ReactNode {
  const today = useToday();
  const { lastExportAt } = useAtomValue(deviceStateAtom);
  const status =
    lastExportAt === null ? 'Never exported' : `Last export: ${formatDayLabel(getIstDate(lastExportAt), today)}`;

  return <ExportBackupRow title="Export all data" subtitle={status} icon={Share} iconColor="profit" />;
}

export function EraseRow(): ReactNode {
  const { account, ownerId } = useAtomValue(deviceStateAtom);
  const eraseLocalData = useSetAtom(eraseLocalDataAtom);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const consequence =
    account === null && ownerId === null
      ? 'It can’t be undone, so export a backup first if you may want them again.'
      : 'This phone will be signed out. What you have synced stays in the cloud until you delete your account in Sync.';
  return (
    <>
      <ListRow
        title="Erase everything"
        titleColor="loss"
        icon={Trash}
        iconColor="loss"
        onPress={() => setIsDialogOpen(true)}
      />
      <TypedConfirmationDialog
        title="Erase everything?"
        message={`${ERASE_MESSAGE} ${consequence}`}
        confirmLabel="Erase my data"
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        onConfirm={eraseLocalData}
      />
    </>
  );
}
