import type { Socket, SocketHandlers } from '../../apps/mobile/src/platform/types';
import type { FakeSession, FakeState, ServerEvent } from './state';

const NORMAL_CLOSE_CODE = 1000;
const ABNORMAL_CLOSE_CODE = 1006;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export function openFakeSocket(
  state: FakeState,
  handlers: SocketHandlers,
  isReachable: () => boolean,
): Socket {
  let session: FakeSession | undefined;
  let isClosed = false;

  function closeSocket(code: number): void {
    if (!isClosed) {
      isClosed = true;
      state.listeners.delete(forwardEvent);
      setTimeout(() => handlers.onClose(code));
    }
  }

  function sendMessage(message: object): void {
    setTimeout(() => handlers.onMessage(JSON.stringify(message)));
  }

  function forwardEvent(event: ServerEvent): void {
    if (!isReachable()) {
      closeSocket(ABNORMAL_CLOSE_CODE);
    } else if (!session || !state.sessions.has(session)) {
      closeSocket(UNAUTHORIZED_CLOSE_CODE);
    } else if (event.type === 'placesChanged' || event.type === 'reviewsChanged') {
      sendMessage(event);
    } else if (event.type === 'listsChanged' && event.userId === session.userId) {
      sendMessage({ type: event.type });
    }
  }

  setTimeout(() => {
    if (!isReachable()) {
      closeSocket(ABNORMAL_CLOSE_CODE);
    } else if (!isClosed) {
      handlers.onOpen();
    }
  });

  return {
    close: () => closeSocket(NORMAL_CLOSE_CODE),

    send(message) {
      session = state.findSession(JSON.parse(message).sessionToken);
      if (session) {
        state.listeners.add(forwardEvent);
        sendMessage({ type: 'ready' });
      } else {
        closeSocket(UNAUTHORIZED_CLOSE_CODE);
      }
    },
  };
}
