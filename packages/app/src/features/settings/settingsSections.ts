import type { ComponentType } from 'react';
import type { DisciplineLimits } from '@niyam/core/discipline/schema';
import type { Settings } from '@niyam/core/settings/schema';
import type { DeviceState } from '@niyam/core/storage/deviceState';
import type { ListRowProps } from '../../ui/ListRow';

import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bell from 'lucide-react-native/icons/bell';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tags from 'lucide-react-native/icons/tags';
import Timer from 'lucide-react-native/icons/timer';

import { formatCount } from '@niyam/core/currency/format';
import { BROKER_LABELS } from '@niyam/core/marketData/brokers';
import { formatReminderTime } from '@niyam/core/settings/reminder';

import { AiConsentRow, EraseRow, ExportRow, ThemeRow } from './actionRows';
import { AppLockRow } from './AppLockRow';

type Routes = ReactNavigation.RootParamList;
type RouteWithoutParams = { [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never }[keyof Routes];

/** A row that opens a screen. */
export interface LinkRow extends Pick<ListRowProps, 'title' | 'icon' | 'iconColor'> {
  route: RouteWithoutParams;
  formatSubtitle?: (values: Settings & DisciplineLimits & DeviceState) => string;
}

export const SETTINGS_SECTIONS: { title: string; rows: (LinkRow | ComponentType)[] }[] = [
  {
    title: 'Trading',
    rows: [
      {
        title: 'Discipline rules',
        icon: Timer,
        iconColor: 'stopLoss',
        route: 'DisciplineRules',
        formatSubtitle: ({ dailyTradeLimit, revengeWindowMin }) =>
          `${formatCount(dailyTradeLimit, 'trade')} a day · wait ${revengeWindowMin} min after a loss`,
      },
      {
        title: 'Broker and charges',
        icon: Landmark,
        iconColor: 'long',
        route: 'BrokerPlan',
        formatSubtitle: ({ brokerPlan }) =>
          brokerPlan ? BROKER_LABELS[brokerPlan.broker] : 'Choose one to estimate charges',
      },
      {
        title: 'Daily reminder',
        icon: Bell,
        iconColor: 'warning',
        route: 'ReminderForm',
        formatSubtitle: ({ reminderEnabled, reminderTime }) =>
          reminderEnabled ? formatReminderTime(reminderTime) : 'Off',
      },
    ],
  },
  {
    title: 'Goals, money and health',
    rows: [
      {
        title: 'Default allocation',
        icon: Percent,
        iconColor: 'profit',
        route: 'DefaultAllocationForm',
        formatSubtitle: ({ defaultAllocPct }) => `${defaultAllocPct}% of each win for a new goal`,
      },
      { title: 'Expense categories', icon: Tags, iconColor: 'chartTertiary', route: 'Categories' },
      {
        title: 'Health targets',
        icon: HeartPulse,
        iconColor: 'long',
        route: 'HealthTargetsForm',
        formatSubtitle: ({ waterTarget, stepsTarget }) =>
          `${formatCount(waterTarget, 'glass', 'glasses')} · ${formatCount(stepsTarget, 'step')}`,
      },
    ],
  },
  {
    title: 'Your data',
    rows: [
      {
        title: 'Sync',
        icon: CloudSync,
        iconColor: 'accent',
        route: 'Sync',
        formatSubtitle: ({ account }) => account?.email ?? 'Not signed in',
      },
      { title: 'Import trades', icon: FileUp, iconColor: 'long', route: 'Import' },
      { title: 'Financial-year report', icon: FileText, iconColor: 'chartTertiary', route: 'FinancialYearReport' },
      ExportRow,
      { title: 'Restore a backup', icon: ArchiveRestore, iconColor: 'profit', route: 'Restore' },
    ],
  },
  {
    title: 'Privacy',
    rows: [
      AppLockRow,
      AiConsentRow,
      { title: 'What leaves your phone', icon: ShieldCheck, iconColor: 'long', route: 'Privacy' },
      EraseRow,
    ],
  },
  { title: 'App', rows: [ThemeRow, { title: 'About Niyam', icon: Info, iconColor: 'text', route: 'About' }] },
];
