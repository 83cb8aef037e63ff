import { io } from 'socket.io-client';
import { endSession } from '../stores/sessionStore';
import { getApiUrl, REQUEST_TIMEOUT_MS } from './client';

export function openSocket(token) {
  const socket = io(getApiUrl(), {
    auth: { token },
    transports: ['websocket'],
    timeout: REQUEST_TIMEOUT_MS,
    forceNew: true,
  });
  // The client does not reconnect after a server disconnect; the new handshake rechecks the session.
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', error => {
    if (error.data?.code === 'unauthenticated') endSession();
  });
  return socket;
}
