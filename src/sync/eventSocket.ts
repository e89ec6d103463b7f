import {API_TIMEOUT_MS, type Credentials} from '@/api/requestSender';
import type {AuthMessage, ServerEvent} from '@/api/types';
import type {Socket, Transport} from '@/services/Transport';

const HEARTBEAT_INTERVAL_MS = 15_000;
/** Two missed heartbeats, plus a margin for the second one's latency. */
const IDLE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 2_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const INVALID_SESSION_CLOSE_CODE = 4401;

export interface EventSocket {
  /** Replaces any current connection, and reconnects until close is called. */
  open(): void;
  close(): void;
  /** Whether the server has accepted the token and is sending events. */
  isLive(): boolean;
}

interface EventSocketOptions {
  apiUrl: string;
  transport: Transport;
  credentials: Credentials;
  onEvent(event: ServerEvent): void;
  /** A live connection ended other than through open or close. */
  onConnectionLost(): void;
}

interface Connection {
  socket: Socket | null;
  isAuthenticated: boolean;
}

function parseEvent(data: string): ServerEvent | null {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/** Exponential, with jitter so that devices do not return together after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const limitMs = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return limitMs * (0.5 + Math.random() / 2);
}

export function createEventSocket({
  apiUrl,
  transport,
  credentials,
  onEvent,
  onConnectionLost,
}: EventSocketOptions): EventSocket {
  const url = `${apiUrl.replace(/^http/, 'ws')}/events`;
  let currentConnection: Connection | null = null;
  let failureCount = 0;
  /** The timeout of the current connection, or the delay before the next one. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function isLive(): boolean {
    return currentConnection?.isAuthenticated ?? false;
  }

  function closeConnection(): void {
    const socket = currentConnection?.socket;
    currentConnection = null;
    clearTimeout(timer);
    socket?.close();
  }

  function handleFailure(): void {
    const wasLive = isLive();
    closeConnection();
    restartTimer(startConnection, getReconnectDelayMs(failureCount));
    failureCount += 1;
    if (wasLive) {
      onConnectionLost();
    }
  }

  function handleEvent(connection: Connection, event: ServerEvent): void {
    restartTimer(handleFailure, IDLE_TIMEOUT_MS);
    if (event.type === 'authenticated') {
      connection.isAuthenticated = true;
    } else if (event.type === 'heartbeat') {
      // Only a connection that lasts resets the backoff.
      failureCount = 0;
    }
    onEvent(event);
  }

  function openSocket(connection: Connection, token: string): void {
    const authMessage: AuthMessage = {type: 'auth', token};
    connection.socket = transport.openSocket(url, {
      onOpen() {
        if (connection === currentConnection) {
          connection.socket?.send(JSON.stringify(authMessage));
        }
      },
      onMessage(data) {
        const event = parseEvent(data);
        if (connection === currentConnection && event !== null) {
          handleEvent(connection, event);
        }
      },
      onClose(closeCode) {
        if (connection !== currentConnection) {
          return;
        }
        handleFailure();
        if (closeCode === INVALID_SESSION_CLOSE_CODE) {
          credentials.onUnauthorized(token);
        }
      },
    });
  }

  async function startConnection(): Promise<void> {
    const connection: Connection = {socket: null, isAuthenticated: false};
    currentConnection = connection;
    restartTimer(handleFailure, API_TIMEOUT_MS);
    try {
      const token = await credentials.getToken();
      if (connection === currentConnection) {
        openSocket(connection, token);
      }
    } catch {
      if (connection === currentConnection) {
        handleFailure();
      }
    }
  }

  return {
    open() {
      closeConnection();
      failureCount = 0;
      startConnection();
    },
    close: closeConnection,
    isLive,
  };
}
