import { describe, expect, it } from 'vitest';

import { findDevModules } from './findDevModules';

describe('findDevModules', () => {
  it.each(['dev/fakes/fakeCloud.ts', 'packages/core/src/testing/time.ts'])('reports %s', (source) => {
    expect(findDevModules([`/dev/niyam/${source}`], '/dev/niyam')).toEqual([source]);
  });

  it.each(['packages/app/src/App.tsx', 'node_modules/library/dev/index.js'])('accepts %s', (source) => {
    expect(findDevModules([`/dev/niyam/${source}`], '/dev/niyam')).toEqual([]);
  });
});
