import axios from 'axios';
import * as v from 'valibot';

import { serverUrl } from '../config/server';
import { ApiError, toApiError } from './errors';

export const client = axios.create({
  baseURL: serverUrl,
  timeout: 20_000,
  transitional: { clarifyTimeoutError: true },
});

/** Sends an axios request as the holder of `token`. Every failure is an ApiError. */
export async function send({ token, headers, ...request }) {
  if (!client.defaults.baseURL) throw new ApiError('noServer');
  const authorization = token && { Authorization: `Bearer ${token}` };
  try {
    return await client.request({ ...request, headers: { ...headers, ...authorization } });
  } catch (error) {
    throw toApiError(error, { hadToken: Boolean(token) });
  }
}

/** The reply's body, which must have `fields`: a Wi-Fi sign-in page also answers 200. */
export async function fetchJson(fields, request) {
  const { success, output } = v.safeParse(v.object(fields), (await send(request)).data);
  if (!success) throw new ApiError('offline');
  return output;
}
