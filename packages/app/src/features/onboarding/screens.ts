import { SetupScreen } from './SetupScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const onboardingScreens = { Welcome: WelcomeScreen, Setup: SetupScreen };
