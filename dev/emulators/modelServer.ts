/** A stand-in chat-completions endpoint. It fills a template from the prompt's data and runs no model. */
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const API_KEY = 'stand-in-key';

interface PromptData {
  dailyStats: { tradeCount: number; netPnl: string; charges: string };
  topTags: { tag: string; winRate: string }[];
}

interface Reply {
  status: number;
  body: object;
}

export interface ModelServer {
  baseUrl: string;
  apiKey: string;
  close: () => void;
}

function buildCompletion(content: string | null, refusal: string | null = null): Reply {
  const choice = { index: 0, finish_reason: 'stop', message: { role: 'assistant', content, refusal } };
  return { status: 200, body: { id: 'stand-in', object: 'chat.completion', choices: [choice] } };
}

function buildError(status: number, message: string): Reply {
  return { status, body: { error: { message } } };
}

/** A top tag with one of these names selects a failure. */
const FAILURES_BY_TAG = new Map([
  ['model-refusal', buildCompletion(null, 'I cannot help with that.')],
  ['model-prose', buildCompletion('Here is your briefing!')],
  ['model-wrong-shape', buildCompletion('{"summary": 7}')],
  ['model-overloaded', buildError(503, 'The model is overloaded')],
]);

function buildBriefing({ dailyStats, topTags }: PromptData): object {
  return {
    summary: `Your net P&L for the day is ${dailyStats.netPnl}. This text comes from the stand-in model.`,
    strengths: topTags.slice(0, 1).map(({ tag, winRate }) => `You win ${winRate} of your ${tag} trades.`),
    leaks: dailyStats.tradeCount > 0 ? [`Charges took ${dailyStats.charges}.`] : [],
    tips: ['Write down your stop-loss before each entry.'],
  };
}

async function handleRequest(request: IncomingMessage): Promise<Reply> {
  if (request.url !== '/v1/chat/completions') return buildError(404, `Unknown path "${request.url}"`);
  if (request.headers.authorization !== `Bearer ${API_KEY}`) return buildError(401, 'Invalid API key');
  const { messages } = (await json(request)) as { messages: { content: string }[] };
  const data = JSON.parse(messages.at(-1)!.content) as PromptData;
  const failure = data.topTags.map(({ tag }) => FAILURES_BY_TAG.get(tag)).find(Boolean);
  return failure ?? buildCompletion(JSON.stringify(buildBriefing(data)));
}

/** Listens on a free loopback port. */
export async function startModelServer(): Promise<ModelServer> {
  const server = createServer((request, response) => {
    void handleRequest(request)
      .catch((error: unknown) => buildError(400, String(error)))
      .then(({ status, body }) =>
        response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body)),
      );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { baseUrl: `http://127.0.0.1:${port}/v1`, apiKey: API_KEY, close: () => server.close().closeAllConnections() };
}
