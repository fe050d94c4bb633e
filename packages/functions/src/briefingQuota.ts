import type { DocumentReference } from 'firebase-admin/firestore';

import { FieldValue, getFirestore, GrpcStatus } from 'firebase-admin/firestore';

import { BriefingError, DAILY_BRIEFING_LIMIT } from '@niyam/core/insights/briefingProtocol';
import { DAY_MS, getIstDate } from '@niyam/core/time/ist';

/** Generous, because a mobile carrier puts many subscribers behind one address. */
const DAILY_ADDRESS_LIMIT = 500;
const DAILY_GLOBAL_LIMIT = 20_000;
const USAGE_TTL_MS = 2 * DAY_MS;

interface QuotaSlot {
  remainingCount: number;
  release: () => Promise<unknown>;
}

/** Resolves to false if `document` exists. */
async function createUsageDocument(document: DocumentReference, nowMs: number): Promise<boolean> {
  try {
    await document.create({ expireAt: new Date(nowMs + USAGE_TTL_MS) });
    return true;
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

/** Takes the day's first free slot. `create` is atomic, so concurrent calls cannot share one. */
export async function acquireQuotaSlot(installationId: string, nowMs: number): Promise<QuotaSlot> {
  for (let slotIndex = 0; slotIndex < DAILY_BRIEFING_LIMIT; slotIndex++) {
    const document = getFirestore().doc(`aiUsage/${installationId}_${getIstDate(nowMs)}_${slotIndex}`);
    if (await createUsageDocument(document, nowMs)) {
      return { remainingCount: DAILY_BRIEFING_LIMIT - slotIndex - 1, release: () => document.delete() };
    }
  }
  throw new BriefingError('dailyLimit');
}

/** Increments before reading, so concurrent calls never exceed `limit`. */
async function incrementDailyCounter(name: string, limit: number, nowMs: number): Promise<void> {
  const document = getFirestore().doc(`aiUsage/${name}_${getIstDate(nowMs)}`);
  await document.set({ count: FieldValue.increment(1), expireAt: new Date(nowMs + USAGE_TTL_MS) }, { merge: true });
  if ((await document.get()).get('count') > limit) {
    throw new BriefingError('refused', new Error(`Counter "${name}" exceeded its daily limit of ${limit}`));
  }
}

/** Bounds the model's cost, because a caller can invent installation ids. Failed model calls count too. */
export async function consumeSharedQuota(addressHash: string, nowMs: number): Promise<void> {
  await incrementDailyCounter(`address_${addressHash}`, DAILY_ADDRESS_LIMIT, nowMs);
  await incrementDailyCounter('global', DAILY_GLOBAL_LIMIT, nowMs);
}
