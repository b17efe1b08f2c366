import { zError } from './generated/zod.gen.js';

/** A failed request. `code` is the server's, or `offline` or `unreachable` when no reply came. */
export class ApiError extends Error {
  constructor({ code, message, status }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

/** @param {unknown} body The parsed reply. A proxy in front of the server may send any body. */
export function createResponseError(status, body) {
  const { code, message } = zError.safeParse(body).data ?? {
    code: status === 413 ? 'requestTooLarge' : 'unavailable',
    message: `Request failed with status ${status}`,
  };
  return new ApiError({ code, message, status });
}

export const createNetworkError = (cause) =>
  new ApiError({ code: 'unreachable', message: cause.message });

export const createOfflineError = () =>
  new ApiError({ code: 'offline', message: 'The device has no network connection' });

/** Rethrows the rejection of a transport call as an ApiError. */
export function throwNetworkError(cause) {
  throw createNetworkError(cause);
}

/** Reports whether repeating the request later may succeed. */
export function isTransientError(error) {
  return error instanceof ApiError && (!error.status || error.status >= 500);
}
