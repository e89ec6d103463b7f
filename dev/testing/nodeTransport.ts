import WebSocket from 'ws';

import type {Transport} from '@/services/Transport';

/** Real HTTP and WebSocket connections from Node. */
export function createNodeTransport(): Transport {
  return {
    fetch: request => fetch(request),
    openSocket(url, listener) {
      const socket = new WebSocket(url)
        .on('open', () => listener.onOpen())
        .on('message', data => listener.onMessage(String(data)))
        .on('close', closeCode => listener.onClose(closeCode))
        // A close event follows each error; without a listener, ws throws.
        .on('error', () => {});
      return {send: data => socket.send(data), close: () => socket.close()};
    },
  };
}
