import { z } from 'zod';

import { createId, dateSchema, timeMsSchema } from '../records/fields';

export const DEVICE_STATE_KEY = 'deviceState';

/** Settings and sync bookkeeping that belong to one device. They are never synced or restored. */
export const deviceStateSchema = z.object({
  /** A random id for the AI quota. It identifies no person. */
  installationId: z.string(),
  theme: z.enum(['dark', 'light', 'system']).default('dark'),
  amountsHidden: z.boolean().default(false),
  appLockEnabled: z.boolean().default(false),
  lastExportAt: timeMsSchema.nullable().default(null),
  aiConsent: z.boolean().default(false),
  /** The server's count of generations left on `date`. */
  aiQuota: z
    .object({ date: dateSchema, remainingCount: z.int().min(0) })
    .nullable()
    .default(null),
  /** The signed-in user. It is kept here so that showing it loads no Firebase code, and erasing ends the session. */
  account: z.object({ uid: z.string(), email: z.string() }).nullable().default(null),
  /** Why the server ended the last session. Null after a sign-in. */
  sessionEndReason: z.enum(['accountDeleted', 'sessionExpired']).nullable().default(null),
  syncEnabled: z.boolean().default(false),
  lastSyncAt: timeMsSchema.nullable().default(null),
  /** The last server revision that this device has stored in full. */
  syncCursor: z.int().min(0).default(0),
  /** The uid that first synced this journal. */
  ownerId: z.string().nullable().default(null),
  /** True from an account deletion request until its outcome is known. */
  deletionPending: z.boolean().default(false),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;

export function createDeviceState(): DeviceState {
  return deviceStateSchema.parse({ installationId: createId() });
}
