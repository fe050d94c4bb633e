import type { ChildProcess, SpawnOptions } from 'node:child_process';

import { execFile, spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

const SHUTDOWN_TIMEOUT_MS = 20_000;

interface ProcessEntry {
  pid: number;
  parentPid: number;
  /** The pid and the start time, which stay unique when the system reuses a pid. */
  key: string;
}

export interface ProcessTree {
  child: ChildProcess;
  /** Resolves to 1 if the command cannot start or is ended by a signal. */
  exitCode: Promise<number>;
  /** Remembers the current descendants, so that `stop` finds them even after their parent has crashed. */
  recordDescendants: () => Promise<void>;
  /** Sends SIGINT, waits for the exit, then kills whatever is left of the tree. */
  stop: () => Promise<void>;
}

async function listProcesses(): Promise<ProcessEntry[]> {
  // Asynchronous, because tsx kills a script whose event loop is blocked when a signal arrives.
  const { stdout } = await promisify(execFile)('ps', ['-A', '-o', 'pid=', '-o', 'ppid=', '-o', 'lstart=']);
  const lines = stdout.trim().split('\n');
  return lines.map((line) => {
    const [pid, parentPid, ...startTime] = line.trim().split(/\s+/);
    return { pid: Number(pid), parentPid: Number(parentPid), key: [pid, ...startTime].join(' ') };
  });
}

function listSubtree(entries: ProcessEntry[], root: ProcessEntry): ProcessEntry[] {
  const children = entries.filter((entry) => entry.parentPid === root.pid);
  return [root, ...children.flatMap((child) => listSubtree(entries, child))];
}

function killProcess(pid: number): void {
  try {
    process.kill(pid, 'SIGKILL');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
}

/** Tracks descendants by parent, not by process group: the Firebase CLI starts Java in a group of its own. */
export function startProcessTree(command: string, args: string[], options: SpawnOptions): ProcessTree {
  const child = spawn(command, args, options);
  const recordedKeys = new Set<string>();
  const exitCode = new Promise<number>((resolve) => {
    child.on('exit', (code) => resolve(code ?? 1));
    child.on('error', (error) => {
      console.error(`Cannot start "${command}": ${error.message}`);
      resolve(1);
    });
  });

  async function listMembers(): Promise<ProcessEntry[]> {
    const entries = await listProcesses();
    const isRunning = child.exitCode === null && child.signalCode === null;
    const roots = entries.filter(({ pid, key }) => recordedKeys.has(key) || (isRunning && pid === child.pid));
    return roots.flatMap((root) => listSubtree(entries, root));
  }

  async function recordDescendants(): Promise<void> {
    for (const { key } of await listMembers()) recordedKeys.add(key);
  }

  async function stop(): Promise<void> {
    await recordDescendants();
    child.kill('SIGINT');
    await Promise.race([exitCode, setTimeout(SHUTDOWN_TIMEOUT_MS, null, { ref: false })]);
    for (const { pid } of await listMembers()) killProcess(pid);
  }

  return { child, exitCode, recordDescendants, stop };
}

/** Resolves on Ctrl-C, a termination request or a closed terminal. Later signals are ignored, so cleanup finishes. */
export function waitForTerminationSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}
