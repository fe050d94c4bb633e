import { FORM_SCREEN_OPTIONS } from '../../ui/form/formScreenOptions';
import { RulesScreen } from './RulesScreen';

export const disciplineScreens = { DisciplineRules: { screen: RulesScreen, options: FORM_SCREEN_OPTIONS } };
