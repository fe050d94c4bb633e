import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';
import { HttpsError, onCall } from 'firebase-functions/v2/https';

import { FUNCTIONS_REGION } from '@niyam/core/sync/protocol';

import { deleteUserAccount } from './accountDeletion';
import { handleBriefingRequest } from './briefingHandler';
import { hashClientAddress } from './clientAddress';

const modelBaseUrl = defineString('MODEL_BASE_URL', { default: '' });
const modelName = defineString('MODEL_NAME', { default: '' });
const modelApiKey = defineSecret('MODEL_API_KEY');

const CALLABLE_OPTIONS = { region: FUNCTIONS_REGION, maxInstances: 10 };

initializeApp();

export const deleteAccount = onCall({ ...CALLABLE_OPTIONS, timeoutSeconds: 540, memory: '512MiB' }, async (request) => {
  if (!request.auth) throw new HttpsError('unauthenticated', 'deleteAccount requires an ID token');
  await deleteUserAccount(request.auth.uid, Date.now());
});

export const generateBriefing = onCall({ ...CALLABLE_OPTIONS, secrets: [modelApiKey] }, (request) =>
  handleBriefingRequest(request.data, {
    model: { baseUrl: modelBaseUrl.value(), name: modelName.value(), apiKey: modelApiKey.value() },
    addressHash: hashClientAddress(request.rawRequest.header('x-forwarded-for') ?? '', modelApiKey.value()),
    nowMs: Date.now(),
  }),
);
