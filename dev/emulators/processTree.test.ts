import { once } from 'node:events';
import { describe, expect, it, vi } from 'vitest';

import { startProcessTree } from './processTree';

/** Starts a grandchild in its own process group, which shares stdout and prints a line once it runs. */
const PARENT_SCRIPT = `
  const script = 'console.log("started"); setTimeout(() => {}, 120000)';
  require('node:child_process').spawn(process.execPath, ['-e', script], { detached: true, stdio: 'inherit' });
`;

/** The pipe closes only when every process that holds it has exited. */
async function startTreeWithGrandchild() {
  const tree = startProcessTree(process.execPath, ['-e', PARENT_SCRIPT], { stdio: ['ignore', 'pipe', 'ignore'] });
  const pipe = tree.child.stdout!;
  await once(pipe, 'data');
  return { tree, pipe };
}

describe('startProcessTree', () => {
  it('stops a descendant in another process group', async () => {
    const { tree, pipe } = await startTreeWithGrandchild();
    await tree.stop();

    await expect.poll(() => pipe.closed, { timeout: 20_000 }).toBe(true);
  });

  it('stops a recorded descendant after its parent has crashed', async () => {
    const { tree, pipe } = await startTreeWithGrandchild();
    await tree.recordDescendants();
    tree.child.kill('SIGKILL');
    await tree.exitCode;
    await tree.stop();

    await expect.poll(() => pipe.closed, { timeout: 20_000 }).toBe(true);
  });

  it('reports the exit code', async () => {
    expect(await startProcessTree(process.execPath, ['-e', 'process.exit(3)'], {}).exitCode).toBe(3);
  });

  it('reports a missing command as exit code 1', async () => {
    vi.spyOn(console, 'error').mockReturnValueOnce();

    expect(await startProcessTree('missing-command', [], {}).exitCode).toBe(1);
  });
});
