import type { Socket, SocketHandlers } from './types';

const ABNORMAL_CLOSE_CODE = 1006;

export function openWebSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onMessage(String(event.data));
  socket.onclose = (event) => handlers.onClose(event.code ?? ABNORMAL_CLOSE_CODE);

  return socket;
}
