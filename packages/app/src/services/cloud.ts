import type { BriefingRequest, BriefingResponse } from '@niyam/core/insights/briefingProtocol';

export interface Cloud {
  /** Resolves to a validated response, or rejects with a BriefingError within BRIEFING_TIMEOUT_MS. */
  generateBriefing: (request: BriefingRequest) => Promise<BriefingResponse>;
}
