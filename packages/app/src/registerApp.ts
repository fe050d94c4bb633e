import type { Services } from './services/services';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import appConfig from '../app.json';
import { App } from './App';

export function registerApp(services: Services): void {
  AppRegistry.registerComponent(appConfig.name, () => () => createElement(App, { services }));
}
