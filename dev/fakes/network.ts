import type {Socket, SocketListener, Transport} from '@/services/Transport';

export type Fault =
  /** Requests reject at once, and sockets close. */
  | 'offline'
  /** Requests never arrive or settle, and sockets go silent without closing. */
  | 'timeout'
  /** A 503 in the API's error format. */
  | 'serverError'
  /** A captive portal's page, with FaultOptions.status. */
  | 'htmlReply'
  /** The server applies the request, then the connection breaks. */
  | 'lostResponse'
  /** The server applies the request at once; the response takes FaultOptions.delayMs. */
  | 'delayedResponse'
  /** The request takes FaultOptions.delayMs to arrive, even if it is aborted meanwhile. */
  | 'delayedRequest';

interface FaultOptions {
  /** A prefix of "METHOD /path", such as "PUT /gatecodes". Sockets are "WS /events". */
  route?: string;
  /** The number of requests affected. The default is all, until the next setFault. */
  count?: number;
  delayMs?: number;
  status?: number;
}

/** One device's link to a server, with switchable failures. */
export interface FakeNetwork extends Transport {
  /** Replaces the current fault; null removes it. */
  setFault(fault: Fault | null, options?: FaultOptions): void;
  /** Closes the open sockets as a broken connection does. */
  dropSockets(): void;
  /** Every attempted request and socket as "METHOD /path?query", oldest first. */
  requestLog: string[];
}

const SOCKET_ROUTE = 'WS /events';
const ABNORMAL_CLOSE_CODE = 1006;
const DEFAULT_DELAY_MS = 1_000;
const FAULTS_THAT_REFUSE_SOCKETS: (Fault | null)[] = [
  'offline',
  'serverError',
  'htmlReply',
];

function sleep(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

async function fetchWithFault(
  transport: Transport,
  request: Request,
  fault: Fault | null,
  {delayMs = DEFAULT_DELAY_MS, status = 200}: FaultOptions,
): Promise<Response> {
  switch (fault) {
    case null:
      return transport.fetch(request);
    case 'offline':
      throw new TypeError('Network request failed');
    case 'timeout':
      return new Promise(() => {});
    case 'serverError':
      return Response.json(
        {errorCode: 'service_unavailable', message: 'Service is unavailable'},
        {status: 503},
      );
    case 'htmlReply':
      return new Response('<!doctype html><h1>Sign in to Wi-Fi</h1>', {
        status,
        headers: {'Content-Type': 'text/html'},
      });
    case 'lostResponse':
      await transport.fetch(request);
      throw new TypeError('Network request failed');
    case 'delayedResponse': {
      const response = await transport.fetch(request);
      await sleep(delayMs);
      return response;
    }
    case 'delayedRequest':
      await sleep(delayMs);
      return transport.fetch(new Request(request, {signal: null}));
  }
}

/** Wraps the fake API server's transport, or a real one. */
export function createFakeNetwork(transport: Transport): FakeNetwork {
  const requestLog: string[] = [];
  const dropFunctions = new Set<() => void>();
  let fault: Fault | null = null;
  let options: FaultOptions = {};

  function getFault(route: string): Fault | null {
    return route.startsWith(options.route ?? '') ? fault : null;
  }

  function consumeFault(route: string): Fault | null {
    requestLog.push(route);
    const routeFault = getFault(route);
    if (routeFault !== null && options.count !== undefined) {
      options = {...options, count: options.count - 1};
      fault = options.count === 0 ? null : fault;
    }
    return routeFault;
  }

  function dropSockets(): void {
    [...dropFunctions].forEach(dropSocket => dropSocket());
  }

  function openSocket(url: string, listener: SocketListener): Socket {
    const isRefused = FAULTS_THAT_REFUSE_SOCKETS.includes(
      consumeFault(SOCKET_ROUTE),
    );
    // Once a message is lost, no later one may arrive: a socket delivers in order.
    let isStalled = false;

    function deliverIfOpen(callback: () => void): void {
      isStalled ||= getFault(SOCKET_ROUTE) === 'timeout';
      if (!isStalled && dropFunctions.has(dropSocket)) {
        callback();
      }
    }

    function closeSocket(closeCode: number): void {
      if (dropFunctions.delete(dropSocket)) {
        socket?.close();
        Promise.resolve().then(() => listener.onClose(closeCode));
      }
    }

    function dropSocket(): void {
      closeSocket(ABNORMAL_CLOSE_CODE);
    }

    dropFunctions.add(dropSocket);
    const socket = isRefused
      ? null
      : transport.openSocket(url, {
          onOpen: () => deliverIfOpen(() => listener.onOpen()),
          onMessage: data => deliverIfOpen(() => listener.onMessage(data)),
          onClose: closeCode => deliverIfOpen(() => closeSocket(closeCode)),
        });
    if (isRefused) {
      dropSocket();
    }
    return {
      send: data => deliverIfOpen(() => socket?.send(data)),
      close: dropSocket,
    };
  }

  return {
    requestLog,
    dropSockets,
    openSocket,
    fetch(request) {
      const {pathname, search} = new URL(request.url);
      const routeFault = consumeFault(`${request.method} ${pathname}${search}`);
      return fetchWithFault(transport, request, routeFault, options);
    },
    setFault(nextFault, nextOptions = {}) {
      fault = nextFault;
      options = nextOptions;
      if (getFault(SOCKET_ROUTE) === 'offline') {
        dropSockets();
      }
    },
  };
}
