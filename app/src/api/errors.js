import axios from 'axios';

const SENTENCES = {
  cancelled: 'Cancelled.',
  offline: 'You’re offline, or the server can’t be reached.',
  timeout: 'The server took too long to answer.',
  cutOff: 'The connection was cut off before the download finished.',
  server: 'The server had a problem.',
  noServer: 'This build of the app was made without a server address.',
  signedOut: 'Your sign-in has expired. Sign in again to continue.',
  limit: 'You have used this month’s free questions.',
  notFound: 'The server has nothing at that address.',
  conflict: 'Your account has a backup that this device has not seen.',
  tooLarge: 'That is more than the server accepts.',
  refused: 'The server refused the request.',
};

const STATUS_CODES = { 402: 'limit', 404: 'notFound', 412: 'conflict', 413: 'tooLarge' };

/** A failed call. `code` is a key of SENTENCES, and `message` is for the user. */
export class ApiError extends Error {
  constructor(code, message = SENTENCES[code]) {
    super(message);
    this.code = code;
  }
}

export function toApiError(error, { hadToken }) {
  if (axios.isCancel(error)) return new ApiError('cancelled');
  if (error.code === 'ETIMEDOUT') return new ApiError('timeout');
  if (!error.response?.status) return new ApiError('offline');

  const { status, data } = error.response;
  if (status >= 500) return new ApiError('server');
  if (status === 401 && hadToken) return new ApiError('signedOut');
  if (STATUS_CODES[status]) return new ApiError(STATUS_CODES[status]);
  return new ApiError('refused', typeof data?.detail === 'string' ? data.detail : undefined);
}
