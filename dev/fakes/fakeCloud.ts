import type { Cloud } from '@niyam/app/services/cloud';
import type { BriefingRequest, BriefingResponse } from '@niyam/core/insights/briefingProtocol';

import { briefingRequestSchema } from '@niyam/core/insights/briefingProtocol';

export interface FakeCloud extends Cloud {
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
  const fake: FakeCloud = {
    briefingRequests: [],
    getBriefingResponse: () => Promise.resolve(BRIEFING_RESPONSE),
    async generateBriefing(request) {
      fake.briefingRequests.push(briefingRequestSchema.parse(request));
      return fake.getBriefingResponse();
    },
  };
  return fake;
}
