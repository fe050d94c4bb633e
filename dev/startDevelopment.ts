/** `npm run dev`: the preview, the Firebase emulators and the stand-in model server, until Ctrl-C. */
import { getAuth } from 'firebase-admin/auth';

import { initializeAdminApp } from './emulators/adminApp';
import { TEST_LOGIN } from './emulators/config';
import { startProcessTree, waitForTerminationSignal } from './emulators/processTree';
import { startEmulators } from './emulators/startEmulators';

async function createTestLogin(): Promise<void> {
  initializeAdminApp();
  await getAuth().createUser(TEST_LOGIN);
  console.log(`Firebase emulators are ready. Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
}

async function startDevelopment(): Promise<number> {
  const interruption = waitForTerminationSignal().then(() => 0);
  const emulators = await startEmulators();
  const preview = startProcessTree('vite', ['--config', 'dev/preview/vite.config.mts'], {
    // Vite exits when its standard input closes.
    stdio: ['pipe', 'inherit', 'inherit'],
    // The warning is about preview/address.ts, which Playwright's CommonJS configuration also imports.
    env: { ...process.env, VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' },
  });
  const exitCode = Promise.race([preview.exitCode, interruption]);

  Promise.race([emulators.ready.then(createTestLogin), exitCode]).catch((error: Error) => {
    console.warn(
      `${error.message}\nThe preview still works, without sync and AI. They need Java and the Firebase CLI.`,
    );
  });

  return exitCode.finally(() => Promise.all([preview.stop(), emulators.stop()]));
}

void startDevelopment().then((exitCode) => process.exit(exitCode));
