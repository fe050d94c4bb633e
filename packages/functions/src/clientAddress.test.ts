import { describe, expect, it } from 'vitest';

import { hashClientAddress } from './clientAddress';

describe('hashClientAddress', () => {
  it('ignores addresses that the caller prepends', () => {
    expect(hashClientAddress('198.51.100.1, 203.0.113.7', 'secret')).toBe(hashClientAddress('203.0.113.7', 'secret'));
  });

  it('distinguishes two addresses', () => {
    expect(hashClientAddress('203.0.113.7', 'secret')).not.toBe(hashClientAddress('203.0.113.8', 'secret'));
  });

  it('depends on the secret', () => {
    expect(hashClientAddress('203.0.113.7', 'first')).not.toBe(hashClientAddress('203.0.113.7', 'second'));
  });
});
