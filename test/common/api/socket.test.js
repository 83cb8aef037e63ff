import { io } from 'socket.io-client';
import { emitEvent, openSocket } from '../../../src/api/client/socket';
import {
  startSession,
  useSessionStore,
} from '../../../src/stores/sessionStore';
import { useSocketStore } from '../../../src/stores/socketStore';
import { FakeSocket } from '../../fakes/FakeSocket';

let socket;
let closeSocket;

beforeEach(() => {
  io.mockReturnValue(new FakeSocket());
  startSession({ token: 'token-1', memberId: 'member-1' });
  ({ socket, closeSocket } = openSocket('token-1'));
});

afterEach(() => closeSocket());

it.each([{ data: { code: 'server_error' } }, { message: 'Unable to connect' }])(
  'reconnects after the refusal %j',
  refusal => {
    socket.emit('connect_error', refusal);

    jest.advanceTimersByTime(1000);

    expect(socket.connect).toHaveBeenCalledTimes(1);
  },
);

it('keeps the session and retries at the socket limit', () => {
  socket.emit('connect_error', { data: { code: 'too_many_sockets' } });
  expect(useSocketStore.getState().refusalCode).toBe('too_many_sockets');

  jest.advanceTimersByTime(1000);

  expect(useSessionStore.getState().status).toBe('signedIn');
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it('waits longer after a second refusal', () => {
  socket.emit('connect_error', {});
  jest.advanceTimersByTime(1000);

  socket.emit('connect_error', {});
  jest.advanceTimersByTime(1999);

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it('signs out without reconnecting when the session is revoked', () => {
  socket.emit('connect_error', { data: { code: 'unauthenticated' } });
  jest.runAllTimers();

  expect(useSessionStore.getState().status).toBe('signedOut');
  expect(socket.connect).not.toHaveBeenCalled();
});

it('reconnects after a server disconnect', () => {
  socket.emit('disconnect', 'io server disconnect');

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it('does not reconnect once closed', () => {
  socket.emit('connect_error', {});

  closeSocket();
  jest.runAllTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});

it('rejects an event while disconnected instead of buffering it', async () => {
  await expect(emitEvent('message:send', {})).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(socket.emitWithAck).not.toHaveBeenCalled();
});
