import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { applyTimeout } from './timeout';

const createError = () => new Error('timed out');

describe('applyTimeout', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('passes on a result that arrives in time', async () => {
    await expect(applyTimeout(Promise.resolve(7), 1_000, createError)).resolves.toBe(7);
  });

  it('rejects when the timeout elapses first', async () => {
    const result = applyTimeout(new Promise(() => undefined), 1_000, createError);
    vi.advanceTimersByTime(1_000);

    await expect(result).rejects.toThrow('timed out');
  });

  it('clears its timer after a rejection', async () => {
    await expect(applyTimeout(Promise.reject(new Error('refused')), 1_000, createError)).rejects.toThrow('refused');

    expect(vi.getTimerCount()).toBe(0);
  });
});
