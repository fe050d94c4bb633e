import type { TurboModule } from 'react-native';

import { TurboModuleRegistry } from 'react-native';

interface Spec extends TurboModule {
  setSecure(isSecure: boolean): void;
}

/** Null on iOS, where the app becomes inactive, and draws its own cover, before the task switcher's snapshot. */
export default TurboModuleRegistry.get<Spec>('SecureWindow');
