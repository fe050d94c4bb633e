import options from './firebaseOptions.json';
import { registerApp } from './src/registerApp';
import { createPhoneServices } from './src/services/phone/createPhoneServices';

registerApp(createPhoneServices(options.projectId ? { options } : null));
