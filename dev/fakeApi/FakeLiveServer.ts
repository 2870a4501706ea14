import type {LiveCommand, LiveEvent} from '../../src/api/generated';
import type {OpenSocket, SocketListener} from '../../src/live/socket';

/** The server's end of `/events`. A socket stays connecting until `accept`, and hears only what `publish` sends. */
export class FakeLiveServer {
  /** Every command that reached the server, oldest first. */
  readonly commands: LiveCommand[] = [];
  private listeners = new Set<SocketListener>();

  readonly openSocket: OpenSocket = (_apiUrl, listener) => {
    this.listeners.add(listener);
    return {
      send: command => this.commands.push(command),
      close: () => this.listeners.delete(listener),
    };
  };

  get socketCount() {
    return this.listeners.size;
  }

  accept() {
    this.listeners.forEach(listener => listener.onOpen());
  }

  publish(topic: LiveEvent['topic']) {
    this.listeners.forEach(listener => listener.onEvent({topic}));
  }

  disconnect(code?: number) {
    const listeners = [...this.listeners];
    this.listeners.clear();
    listeners.forEach(listener => listener.onClose(code));
  }
}
