import { FORM_SCREEN_OPTIONS } from '../../ui/form/formScreenOptions';
import { BrokerPlanScreen } from './BrokerPlanScreen';
import { FillFormScreen } from './FillFormScreen';
import { SpreadExitFormScreen } from './SpreadExitFormScreen';
import { TradeFormScreen } from './TradeFormScreen';

export const tradeFormScreens = {
  TradeForm: { screen: TradeFormScreen, options: FORM_SCREEN_OPTIONS },
  FillForm: { screen: FillFormScreen, options: FORM_SCREEN_OPTIONS },
  SpreadExitForm: { screen: SpreadExitFormScreen, options: FORM_SCREEN_OPTIONS },
  BrokerPlan: { screen: BrokerPlanScreen, options: FORM_SCREEN_OPTIONS },
};
