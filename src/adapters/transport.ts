import type {Socket, SocketListener, Transport} from '@/services/Transport';

function openSocket(url: string, listener: SocketListener): Socket {
  const webSocket = new WebSocket(url);
  let isCloseRequested = false;

  webSocket.onopen = () => {
    // Android ignores close() while the socket is connecting.
    if (isCloseRequested) {
      webSocket.close();
    } else {
      listener.onOpen();
    }
  };
  webSocket.onmessage = event => listener.onMessage(String(event.data));
  // A close event follows every error event, so onerror needs no handler.
  webSocket.onclose = event => listener.onClose(Number(event.code));

  return {
    send: data => webSocket.send(data),
    close: () => {
      isCloseRequested = true;
      webSocket.close();
    },
  };
}

export function createTransport(): Transport {
  return {fetch: request => fetch(request), openSocket};
}
