import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Forms slide up inside the root stack. A native iOS modal would cover the app's dialogs, toasts and lock screen. */
export const FORM_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};
