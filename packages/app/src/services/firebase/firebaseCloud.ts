import type { Functions } from 'firebase/functions';
import type { BriefingRequest, BriefingResponse } from '@niyam/core/insights/briefingProtocol';
import type { Cloud } from '../cloud';
import type { FirebaseClients } from './clients';

import { httpsCallable } from 'firebase/functions';

import { BRIEFING_TIMEOUT_MS, BriefingError, briefingResponseSchema } from '@niyam/core/insights/briefingProtocol';

import { createAccountService } from './accountService';
import { throwBriefingError } from './errors';
import { createRemoteStore } from './remoteStore';

/** `anonymousFunctions` fetches no token first, so the callable's timeout covers the whole call. */
async function generateBriefing(anonymousFunctions: Functions, request: BriefingRequest): Promise<BriefingResponse> {
  const callFunction = httpsCallable(anonymousFunctions, 'generateBriefing', { timeout: BRIEFING_TIMEOUT_MS });
  const { data } = await callFunction(request).catch(throwBriefingError);
  const response = briefingResponseSchema.safeParse(data);
  if (!response.success) throw new BriefingError('invalidReply', response.error);
  return response.data;
}

export function createFirebaseCloud(clients: FirebaseClients): Cloud {
  return {
    ...createAccountService(clients),
    ...createRemoteStore(clients),
    generateBriefing: (request) => generateBriefing(clients.anonymousFunctions, request),
  };
}
