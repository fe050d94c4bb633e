import type { Cloud } from '@niyam/app/services/cloud';
import type { BriefingRequest, BriefingResponse } from '@niyam/core/insights/briefingProtocol';
import type { FaultyCloud } from '@niyam/core/testing/faultyCloud';
import type { MemoryCloud } from '@niyam/core/testing/memoryCloud';

import { briefingRequestSchema } from '@niyam/core/insights/briefingProtocol';
import { createFaultyCloud } from '@niyam/core/testing/faultyCloud';
import { createMemoryCloud } from '@niyam/core/testing/memoryCloud';

export interface FakeCloud extends Cloud, FaultyCloud {
  /** Calls on it stand for another device: they are not logged and meet no fault. */
  server: MemoryCloud;
  briefingRequests: BriefingRequest[];
  /** A test replaces it to change the response, or to reject with a BriefingError. */
  getBriefingResponse: () => Promise<BriefingResponse>;
}

const BRIEFING_RESPONSE: BriefingResponse = {
  summary: 'A steady day within your rules.',
  strengths: ['You kept to your trade limit.'],
  leaks: ['Charges took a share of your profit.'],
  tips: ['Write down your stop-loss before each entry.'],
  remainingCount: 4,
};

export function createFakeCloud(): FakeCloud {
  const server = createMemoryCloud();
  const fake: FakeCloud = {
    ...createFaultyCloud(server),
    server,
    briefingRequests: [],
    getBriefingResponse: () => Promise.resolve(BRIEFING_RESPONSE),
    async generateBriefing(request) {
      fake.briefingRequests.push(briefingRequestSchema.parse(request));
      return fake.getBriefingResponse();
    },
  };
  return fake;
}
