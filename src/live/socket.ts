import type {LiveCommand, LiveEvent} from '../api/generated';

export interface SocketListener {
  onOpen(): void;
  onEvent(event: LiveEvent): void;
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(command: LiveCommand): void;
  /** Ends the connection without calling the listener again. */
  close(): void;
}

export type OpenSocket = (apiUrl: string, listener: SocketListener) => Socket;

export const openWebSocket: OpenSocket = (apiUrl, listener) => {
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = ({data}) => listener.onEvent(JSON.parse(data));
  socket.onclose = ({code}) => listener.onClose(code);

  return {
    send: command => socket.send(JSON.stringify(command)),
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
};
