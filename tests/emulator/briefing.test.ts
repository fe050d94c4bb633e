import { getFirestore } from 'firebase-admin/firestore';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import { createId } from '@niyam/core/records/fields';
import { buildBriefingRequest } from '@niyam/core/testing/briefingBuilders';
import { parseIstTime } from '@niyam/core/testing/time';
import { initializeAdminApp } from '@niyam/dev/emulators/adminApp';
import { createNodeCloud, createUniqueCredentials } from '@niyam/dev/emulators/nodeCloud';

import { handleBriefingRequest } from '../../packages/functions/src/briefingHandler';
import { acquireQuotaSlot, consumeSharedQuota } from '../../packages/functions/src/briefingQuota';

const cloud = createNodeCloud();

beforeAll(initializeAdminApp);
afterEach(() => void vi.restoreAllMocks().useRealTimers());

describe('generateBriefing', () => {
  it('returns the model’s briefing and the generations left', async () => {
    expect(await cloud.generateBriefing(buildBriefingRequest())).toEqual({
      summary: 'Your net P&L for the day is +₹4,286. This text comes from the stand-in model.',
      strengths: ['You win 64% of your Breakout trades.'],
      leaks: ['Charges took ₹180.'],
      tips: ['Write down your stop-loss before each entry.'],
      remainingCount: 4,
    });
  });

  it.each([
    ['model-refusal', 'refused'],
    ['model-overloaded', 'refused'],
    ['model-prose', 'invalidReply'],
    ['model-wrong-shape', 'invalidReply'],
  ])('reports %s as %s', async (tag, reason) => {
    await expect(cloud.generateBriefing(buildBriefingRequest(tag))).rejects.toMatchObject({
      reason,
      cause: { code: 'functions/unavailable' },
    });
  });

  it('refuses the sixth call of a day', async () => {
    const request = buildBriefingRequest();
    for (let callCount = 0; callCount < 5; callCount++) await cloud.generateBriefing(request);

    await expect(cloud.generateBriefing(request)).rejects.toMatchObject({ reason: 'dailyLimit' });
  });

  it('counts by the server’s date, not the request’s', async () => {
    const request = buildBriefingRequest();
    await cloud.generateBriefing(request);

    expect(await cloud.generateBriefing({ ...request, date: '2027-01-20' })).toMatchObject({ remainingCount: 3 });
  });

  it('does not count a failed generation', async () => {
    const request = buildBriefingRequest('model-refusal');
    await Promise.allSettled([cloud.generateBriefing(request)]);

    expect(await cloud.generateBriefing({ ...request, topTags: [] })).toMatchObject({ remainingCount: 4 });
  });

  it('refuses a request with a field outside the aggregates', async () => {
    const request = { ...buildBriefingRequest(), notes: 'private' };

    await expect(cloud.generateBriefing(request)).rejects.toMatchObject({
      cause: { code: 'functions/invalid-argument' },
    });
  });

  it('refuses when no model is configured', async () => {
    const context = { model: { baseUrl: '', name: '', apiKey: '' }, addressHash: createId(), nowMs: Date.now() };
    const fetchSpy = vi.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));

    await expect(handleBriefingRequest(buildBriefingRequest(), context)).rejects.toMatchObject({ details: 'refused' });
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('sends no ID token for a signed-in user', async () => {
    const signedInCloud = createNodeCloud();
    await signedInCloud.createAccount(createUniqueCredentials());
    const fetchSpy = vi.spyOn(globalThis, 'fetch');
    await signedInCloud.generateBriefing(buildBriefingRequest());

    expect(fetchSpy.mock.calls.map(([, options]) => options?.headers)).toEqual([
      { 'Content-Type': 'application/json' },
    ]);
  });

  it('reports a failed fetch as offline', async () => {
    vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

    await expect(cloud.generateBriefing(buildBriefingRequest())).rejects.toMatchObject({ reason: 'offline' });
  });

  it('times out after 20 seconds without an answer', async () => {
    vi.useFakeTimers();
    vi.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => undefined));
    const outcome = cloud.generateBriefing(buildBriefingRequest()).catch((error: unknown) => error);
    await vi.advanceTimersByTimeAsync(20_000);

    expect(await outcome).toMatchObject({ reason: 'timeout' });
  });
});

describe('the briefing quota', () => {
  it('admits 5 of 20 concurrent requests', async () => {
    const installationId = createId();
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () => acquireQuotaSlot(installationId, parseIstTime('15:00'))),
    );

    expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(5);
  });

  it('starts again at midnight IST', async () => {
    const installationId = createId();
    await acquireQuotaSlot(installationId, parseIstTime('2027-01-19 23:59'));

    expect(await acquireQuotaSlot(installationId, parseIstTime('2027-01-20 00:00'))).toMatchObject({
      remainingCount: 4,
    });
  });

  it.each([
    { counter: 'address_hash', date: '2020-01-01', limit: 500 },
    { counter: 'global', date: '2020-01-02', limit: 20_000 },
  ])('stops the $counter counter after $limit calls in a day', async ({ counter, date, limit }) => {
    const nowMs = parseIstTime(`${date} 15:00`);
    await getFirestore()
      .doc(`aiUsage/${counter}_${date}`)
      .set({ count: limit - 1 });
    await consumeSharedQuota('hash', nowMs);

    await expect(consumeSharedQuota('hash', nowMs)).rejects.toMatchObject({ reason: 'refused' });
  });
});
