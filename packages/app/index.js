import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createPhoneServices } from './src/services/phone/createPhoneServices';

const services = createPhoneServices();

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
