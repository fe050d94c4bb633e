import { TradeDetailScreen } from './TradeDetailScreen';

export const tradeDetailScreens = { TradeDetail: TradeDetailScreen };
