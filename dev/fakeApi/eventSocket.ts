import type {AuthMessage, ServerEvent} from '@/api/types';
import type {Socket, SocketListener} from '@/services/Transport';

import type {FakeAuth} from './FakeAuth';
import type {FakeStore, StoreListener} from './FakeStore';

const HEARTBEAT_INTERVAL_MS = 15_000;
const NORMAL_CLOSE_CODE = 1000;
const INVALID_SESSION_CLOSE_CODE = 4401;

/** The server side of one /events connection. Callbacks are asynchronous and in order. */
export function acceptEventSocket(
  auth: FakeAuth,
  listener: SocketListener,
): Socket {
  let store: FakeStore | undefined;
  let heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  let isOpen = true;

  const storeListener: StoreListener = {
    onEvent: sendEvent,
    onSessionsRevoked: () => closeSocket(INVALID_SESSION_CLOSE_CODE),
  };

  function sendEvent(event: ServerEvent): void {
    Promise.resolve().then(() => listener.onMessage(JSON.stringify(event)));
  }

  function closeSocket(closeCode: number): void {
    if (isOpen) {
      isOpen = false;
      clearInterval(heartbeatTimer);
      store?.listeners.delete(storeListener);
      Promise.resolve().then(() => listener.onClose(closeCode));
    }
  }

  function authenticateSocket({token}: AuthMessage): void {
    store = auth.findIdentity(token)?.store;
    if (store === undefined) {
      closeSocket(INVALID_SESSION_CLOSE_CODE);
      return;
    }
    store.listeners.add(storeListener);
    sendEvent({type: 'authenticated'});
    heartbeatTimer = setInterval(
      () => sendEvent({type: 'heartbeat'}),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  Promise.resolve().then(() => listener.onOpen());
  return {
    send(data) {
      if (isOpen && store === undefined) {
        authenticateSocket(JSON.parse(data));
      }
    },
    close: () => closeSocket(NORMAL_CLOSE_CODE),
  };
}
