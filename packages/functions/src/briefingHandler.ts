import type { BriefingRequest, BriefingResponse } from '@niyam/core/insights/briefingProtocol';
import type { ModelConfig } from './modelClient';

import { warn } from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';

import { BriefingError, briefingRequestSchema } from '@niyam/core/insights/briefingProtocol';

import { acquireQuotaSlot, consumeSharedQuota } from './briefingQuota';
import { requestBriefingContent } from './modelClient';

interface BriefingContext {
  model: ModelConfig;
  addressHash: string;
  nowMs: number;
}

async function generateWithinQuota(
  request: BriefingRequest,
  { model, addressHash, nowMs }: BriefingContext,
): Promise<BriefingResponse> {
  if (!model.baseUrl || !model.name || !model.apiKey) {
    throw new BriefingError('refused', new Error('MODEL_BASE_URL, MODEL_NAME and MODEL_API_KEY must all be set'));
  }
  const slot = await acquireQuotaSlot(request.installationId, nowMs);
  try {
    await consumeSharedQuota(addressHash, nowMs);
    return { ...(await requestBriefingContent(model, request)), remainingCount: slot.remainingCount };
  } catch (error) {
    await slot.release();
    throw error;
  }
}

/** A failed generation rejects with an HttpsError whose `details` is its BriefingFailureReason. */
export async function handleBriefingRequest(data: unknown, context: BriefingContext): Promise<BriefingResponse> {
  const request = briefingRequestSchema.safeParse(data);
  if (!request.success) throw new HttpsError('invalid-argument', z.prettifyError(request.error));
  try {
    return await generateWithinQuota(request.data, context);
  } catch (error) {
    if (!(error instanceof BriefingError)) throw error;
    if (error.cause instanceof Error) warn(`${error.message}: ${error.cause.message}`);
    const code = error.reason === 'dailyLimit' ? 'resource-exhausted' : 'unavailable';
    throw new HttpsError(code, error.message, error.reason);
  }
}
