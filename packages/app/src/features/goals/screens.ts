import { FORM_SCREEN_OPTIONS } from '../../ui/form/formScreenOptions';
import { ArchivedGoalsScreen } from './ArchivedGoalsScreen';
import { ContributionFormScreen } from './ContributionFormScreen';
import { GoalDetailScreen } from './GoalDetailScreen';
import { GoalFormScreen } from './GoalFormScreen';

export const goalScreens = {
  GoalDetail: GoalDetailScreen,
  ArchivedGoals: ArchivedGoalsScreen,
  GoalForm: { screen: GoalFormScreen, options: FORM_SCREEN_OPTIONS },
  ContributionForm: { screen: ContributionFormScreen, options: FORM_SCREEN_OPTIONS },
};
