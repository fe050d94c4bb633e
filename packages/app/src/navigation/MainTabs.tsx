import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import House from 'lucide-react-native/icons/house';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';

import { GoalAchievedDialog } from '../features/goals/GoalAchievedDialog';
import { GoalsScreen } from '../features/goals/GoalsScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { Icon } from '../ui/Icon';
import { MoneyTab } from './MoneyTab';
import { TabBar } from './TabBar';
import { TradesTab } from './TradesTab';

function createTabOptions(icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused, size }) => <Icon icon={icon} color={focused ? 'accent' : 'textMuted'} size={size} />,
  };
}

export const MainTabs = createBottomTabNavigator({
  // With `freezeOnBlur`, quick tab switches can leave the wrong tab on screen (react-native-screens#4518).
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  layout: ({ children }) => (
    <>
      {children}
      <GoalAchievedDialog />
    </>
  ),
  screens: {
    Home: { screen: HomeScreen, options: createTabOptions(House) },
    Trades: { screen: TradesTab, options: createTabOptions(ChartCandlestick) },
    Goals: { screen: GoalsScreen, options: createTabOptions(Target) },
    Money: { screen: MoneyTab, options: createTabOptions(Wallet) },
  },
});
