import type { LucideIcon } from 'lucide-react-native';
import type { SyncActivity } from '@niyam/core/sync/syncController';
import type { ColorName } from '../../theme/themes';

import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { formatCount, formatInteger } from '@niyam/core/currency/format';

export interface StatusSummary {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  message: string;
}

interface SyncStatus {
  activity: SyncActivity;
  unsentCount: number;
  syncEnabled: boolean;
  isOnline: boolean;
}

const SUMMARIES = {
  paused: { icon: CirclePause, color: 'textMuted', title: 'Sync is paused', message: 'Changes stay on this phone.' },
  offline: { icon: WifiOff, color: 'warning', title: 'You’re offline', message: 'Sync resumes when you reconnect.' },
  failed: { icon: CloudAlert, color: 'loss', title: 'Sync failed', message: 'Your changes are safe on this phone.' },
  deleting: { icon: CloudOff, color: 'loss', title: 'Deleting your account', message: 'This can take a minute.' },
  syncing: { icon: CloudSync, color: 'long', title: 'Syncing', message: 'Checking for changes' },
  unsent: { icon: CloudUpload, color: 'long', title: 'Changes to send', message: 'They go with the next sync.' },
  upToDate: { icon: CloudCheck, color: 'accent', title: 'Up to date', message: 'Your journal is saved in the cloud.' },
} satisfies Record<string, StatusSummary>;

export function summarizeSyncStatus({ activity, unsentCount, syncEnabled, isOnline }: SyncStatus): StatusSummary {
  if (activity.phase === 'deleting') return SUMMARIES.deleting;
  if (!syncEnabled) return SUMMARIES.paused;
  if (!isOnline) return SUMMARIES.offline;
  switch (activity.phase) {
    case 'idle':
      return unsentCount > 0 ? SUMMARIES.unsent : SUMMARIES.upToDate;
    case 'failed':
      return SUMMARIES.failed;
    case 'connecting':
      return SUMMARIES.syncing;
    case 'pulling':
      return { ...SUMMARIES.syncing, message: `Received ${formatCount(activity.recordCount, 'change')}` };
    case 'pushing': {
      const total = formatCount(activity.recordCount + unsentCount, 'change');
      return { ...SUMMARIES.syncing, message: `Sent ${formatInteger(activity.recordCount)} of ${total}` };
    }
  }
}
