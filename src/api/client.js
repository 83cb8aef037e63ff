import { create as createAxios } from 'axios';
import { useConnectivityStore } from '../stores/connectivityStore';
import { endSession, useSessionStore } from '../stores/sessionStore';

export const REQUEST_TIMEOUT_MS = 15_000;
// What a reverse proxy answers while the server is down.
const PROXY_ERROR_STATUSES = [502, 503, 504];

const client = createAxios({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/** Holds no request data, so that a crash report cannot carry a token. */
class ApiError extends Error {
  constructor(axiosError) {
    const { response } = axiosError;
    super(response?.data?.message ?? axiosError.message);
    this.name = 'ApiError';
    this.status = response?.status;
    this.code = response?.data?.code ?? getTransportErrorCode(axiosError);
    this.fieldErrors = response?.data?.fieldErrors ?? [];
  }
}

function getTransportErrorCode({ code, response }) {
  if (code === 'ETIMEDOUT') return 'timeout';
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

/** Sends an axios request and resolves to the response body. Rejects with an ApiError. */
export async function sendRequest(config) {
  const { token } = useSessionStore.getState();
  try {
    const response = await client.request({
      ...config,
      headers: { ...buildAuthHeaders(token), ...config.headers },
    });
    useConnectivityStore.setState({ isServerReachable: true });
    return response.data;
  } catch (axiosError) {
    const error = new ApiError(axiosError);
    if (error.code === 'unreachable')
      useConnectivityStore.setState({ isServerReachable: false });
    // A late 401 for an earlier session must not end the current one.
    if (
      error.code === 'unauthenticated' &&
      token === useSessionStore.getState().token
    )
      endSession();
    throw error;
  }
}
