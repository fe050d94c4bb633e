import type { RootStackParamList } from './RootNavigator';

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` in every feature, without an import of the navigator.
    interface RootParamList extends RootStackParamList {}
  }
}
