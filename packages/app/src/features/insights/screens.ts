import { BriefingHistoryScreen } from './BriefingHistoryScreen';
import { InsightsScreen } from './InsightsScreen';

export const insightScreens = { Insights: InsightsScreen, BriefingHistory: BriefingHistoryScreen };
