import { FORM_SCREEN_OPTIONS } from '../../ui/form/formScreenOptions';
import { AccountScreen } from './AccountScreen';
import { CreateAccountScreen } from './CreateAccountScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SyncScreen } from './SyncScreen';

export const syncScreens = {
  Sync: SyncScreen,
  Account: AccountScreen,
  SignIn: { screen: SignInScreen, options: FORM_SCREEN_OPTIONS },
  CreateAccount: { screen: CreateAccountScreen, options: FORM_SCREEN_OPTIONS },
  ResetPassword: { screen: ResetPasswordScreen, options: FORM_SCREEN_OPTIONS },
};
