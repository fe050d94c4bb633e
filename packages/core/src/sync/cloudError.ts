import { UserFacingError } from '../errors';
import { applyTimeout } from '../time/timeout';

const REQUEST_TIMEOUT_MS = 30_000;

export const CLOUD_ERROR_MESSAGES = {
  offline: 'Couldn’t reach the cloud. Check your connection and try again.',
  timeout: 'The cloud took too long to answer. Try again in a moment.',
  refused: 'The cloud couldn’t do that right now. Try again later.',
  conflict: 'Another device is syncing right now. Try again in a moment.',
  newerFormat: 'Another device uses a newer version of Niyam. Update this app to keep syncing.',
  invalidRecord: 'Sync stopped because an entry in your cloud copy can’t be read. Update Niyam and try again.',
  accountDeleted: 'Your account was deleted, along with its cloud copy.',
  sessionExpired: 'You were signed out because your password changed or your account was deleted.',
  wrongCredentials: 'Wrong email or password.',
  emailInUse: 'That email already has an account. Sign in instead.',
  invalidEmail: 'That email address doesn’t look right.',
  weakPassword: 'Choose a stronger password.',
  accountDisabled: 'This account has been disabled.',
  tooManyAttempts: 'Too many attempts. Wait a few minutes and try again.',
};

export type CloudErrorReason = keyof typeof CLOUD_ERROR_MESSAGES;

export class CloudError extends UserFacingError {
  override name = 'CloudError';
  readonly reason: CloudErrorReason;

  constructor(reason: CloudErrorReason, cause?: unknown) {
    super(CLOUD_ERROR_MESSAGES[reason], { cause });
    this.reason = reason;
  }
}

/** Firestore Lite has no timeout of its own. */
export function applyRequestTimeout<Result>(request: Promise<Result>, timeoutMs = REQUEST_TIMEOUT_MS): Promise<Result> {
  return applyTimeout(request, timeoutMs, () => new CloudError('timeout'));
}
