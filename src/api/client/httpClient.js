import { create as createAxios } from 'axios';
import {
  requestHealthCheck,
  setServerStatus,
} from '../../stores/connectivityStore';
import { expireSession, useSessionStore } from '../../stores/sessionStore';

export const REQUEST_TIMEOUT_MS = 15_000;
// For a request whose duration grows with the number of members.
export const BULK_REQUEST_TIMEOUT_MS = 60_000;
// The statuses of a reverse proxy while the server is down.
const PROXY_ERROR_STATUSES = [502, 503, 504];

const RETRYABLE_STATUSES = [408, 429];

const client = createAxios();

/** Has the fields of ErrorResponse, and `status`. It holds no request data, so that a crash report cannot carry a token. */
export class ApiError extends Error {
  constructor({ message, ...fields }) {
    super(message);
    Object.assign(this, { name: 'ApiError', fieldErrors: [], ...fields });
  }
}

export const NOT_FOUND_ERROR = { code: 'not_found', status: 404 };

export function isNotFound(error) {
  return error?.status === NOT_FOUND_ERROR.status;
}

export function isForbidden(error) {
  return error.status === 403;
}

/** True if sending the same request again cannot succeed. */
export function isRefused(error) {
  return error.status < 500 && !RETRYABLE_STATUSES.includes(error.status);
}

export function setApiUrl(apiUrl) {
  client.defaults.baseURL = apiUrl;
}

export function getApiUrl() {
  return client.defaults.baseURL;
}

function buildAuthHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Returns `{ uri, headers }` for a native module that fetches an authenticated path itself. */
export function buildFileSource(path, params) {
  return {
    uri: client.getUri({ url: path, params }),
    headers: buildAuthHeaders(useSessionStore.getState().token),
  };
}

/**
 * Sends an axios request in the current session, and resolves to the response body. Rejects with an
 * ApiError. The end of the session aborts it, so that its response never reaches the next member.
 */
export async function sendRequest(config) {
  const { token, abortController } = useSessionStore.getState();
  const { signal } = abortController;
  const headers = { ...buildAuthHeaders(token), ...config.headers };
  try {
    return await sendAnonymousRequest({ ...config, headers, signal });
  } catch (error) {
    if (error.code === 'unauthenticated') expireSession();
    throw error;
  }
}

/** Sends `config` as it is, aborts after `timeoutMs`, and records the outcome in the connectivity store. */
export async function sendAnonymousRequest({
  timeoutMs = REQUEST_TIMEOUT_MS,
  ...config
}) {
  // Android reports the expiry of axios's `timeout` as a network error.
  const timeout = AbortSignal.timeout(timeoutMs);
  const signal = AbortSignal.any([timeout, config.signal].filter(Boolean));
  try {
    const response = await client.request({ ...config, signal });
    setServerStatus('reachable');
    return response.data;
  } catch ({ message, response }) {
    if (config.signal?.aborted)
      throw new ApiError({ code: 'aborted', message });
    const code = timeout.aborted ? 'timeout' : getErrorCode(response);
    if (code === 'timeout') requestHealthCheck();
    if (code === 'unreachable') setServerStatus('unreachable');
    throw new ApiError({
      message,
      status: response?.status,
      ...response?.data,
      code,
    });
  }
}

function getErrorCode(response) {
  if (response?.data?.code) return response.data.code;
  return !response || PROXY_ERROR_STATUSES.includes(response.status)
    ? 'unreachable'
    : 'server_error';
}
