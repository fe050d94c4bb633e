import { PrivacyScreen } from './PrivacyScreen';

export const privacyScreens = { Privacy: PrivacyScreen };
