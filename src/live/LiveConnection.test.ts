import {FakeLiveServer} from '../../dev/fakeApi/FakeLiveServer';
import {LiveConnection, userTopics} from './LiveConnection';

function connect(token: string | null = 'token') {
  const server = new FakeLiveServer();
  const onStale = jest.fn();
  const connection = new LiveConnection({
    token,
    onStale,
    openSocket: listener => server.openSocket('', listener),
  });
  return {server, connection, onStale};
}

function measureRetryDelayMs(server: FakeLiveServer) {
  const disconnectedAt = Date.now();
  server.disconnect();
  jest.advanceTimersToNextTimer();
  return Date.now() - disconnectedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends the token in a command once the socket opens', () => {
  const {server} = connect();

  server.accept();

  expect(server.commands).toEqual([{type: 'authenticate', token: 'token'}]);
});

test('reports what each subscription may have missed when it takes effect', () => {
  const {server, connection, onStale} = connect();
  connection.watchSlots(['p1']);
  server.accept();

  server.publish('ready');
  server.publish('ready');

  expect(onStale.mock.calls).toEqual([[userTopics], [['slots']]]);
});

test('doubles the retry delay up to a limit', () => {
  const {server} = connect();

  const delaysMs = Array.from({length: 7}, () => measureRetryDelayMs(server));

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('resets the retry delay after the server answers', () => {
  const {server} = connect();
  measureRetryDelayMs(server);
  server.accept();

  server.publish('ready');

  expect(measureRetryDelayMs(server)).toBe(500);
});

test('watches the same slots after a reconnect', () => {
  const {server, connection} = connect(null);
  server.accept();
  connection.watchSlots(['p1']);

  measureRetryDelayMs(server);
  server.accept();

  const command = {type: 'watchSlots', providerIds: ['p1']};
  expect(server.commands).toEqual([command, command]);
});

test('reloads the account only when the token is refused twice', () => {
  const {server, onStale} = connect();
  server.disconnect(4401);
  expect(onStale).not.toHaveBeenCalled();
  jest.advanceTimersToNextTimer();

  server.disconnect(4401);

  expect(onStale).toHaveBeenCalledWith(['account']);
});

test('does not reconnect after close', () => {
  const {server, connection} = connect();
  server.disconnect();

  connection.close();
  jest.runAllTimers();

  expect(server.socketCount).toBe(0);
});
