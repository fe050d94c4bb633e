import type { ModelServer } from './modelServer';
import type { ProcessTree } from './processTree';

import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { applyTimeout } from '@niyam/core/time/timeout';

import { EMULATORS, PROJECT_ID } from './config';
import { startModelServer } from './modelServer';
import { startProcessTree } from './processTree';

const STARTUP_TIMEOUT_MS = 180_000;
const CLI_ARGUMENTS = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];

/** Keeps the Firebase CLI and the functions on loopback: no metadata probe, update check or wildcard listener. */
const LOOPBACK_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  VSCODE_WEBHOOK_PORT: String(EMULATORS.hub.port),
};

interface Emulators {
  /** Rejects, with the CLI's output, if the emulators do not start. */
  ready: Promise<void>;
  /** Safe to call at any time, also before `ready` settles. */
  stop: () => Promise<void>;
}

/** A CLI configuration with no login, no usage reports and a message of the day that needs no fetch. */
function createCliConfigDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'niyam-firebase-'));
  mkdirSync(path.join(directory, 'configstore'));
  const config = { usage: false, motd: { fetched: Date.now() } };
  writeFileSync(path.join(directory, 'configstore/firebase-tools.json'), JSON.stringify(config));
  return directory;
}

function writeFunctionsConfig({ baseUrl, apiKey }: ModelServer): void {
  writeFileSync('packages/functions/.env.local', `MODEL_BASE_URL=${baseUrl}\nMODEL_NAME=stand-in\n`);
  writeFileSync('packages/functions/.secret.local', `MODEL_API_KEY=${apiKey}\n`);
}

async function waitUntilReady(cli: ProcessTree): Promise<void> {
  let output = '';
  const createError = (): Error => new Error(`The Firebase emulators did not start.\n${output}`);
  const startup = new Promise<void>((resolve, reject) => {
    function appendOutput(chunk: Buffer): void {
      output += chunk.toString();
      if (output.includes('Failed to load function definition')) reject(createError());
      if (output.includes('All emulators ready')) resolve();
    }
    cli.child.stdout?.on('data', appendOutput);
    cli.child.stderr?.on('data', appendOutput);
    void cli.exitCode.then(() => reject(createError()));
  });
  await applyTimeout(startup, STARTUP_TIMEOUT_MS, createError);
  await cli.recordDescendants();
}

/** Builds the functions, then starts the stand-in model server and the emulators. Run it from the repository root. */
export async function startEmulators(): Promise<Emulators> {
  execFileSync('npm', ['run', '--silent', 'build', '-w', '@niyam/functions'], { stdio: 'inherit' });
  const modelServer = await startModelServer();
  writeFunctionsConfig(modelServer);
  const configDirectory = createCliConfigDirectory();
  const cli = startProcessTree('firebase', CLI_ARGUMENTS, {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      ...LOOPBACK_ENVIRONMENT,
      XDG_CONFIG_HOME: configDirectory,
      // In seconds. The default of 10 is too short on a busy machine.
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });

  return {
    ready: waitUntilReady(cli),
    async stop() {
      await cli.stop();
      modelServer.close();
      rmSync(configDirectory, { recursive: true, force: true });
    },
  };
}
