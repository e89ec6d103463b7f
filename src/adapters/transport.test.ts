import {createTransport} from './transport';

function openSocket() {
  const webSocket = {send: jest.fn(), close: jest.fn()};
  global.WebSocket = jest.fn(() => webSocket);
  const listener = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  const socket = createTransport().openSocket('wss://api.test', listener);
  return {webSocket, listener, socket};
}

it('passes a request to fetch', async () => {
  const request = new Request('https://api.test/session');
  const response = new Response('{}');
  jest.spyOn(global, 'fetch').mockResolvedValue(response);

  expect(await createTransport().fetch(request)).toBe(response);
  expect(fetch).toHaveBeenCalledWith(request);
});

it('forwards the open, message and close events', () => {
  const {webSocket, listener} = openSocket();

  webSocket.onopen();
  webSocket.onmessage({data: '{"type":"heartbeat"}'});
  webSocket.onclose({code: 4401});

  expect(listener.onOpen).toHaveBeenCalledTimes(1);
  expect(listener.onMessage).toHaveBeenCalledWith('{"type":"heartbeat"}');
  expect(listener.onClose).toHaveBeenCalledWith(4401);
});

it('sends a message', () => {
  const {webSocket, socket} = openSocket();

  socket.send('{"type":"auth"}');

  expect(webSocket.send).toHaveBeenCalledWith('{"type":"auth"}');
});

it('closes a socket that opens after close()', () => {
  const {webSocket, listener, socket} = openSocket();

  socket.close();
  webSocket.onopen();

  expect(webSocket.close).toHaveBeenCalledTimes(2);
  expect(listener.onOpen).not.toHaveBeenCalled();
});
