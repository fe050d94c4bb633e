/** Usage: tsx dev/emulators/runWithEmulators.ts COMMAND [ARGUMENT...]. Exits with the command's exit code. */
import { ADMIN_ENVIRONMENT } from './config';
import { startProcessTree, waitForTerminationSignal } from './processTree';
import { startEmulators } from './startEmulators';

const INTERRUPTED_EXIT_CODE = 130;

async function runWithEmulators([command, ...args]: string[]): Promise<number> {
  if (!command) throw new Error('Usage: runWithEmulators.ts COMMAND [ARGUMENT...]');
  const interruption = waitForTerminationSignal().then(() => INTERRUPTED_EXIT_CODE);
  const emulators = await startEmulators();
  try {
    if (await Promise.race([emulators.ready, interruption])) return INTERRUPTED_EXIT_CODE;
    const task = startProcessTree(command, args, { stdio: 'inherit', env: { ...process.env, ...ADMIN_ENVIRONMENT } });
    return await Promise.race([task.exitCode, interruption]).finally(task.stop);
  } finally {
    await emulators.stop();
  }
}

void runWithEmulators(process.argv.slice(2)).then((exitCode) => process.exit(exitCode));
