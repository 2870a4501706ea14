import type {LiveCommand, LiveEvent} from '../api/generated';
import type {Socket, SocketListener} from './socket';

export type Topic = Exclude<LiveEvent['topic'], 'ready'>;

export const userTopics: Topic[] = ['account', 'appointments', 'notifications'];

const firstRetryDelayMs = 1000;
const maxRetryDelayMs = 30_000;
const unauthorizedCloseCode = 4401;

/** Doubles with each failure. The random half keeps phones from reconnecting at once after a restart. */
function getRetryDelayMs(failureCount: number) {
  const delayMs = Math.min(
    firstRetryDelayMs * 2 ** failureCount,
    maxRetryDelayMs,
  );
  return (delayMs / 2) * (1 + Math.random());
}

interface LiveConnectionOptions {
  /** Null for a guest, who can only watch slots. */
  token: string | null;
  openSocket(listener: SocketListener): Socket;
  /** Reports the topics whose data has changed, or may have while there was no subscription. */
  onStale(topics: Topic[]): void;
}

/** A socket that reconnects and restores its subscriptions until `close`. */
export class LiveConnection {
  private socket: Socket;
  private isOpen = false;
  private watchedProviderIds: string[] = [];
  /** The topics of each command that awaits its `ready`, oldest first. */
  private pendingTopics: Topic[][] = [];
  private failureCount = 0;
  private retryTimeout?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: LiveConnectionOptions) {
    this.socket = this.connect();
  }

  watchSlots(providerIds: string[]) {
    this.watchedProviderIds = providerIds;
    if (this.isOpen) {
      this.sendWatchedProviderIds();
    }
  }

  close() {
    clearTimeout(this.retryTimeout);
    this.isOpen = false;
    this.socket.close();
  }

  private connect() {
    return this.options.openSocket({
      onOpen: () => this.handleOpen(),
      onEvent: event => this.handleEvent(event),
      onClose: code => this.handleClose(code),
    });
  }

  private handleOpen() {
    const {token} = this.options;
    this.isOpen = true;
    this.pendingTopics = [];
    if (token) {
      this.send({type: 'authenticate', token}, userTopics);
    }
    if (this.watchedProviderIds.length > 0) {
      this.sendWatchedProviderIds();
    }
  }

  private handleEvent({topic}: LiveEvent) {
    this.failureCount = 0;
    this.options.onStale(
      topic === 'ready' ? (this.pendingTopics.shift() ?? []) : [topic],
    );
  }

  private handleClose(code: number | undefined) {
    this.isOpen = false;
    // Reloading the account gets the 401 that opens Sign in. The first refusal
    // is not reported, because a sign-out in progress also causes it.
    if (code === unauthorizedCloseCode && this.failureCount > 0) {
      this.options.onStale(['account']);
    }
    this.retryTimeout = setTimeout(() => {
      this.socket = this.connect();
    }, getRetryDelayMs(this.failureCount));
    this.failureCount += 1;
  }

  private sendWatchedProviderIds() {
    const providerIds = this.watchedProviderIds;
    this.send(
      {type: 'watchSlots', providerIds},
      providerIds.length > 0 ? ['slots'] : [],
    );
  }

  private send(command: LiveCommand, topics: Topic[]) {
    this.pendingTopics.push(topics);
    this.socket.send(command);
  }
}
