import { FORM_SCREEN_OPTIONS } from '../../ui/form/formScreenOptions';
import { AboutScreen } from './AboutScreen';
import { DefaultAllocationFormScreen } from './DefaultAllocationFormScreen';
import { ReminderFormScreen } from './ReminderFormScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  Settings: SettingsScreen,
  About: AboutScreen,
  ReminderForm: { screen: ReminderFormScreen, options: FORM_SCREEN_OPTIONS },
  DefaultAllocationForm: { screen: DefaultAllocationFormScreen, options: FORM_SCREEN_OPTIONS },
};
