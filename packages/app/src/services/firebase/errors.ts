import type { CloudErrorReason } from '@niyam/core/sync/cloudError';

import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { BriefingError, briefingFailureReasonSchema } from '@niyam/core/insights/briefingProtocol';
import { CloudError } from '@niyam/core/sync/cloudError';

/** Firestore's codes have no prefix, and its Lite client reports a failed fetch as `unknown`. */
const REASONS_BY_CODE: Record<string, CloudErrorReason> = {
  'auth/network-request-failed': 'offline',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'invalidEmail',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-token-expired': 'sessionExpired',
  'auth/invalid-user-token': 'sessionExpired',
  'auth/invalid-refresh-token': 'sessionExpired',
  'functions/unauthenticated': 'sessionExpired',
  'functions/deadline-exceeded': 'timeout',
  unauthenticated: 'sessionExpired',
  'deadline-exceeded': 'timeout',
  unknown: 'offline',
};

function getErrorReason(error: unknown): CloudErrorReason {
  if (!(error instanceof FirebaseError)) return 'refused';
  // A callable reports a failed fetch as `internal`, like a server error, but its message ends with HTTP status 0.
  if (error.code === 'functions/internal' && error.message.endsWith('[0]')) return 'offline';
  return REASONS_BY_CODE[error.code] ?? 'refused';
}

export function throwCloudError(error: unknown): never {
  throw new CloudError(getErrorReason(error), error);
}

export function throwBriefingError(error: unknown): never {
  const serverReason = error instanceof FunctionsError ? error.details : undefined;
  const reason = briefingFailureReasonSchema.catch('refused').parse(serverReason ?? getErrorReason(error));
  throw new BriefingError(reason, error);
}
