import { FORM_SCREEN_OPTIONS } from '../../ui/form/formScreenOptions';
import { CategoriesScreen } from './CategoriesScreen';
import { CategoryFormScreen } from './CategoryFormScreen';
import { ExpenseFormScreen } from './ExpenseFormScreen';

export const expenseScreens = {
  Categories: CategoriesScreen,
  CategoryForm: { screen: CategoryFormScreen, options: FORM_SCREEN_OPTIONS },
  ExpenseForm: { screen: ExpenseFormScreen, options: FORM_SCREEN_OPTIONS },
};
