import { DayTradesScreen } from './DayTradesScreen';
import { SubsetTradesScreen } from './SubsetTradesScreen';

export const journalScreens = { DayTrades: DayTradesScreen, SubsetTrades: SubsetTradesScreen };
