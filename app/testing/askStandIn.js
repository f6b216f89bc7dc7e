import { FREE_QUESTIONS_PER_MONTH } from '@dog-app/domain/ask/schemas';
import { AxiosError } from 'axios';

import { client } from '../src/api/client';
import { resetServer, server } from './serverStandIn';

// Ask in memory, in front of the account stand-in: a fixed answer, a 402 after three, and a timeout
// on demand.

export const FIXED_ANSWER = 'A fixed answer from the stand-in.';

/** `received` lists each `{ body, key }`. Set `fault` to 'timeout' or 'offline'. */
export const askServer = {};

function answer({ url, data, headers }, email) {
  const key = headers.get('Idempotency-Key');
  const counted = askServer.keysByEmail.get(email) ?? new Set();
  const isPaid = server.receipts.has(email);
  const remaining = () => (isPaid ? null : FREE_QUESTIONS_PER_MONTH - counted.size);
  if (url === '/ask/remaining') return { status: 200, data: { remaining: remaining() } };

  askServer.received.push({ body: JSON.parse(data), key });
  if (askServer.fault === 'timeout') throw new AxiosError('Timeout', AxiosError.ETIMEDOUT);
  if (remaining() === 0 && !counted.has(key)) return { status: 402 };
  if (!isPaid) askServer.keysByEmail.set(email, counted.add(key));
  return { status: 200, data: { answer: FIXED_ANSWER, remaining: remaining() } };
}

/** Starts both stand-ins afresh. */
export function resetAskServer() {
  resetServer();
  Object.assign(askServer, { received: [], keysByEmail: new Map(), fault: null });
  const otherRoutes = client.defaults.adapter;

  client.defaults.adapter = async (config) => {
    const email = server.tokens.get(config.headers.get('Authorization')?.replace('Bearer ', ''));
    if (!email || !config.url.startsWith('/ask')) return otherRoutes(config);
    if (askServer.fault === 'offline') throw new AxiosError('Offline', AxiosError.ERR_NETWORK);
    const response = answer(config, email);
    if (response.status === 200) return response;
    throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
  };
}
