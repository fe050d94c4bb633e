import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';

import { formatInteger } from '@niyam/core/currency/format';
import { formatDayLabel, formatIstTime } from '@niyam/core/time/format';
import { getIstDate } from '@niyam/core/time/ist';

import { useToday } from '../../state/clock';
import { deviceStateAtom } from '../../state/collections';
import { isOnlineAtom } from '../../state/connectivity';
import { getErrorMessage } from '../../state/feedback';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FigureRow } from '../../ui/Figure';
import { IconBadge } from '../../ui/Icon';
import { Column, Divider, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/SegmentBar';
import { Text } from '../../ui/Text';
import { unsentCountAtom, useSyncActivity, useSyncController } from './syncState';
import { summarizeSyncStatus } from './syncStatus';

function formatSyncTime(timeMs: number | null, today: string): string {
  return timeMs === null ? 'Never' : `${formatDayLabel(getIstDate(timeMs), today)}, ${formatIstTime(timeMs)}`;
}

export function SyncStatusCard(): ReactNode {
  const { syncNow } = useSyncController();
  const activity = useSyncActivity();
  const today = useToday();
  const { syncEnabled, lastSyncAt } = useAtomValue(deviceStateAtom);
  const unsentCount = useAtomValue(unsentCountAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const { icon, color, title, message } = summarizeSyncStatus({ activity, unsentCount, syncEnabled, isOnline });

  return (
    <Card>
      <Row gap={12}>
        <IconBadge icon={icon} color={color} size={48} />
        <Column fill gap={1} aria-live="polite">
          <Text variant="title">{title}</Text>
          <Text variant="caption">{message}</Text>
        </Column>
      </Row>
      {activity.phase === 'pushing' && (
        <ProgressBar
          label="Changes sent"
          color={color}
          progress={activity.recordCount / Math.max(1, activity.recordCount + unsentCount)}
        />
      )}
      {activity.phase === 'failed' && <Banner message={getErrorMessage(activity.error)} color="loss" />}
      <Divider />
      <FigureRow label="Last sync" value={formatSyncTime(lastSyncAt, today)} />
      <FigureRow label="Unsent changes" value={formatInteger(unsentCount)} />
      <Button
        label="Sync now"
        isLoading={activity.phase !== 'idle' && activity.phase !== 'failed'}
        disabled={!syncEnabled || !isOnline}
        onPress={() => void syncNow()}
      />
    </Card>
  );
}
