import { EventEmitter } from 'node:events';

/** The part of a socket.io-client Socket that the app uses. `emit` plays an event from the server. */
export class FakeSocket extends EventEmitter {
  active = false;
  connect = jest.fn();
  emitWithAck = jest.fn(async () => ({}));

  #anyListeners = [];

  onAny(listener) {
    this.#anyListeners.push(listener);
  }

  emit(eventName, payload) {
    if (eventName.includes(':'))
      this.#anyListeners.forEach(listener => listener(eventName, payload));
    return super.emit(eventName, payload);
  }

  timeout() {
    return this;
  }

  disconnect() {
    this.emit('disconnect', 'io client disconnect');
  }
}
