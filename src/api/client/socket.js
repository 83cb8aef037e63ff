import { io } from 'socket.io-client';
import { requestHealthCheck } from '../../stores/connectivityStore';
import { expireSession } from '../../stores/sessionStore';
import { useSocketStore } from '../../stores/socketStore';
import { ApiError, REQUEST_TIMEOUT_MS, getApiUrl } from './httpClient';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Opens a socket that reconnects until its session is revoked or `closeSocket` is called. */
export function openSocket(token) {
  const socket = io(getApiUrl(), {
    auth: { token },
    transports: ['websocket'],
    timeout: REQUEST_TIMEOUT_MS,
    forceNew: true,
  });
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer;

  socket.on('connect', () => {
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    useSocketStore.setState({ connectedSocket: socket, refusalCode: null });
  });
  socket.on('disconnect', reason => {
    useSocketStore.setState({ connectedSocket: null });
    // The library does not reconnect after a server disconnect; the new handshake rechecks the session.
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', error => {
    if (error.data?.code === 'unauthenticated') {
      expireSession();
      return;
    }
    useSocketStore.setState({ refusalCode: error.data?.code ?? null });
    requestHealthCheck();
    if (!socket.active) {
      // The library retries a transport failure, but not a refused handshake.
      retryTimer = setTimeout(() => socket.connect(), retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  });

  function closeSocket() {
    clearTimeout(retryTimer);
    socket.disconnect();
    useSocketStore.setState({ refusalCode: null });
  }

  return { socket, closeSocket };
}

/** Resolves to the event's acknowledgement, or rejects with an ApiError. Never buffers the event. */
export async function emitEvent(eventName, payload) {
  const { connectedSocket } = useSocketStore.getState();
  if (!connectedSocket)
    throw new ApiError({
      code: 'unreachable',
      message: `Cannot emit ${eventName} while the socket is disconnected`,
    });
  const acknowledgement = await connectedSocket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch(({ message }) => ({ code: 'unreachable', message }));
  if (acknowledgement.code === 'unauthenticated') expireSession();
  if (acknowledgement.code) throw new ApiError(acknowledgement);
  return acknowledgement;
}
