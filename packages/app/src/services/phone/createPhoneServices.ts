import type { FirebaseProject } from '../firebase/clients';
import type { Connectivity, Services } from '../services';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';

import { createLazyCloud } from '../cloud';
import { phoneAuthentication } from './phoneAuthentication';
import { phoneFiles } from './phoneFiles';
import { phoneNotifications } from './phoneNotifications';

function createConnectivity(): Connectivity {
  // The reachability check would send a request to Google every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)) };
}

/** With a null `project`, the app is complete except for sync and AI briefings. */
export function createPhoneServices(project: FirebaseProject | null): Services {
  return {
    // The default export is the legacy store, whose batch write is not atomic on iOS.
    storage: createAsyncStorage('journal'),
    clock: { getTime: Date.now },
    notifications: phoneNotifications,
    files: phoneFiles,
    deviceAuthentication: phoneAuthentication,
    connectivity: createConnectivity(),
    cloud: project && createLazyCloud(async () => (await import('./phoneCloud')).createPhoneCloud(project)),
    haptics: { playImpact: () => trigger('impactLight'), playSelection: () => trigger('selection') },
    systemUi: { setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme) },
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
  };
}
