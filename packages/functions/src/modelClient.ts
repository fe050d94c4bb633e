import type { BriefingRequest } from '@niyam/core/insights/briefingProtocol';
import type { BriefingContent } from '@niyam/core/insights/schema';

import { APIConnectionTimeoutError, OpenAI } from 'openai';

import { BRIEFING_TIMEOUT_MS, BriefingError } from '@niyam/core/insights/briefingProtocol';
import { briefingContentSchema } from '@niyam/core/insights/schema';

import { buildPromptMessages } from './briefingPrompt';

/** Leaves time for the quota writes and the response before the app's own timeout. */
const MODEL_TIMEOUT_MS = BRIEFING_TIMEOUT_MS - 4_000;

export interface ModelConfig {
  baseUrl: string;
  name: string;
  apiKey: string;
}

function parseCompletion(completion: OpenAI.ChatCompletion): BriefingContent {
  try {
    const { message, finish_reason: finishReason } = completion.choices[0]!;
    const isRefusal = Boolean(message.refusal) || finishReason === 'content_filter';
    if (!isRefusal) return briefingContentSchema.parse(JSON.parse(message.content ?? ''));
  } catch (error) {
    throw new BriefingError('invalidReply', error);
  }
  throw new BriefingError('refused', new Error('The model declined the prompt'));
}

/** Calls any chat-completions endpoint. Rejects with a BriefingError. */
export async function requestBriefingContent(model: ModelConfig, request: BriefingRequest): Promise<BriefingContent> {
  const client = new OpenAI({ baseURL: model.baseUrl, apiKey: model.apiKey, timeout: MODEL_TIMEOUT_MS, maxRetries: 0 });
  const completion = await client.chat.completions
    .create({
      model: model.name,
      messages: buildPromptMessages(request),
      response_format: { type: 'json_object' },
      max_completion_tokens: 2_000,
    })
    .catch((error: unknown) => {
      throw new BriefingError(error instanceof APIConnectionTimeoutError ? 'timeout' : 'refused', error);
    });
  return parseCompletion(completion);
}
