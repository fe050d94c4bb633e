import type { ComponentType, ReactNode } from 'react';
import type { LinkRow } from './settingsSections';

import { useNavigation } from '@react-navigation/native';
import { atom, useAtomValue } from 'jotai';

import { deviceStateAtom, settingsAtom } from '../../state/collections';
import { currentLimitsAtom } from '../../state/flags';
import { ListCard } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenContent } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { ReminderBanner } from './ReminderBanner';
import { SETTINGS_SECTIONS } from './settingsSections';

const settingValuesAtom = atom((get) => ({ ...get(settingsAtom), ...get(currentLimitsAtom), ...get(deviceStateAtom) }));

function SettingsLink({ route, formatSubtitle, ...rowProps }: LinkRow): ReactNode {
  const navigation = useNavigation();
  const values = useAtomValue(settingValuesAtom);
  return (
    <ListRow {...rowProps} subtitle={formatSubtitle?.(values)} hasChevron onPress={() => navigation.navigate(route)} />
  );
}

function renderRow(Row: LinkRow | ComponentType, index: number): ReactNode {
  return typeof Row === 'function' ? <Row key={index} /> : <SettingsLink key={index} {...Row} />;
}

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <ScreenContent>
        <ReminderBanner />
        {SETTINGS_SECTIONS.map(({ title, rows }) => (
          <Column key={title} gap={8}>
            <SectionHeader title={title} />
            <ListCard>{rows.map(renderRow)}</ListCard>
          </Column>
        ))}
      </ScreenContent>
    </Screen>
  );
}
