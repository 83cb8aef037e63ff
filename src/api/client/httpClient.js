import { create as createAxios } from 'axios';
import {
  requestHealthCheck,
  useConnectivityStore,
} from '../../stores/connectivityStore';
import { endSession, useSessionStore } from '../../stores/sessionStore';

export const REQUEST_TIMEOUT_MS = 15_000;
// What a reverse proxy answers while the server is down.
const PROXY_ERROR_STATUSES = [502, 503, 504];

const client = createAxios();

/** Holds no request data, so that a crash report cannot carry a token. */
class ApiError extends Error {
  constructor(axiosError, hasTimedOut) {
    const { response } = axiosError;
    super(response?.data?.message ?? axiosError.message);
    this.name = 'ApiError';
    this.status = response?.status;
    this.code =
      response?.data?.code ?? getTransportErrorCode(response, hasTimedOut);
    this.fieldErrors = response?.data?.fieldErrors ?? [];
  }
}

function getTransportErrorCode(response, hasTimedOut) {
  if (hasTimedOut) return 'timeout';
  return !response || PROXY_ERROR_STATUSES.includes(response.status)
    ? 'unreachable'
    : 'server_error';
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
 * Sends an axios request and resolves to the response body. Rejects with an ApiError. If the session
 * changes first, it never settles, so that no callback shows one member's data to the next.
 */
export function sendRequest(config) {
  // A request with its own credentials is independent of the current session.
  if (config.headers?.Authorization) return fetchBody(config);
  const { token } = useSessionStore.getState();
  const isSessionCurrent = () => token === useSessionStore.getState().token;
  const headers = { ...buildAuthHeaders(token), ...config.headers };
  return new Promise((resolve, reject) => {
    fetchBody({ ...config, headers }).then(
      body => isSessionCurrent() && resolve(body),
      error => {
        if (!isSessionCurrent()) return;
        if (error.code === 'unauthenticated') endSession();
        reject(error);
      },
    );
  });
}

/** Applies the timeout, and records the outcome in the connectivity store. */
async function fetchBody(config) {
  // Android reports the expiry of axios's `timeout` as a network error.
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  try {
    const response = await client.request({ ...config, signal });
    useConnectivityStore.setState({
      isServerReachable: true,
      needsHealthCheck: false,
    });
    return response.data;
  } catch (axiosError) {
    const error = new ApiError(axiosError, signal.aborted);
    if (error.code === 'unreachable')
      useConnectivityStore.setState({ isServerReachable: false });
    if (error.code === 'timeout') requestHealthCheck();
    throw error;
  }
}
