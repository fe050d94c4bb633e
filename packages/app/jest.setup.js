require('react-native-reanimated').setUpTests();
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// Libraries log these whatever the app does: APIs that they still use, and their own animation and layout timers.
const LIBRARY_MESSAGE_PATTERN =
  /^(InteractionManager|SafeAreaView) has been deprecated|^An update to (Animated|BottomTabView|DelayedFreeze|ForwardRef|ViewHolderCollection)\b/;

for (const method of ['warn', 'error']) {
  const logMessage = console[method];
  console[method] = (...values) => {
    if (!LIBRARY_MESSAGE_PATTERN.test(require('node:util').format(...values))) logMessage(...values);
  };
}
