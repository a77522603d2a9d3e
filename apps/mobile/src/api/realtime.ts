import type { Network, Socket, Unsubscribe } from '../platform/types';
import * as v from '../treeShaken/valibot';

// OpenAPI cannot describe WebSocket messages, so they are declared and validated here.
const eventSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({ type: v.picklist(['ready', 'placesChanged', 'listsChanged']) }),
    v.object({ type: v.literal('reviewsChanged'), placeId: v.string() }),
  ]),
);

export type RealtimeEvent = v.InferOutput<typeof eventSchema>;

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

interface RealtimeOptions {
  apiUrl: string;
  openSocket: Network['openSocket'];
  getSessionToken(): string;
  /** Called when the server rejects `sessionToken`, before the next connection attempt. */
  onUnauthorized(sessionToken: string): void;
  onEvent(event: RealtimeEvent): void;
}

/** Keeps a connection to /realtime open, with jittered backoff, until it is unsubscribed. */
export function connectRealtime(options: RealtimeOptions): Unsubscribe {
  const url = `${options.apiUrl.replace(/^http/, 'ws')}/realtime`;
  let socket: Socket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = MIN_BACKOFF_MS;
  let isStopped = false;

  function handleMessage(message: string): void {
    const event = v.safeParse(eventSchema, message);

    // A newer server can send event types that this release does not know.
    if (event.success && !isStopped) {
      backoffMs = MIN_BACKOFF_MS;
      options.onEvent(event.output);
    }
  }

  function connect(): void {
    const sessionToken = options.getSessionToken();

    socket = options.openSocket(url, {
      onOpen: () => socket.send(JSON.stringify({ sessionToken })),
      onMessage: handleMessage,
      onClose(code) {
        if (isStopped) {
          return;
        }
        if (code === UNAUTHORIZED_CLOSE_CODE) {
          options.onUnauthorized(sessionToken);
        }
        reconnectTimer = setTimeout(connect, backoffMs * (0.5 + Math.random() / 2));
        backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
      },
    });
  }

  connect();

  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
