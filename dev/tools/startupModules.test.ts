import type { Metafile } from 'esbuild';

import path from 'node:path';
import { build } from 'esbuild';
import { beforeAll, describe, expect, it } from 'vitest';

const ENTRY_PATH = 'packages/app/index.js';

let moduleGraph: Metafile['inputs'];

beforeAll(async () => {
  const { metafile } = await build({
    absWorkingDir: path.resolve(__dirname, '../..'),
    entryPoints: [ENTRY_PATH],
    bundle: true,
    packages: 'external',
    alias: { '@niyam/core': './packages/core/src' },
    loader: { '.ttf': 'empty' },
    metafile: true,
    write: false,
  });
  moduleGraph = metafile.inputs;
});

/** The files and packages that the entry point reaches through imports of the given `kinds`. */
function listReachableModules(...kinds: string[]) {
  const modulePaths = new Set([ENTRY_PATH]);
  for (const modulePath of modulePaths) {
    for (const dependency of moduleGraph[modulePath]?.imports ?? []) {
      if (kinds.includes(dependency.kind)) modulePaths.add(dependency.path);
    }
  }
  return [...modulePaths];
}

describe('the phone’s entry point', () => {
  it.each([
    ['Firebase', /^@?firebase\//],
    ['the XLSX reader', /^@e965\/xlsx/],
  ])('reaches %s only through a dynamic import', (_name, pattern) => {
    expect(listReachableModules('import-statement', 'dynamic-import')).toContainEqual(expect.stringMatching(pattern));
    expect(listReachableModules('import-statement', 'require-call')).not.toContainEqual(expect.stringMatching(pattern));
  });
});
