import { API_URL } from './config';
import type { EntityChange } from './invalidation';

const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface ChangeSocketListeners {
  onOpen: () => void;
  onChange: (change: EntityChange) => void;
  onClose: () => void;
}

/** `random`, from 0 to 1, spreads the reconnections of all clients after a server restart. */
export function getReconnectDelayMs(failureCount: number, random: number): number {
  const backoffMs = Math.min(
    INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return (backoffMs * (1 + random)) / 2;
}

/** Keeps the server's change feed open until the returned function is called. */
export function openChangeSocket(listeners: ChangeSocketListeners): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    socket = new WebSocket(`${API_URL.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => {
      failureCount = 0;
      listeners.onOpen();
    };
    socket.onmessage = event => listeners.onChange(JSON.parse(event.data));
    socket.onclose = () => {
      reconnectTimer = setTimeout(connect, getReconnectDelayMs(failureCount++, Math.random()));
      listeners.onClose();
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
