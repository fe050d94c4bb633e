import { FORM_SCREEN_OPTIONS } from '../../ui/form/formScreenOptions';
import { ImportScreen } from './ImportScreen';

export const tradebookImportScreens = { Import: { screen: ImportScreen, options: FORM_SCREEN_OPTIONS } };
