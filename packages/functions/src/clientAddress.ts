import { createHmac } from 'node:crypto';

/**
 * Hashes the last address of an X-Forwarded-For header: Google's front end appends that one, and the caller can forge
 * the others. The hash is keyed with `secret`, because the IPv4 space is small enough to enumerate.
 */
export function hashClientAddress(forwardedFor: string, secret: string): string {
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  return createHmac('sha256', secret).update(address).digest('hex');
}
