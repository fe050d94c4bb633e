import type { DeviceState } from '@niyam/core/storage/deviceState';
import type { KeyValueStorage } from '@niyam/core/storage/keyValueStorage';
import type { Clock } from '@niyam/core/time/clock';
import type { Cloud } from './cloud';
import type { DeviceAuthentication } from './deviceAuthentication';
import type { Files } from './files';
import type { Notifications } from './notifications';

export interface Connectivity {
  /** Calls `listener` with the current state and with each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

/** Everything that touches the device or the network. An entry point passes the implementations to `<App>`. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  notifications: Notifications;
  files: Files;
  connectivity: Connectivity;
  deviceAuthentication: DeviceAuthentication;
  /** Null when no Firebase project is configured. */
  cloud: Cloud | null;
  haptics: { playImpact: () => void; playSelection: () => void };
  /** Applies the app's theme to what the OS draws: scroll bars, the navigation bar, menus and sheets. */
  systemUi: { setTheme: (theme: DeviceState['theme']) => void };
  splashScreen: { hide: () => Promise<void> };
}
