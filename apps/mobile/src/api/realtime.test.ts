import type { SocketHandlers } from '../platform/types';
import { connectRealtime } from './realtime';

function setUpConnection() {
  const sockets: (SocketHandlers & { url: string; send: jest.Mock; close: jest.Mock })[] = [];
  const onEvent = jest.fn();
  const onUnauthorized = jest.fn();

  const disconnect = connectRealtime({
    apiUrl: 'https://api.smultron.test',
    getSessionToken: () => 'token',
    onEvent,
    onUnauthorized,
    openSocket(url, handlers) {
      const socket = { ...handlers, url, send: jest.fn(), close: jest.fn() };
      sockets.push(socket);
      return socket;
    },
  });

  return { sockets, onEvent, onUnauthorized, disconnect };
}

function measureReconnectDelayMs(socket: SocketHandlers) {
  const closedAt = Date.now();
  socket.onClose(1006);
  jest.advanceTimersToNextTimer();

  return Date.now() - closedAt;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('connectRealtime', () => {
  it('sends the token as the first message and not in the URL', () => {
    const { sockets } = setUpConnection();

    sockets[0].onOpen();

    expect(sockets[0].url).toBe('wss://api.smultron.test/realtime');
    expect(sockets[0].send).toHaveBeenCalledWith('{"sessionToken":"token"}');
  });

  it('ignores unknown and malformed messages', () => {
    const { sockets, onEvent } = setUpConnection();

    ['{"type":"weatherChanged"}', '<html>', '{"type":"ready"}'].forEach(sockets[0].onMessage);

    expect(onEvent.mock.calls).toEqual([[{ type: 'ready' }]]);
  });

  it('doubles the delay after each failure, up to a minute', () => {
    jest.spyOn(Math, 'random').mockReturnValue(1);
    const { sockets } = setUpConnection();

    const delaysMs = Array.from({ length: 8 }, () => measureReconnectDelayMs(sockets.at(-1)!));

    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
  });

  it('shortens the delay by up to half at random', () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const { sockets } = setUpConnection();

    expect(measureReconnectDelayMs(sockets[0])).toBe(500);
  });

  it('reports a rejected token', () => {
    const { sockets, onUnauthorized } = setUpConnection();

    sockets[0].onClose(4401);

    expect(onUnauthorized).toHaveBeenCalledWith('token');
  });

  it('does not reconnect after it is disconnected', () => {
    const { sockets, disconnect } = setUpConnection();

    disconnect();
    sockets[0].onClose(1000);
    jest.runAllTimers();

    expect(sockets).toHaveLength(1);
  });
});
