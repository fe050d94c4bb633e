/** The entry point of a phone's debug build on the Firebase emulators. docs/deployment.md gives the commands. */
import { registerApp } from '@niyam/app/registerApp';
import { createPhoneServices } from '@niyam/app/services/phone/createPhoneServices';

import { emulatorProject } from '../emulators/emulatorProject';

registerApp(createPhoneServices(emulatorProject));
