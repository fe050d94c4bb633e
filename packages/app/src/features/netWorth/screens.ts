import { FORM_SCREEN_OPTIONS } from '../../ui/form/formScreenOptions';
import { HoldingClassScreen } from './HoldingClassScreen';
import { HoldingFormScreen } from './HoldingFormScreen';

export const netWorthScreens = {
  HoldingClass: HoldingClassScreen,
  HoldingForm: { screen: HoldingFormScreen, options: FORM_SCREEN_OPTIONS },
};
