import type { StaticParamList } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';

import { backupScreens } from '../features/backup/screens';
import { disciplineScreens } from '../features/discipline/screens';
import { expenseScreens } from '../features/expenses/screens';
import { goalScreens } from '../features/goals/screens';
import { healthScreens } from '../features/health/screens';
import { insightScreens } from '../features/insights/screens';
import { journalScreens } from '../features/journal/screens';
import { netWorthScreens } from '../features/netWorth/screens';
import { onboardingScreens } from '../features/onboarding/screens';
import { privacyScreens } from '../features/privacy/screens';
import { reportScreens } from '../features/reports/screens';
import { settingsScreens } from '../features/settings/screens';
import { syncScreens } from '../features/sync/screens';
import { tradebookImportScreens } from '../features/tradebookImport/screens';
import { tradeDetailScreens } from '../features/tradeDetail/screens';
import { tradeFormScreens } from '../features/tradeForm/screens';
import { isOnboardedAtom } from '../state/collections';
import { useTheme } from '../theme/useTheme';
import { MainTabs } from './MainTabs';

function useIsOnboarded(): boolean {
  return useAtomValue(isOnboardedAtom);
}

function useNeedsOnboarding(): boolean {
  return !useIsOnboarded();
}

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false, freezeOnBlur: true },
  groups: {
    Onboarding: { if: useNeedsOnboarding, screens: { ...onboardingScreens, ...backupScreens } },
    Journal: {
      if: useIsOnboarded,
      screens: {
        Main: MainTabs,
        ...backupScreens,
        ...disciplineScreens,
        ...expenseScreens,
        ...goalScreens,
        ...healthScreens,
        ...insightScreens,
        ...journalScreens,
        ...netWorthScreens,
        ...privacyScreens,
        ...reportScreens,
        ...settingsScreens,
        ...syncScreens,
        ...tradebookImportScreens,
        ...tradeDetailScreens,
        ...tradeFormScreens,
      },
    },
  },
});

export type RootStackParamList = StaticParamList<typeof RootStack>;

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactNode {
  const { name, colors } = useTheme();
  const baseTheme = name === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = {
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.textStrong,
    border: colors.border,
    notification: colors.warning,
  };
  return <Navigation theme={{ ...baseTheme, colors: navigationColors }} />;
}
