import { EventEmitter } from 'node:events';

/** The part of a socket.io-client Socket that the app uses. `emit` plays an event from the server. */
export class FakeSocket extends EventEmitter {
  active = false;
  connect = jest.fn();
  emitWithAck = jest.fn(async () => ({}));

  timeout() {
    return this;
  }

  disconnect() {
    this.emit('disconnect', 'io client disconnect');
  }
}
