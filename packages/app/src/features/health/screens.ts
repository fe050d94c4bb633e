import { FORM_SCREEN_OPTIONS } from '../../ui/form/formScreenOptions';
import { GymSessionFormScreen } from './GymSessionFormScreen';
import { HealthScreen } from './HealthScreen';
import { HealthTargetsFormScreen } from './HealthTargetsFormScreen';
import { StepsFormScreen } from './StepsFormScreen';

export const healthScreens = {
  Health: HealthScreen,
  StepsForm: { screen: StepsFormScreen, options: FORM_SCREEN_OPTIONS },
  GymSessionForm: { screen: GymSessionFormScreen, options: FORM_SCREEN_OPTIONS },
  HealthTargetsForm: { screen: HealthTargetsFormScreen, options: FORM_SCREEN_OPTIONS },
};
