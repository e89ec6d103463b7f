import {advanceTime} from '../../dev/testing/fakeTime';
import {createApiClient} from './apiClient';
import {ApiError, NetworkError} from './ApiError';

function setUpClient(fetch, signal?) {
  const onUnauthorized = jest.fn();
  const onReachability = jest.fn();
  const api = createApiClient({
    apiUrl: 'https://api.gatebook.test/v1',
    transport: {fetch, openSocket: jest.fn()},
    credentials: {getToken: async () => 'token-1', onUnauthorized},
    onReachability,
    signal,
  });
  return {api, onUnauthorized, onReachability};
}

function replyWithError(status, errorCode, headers = {}) {
  return async () =>
    Response.json({errorCode, message: 'Refused'}, {status, headers});
}

const createStalledFetch = () => jest.fn(() => new Promise(() => {}));

beforeEach(() => jest.useFakeTimers());

async function captureListRequest() {
  const fetch = jest.fn(async () => Response.json({gateCodes: [], cursor: 7}));
  await setUpClient(fetch).api.listGateCodes(7);
  return fetch.mock.calls[0][0];
}

it('keeps the path of apiUrl', async () => {
  const request = await captureListRequest();
  expect(request.url).toBe('https://api.gatebook.test/v1/gatecodes?since=7');
});

it('sends the token as a Bearer header', async () => {
  const request = await captureListRequest();
  expect(request.headers.get('Authorization')).toBe('Bearer token-1');
});

it.each([
  ['a request', 10_000, api => api.getSession()],
  ['an upload', 60_000, api => api.uploadImage(new Blob(['map']))],
])('aborts %s after %d ms', async (_name, timeoutMs, sendRequest) => {
  const fetch = createStalledFetch();
  const error = sendRequest(setUpClient(fetch).api).catch(reason => reason);
  await advanceTime(timeoutMs - 1);
  const {signal} = fetch.mock.calls[0][0];
  expect(signal.aborted).toBe(false);

  await advanceTime(1);
  expect(signal.aborted).toBe(true);
  expect(await error).toBeInstanceOf(NetworkError);
});

it('times out on a body that stalls after the headers', async () => {
  const {api} = setUpClient(async () => new Response(new ReadableStream()));
  const error = api.getSession().catch(reason => reason);
  await advanceTime(10_000);
  expect(await error).toBeInstanceOf(NetworkError);
});

it('does not report a cancelled request as unreachable', async () => {
  const controller = new AbortController();
  const {api, onReachability} = setUpClient(
    createStalledFetch(),
    controller.signal,
  );
  const request = api.getSession();
  controller.abort();
  await expect(request).rejects.toThrow(NetworkError);
  expect(onReachability).not.toHaveBeenCalled();
});

it.each([
  ['an HTML page', () => new Response('<html></html>')],
  ['an empty 200', () => new Response('')],
  ['foreign JSON', () => Response.json({captive: true})],
  ['a foreign 401', () => Response.json({detail: 'Sign in'}, {status: 401})],
  ['a 500', replyWithError(500, 'internal_error')],
])('treats %s as a network error', async (_name, reply) => {
  const {api, onUnauthorized, onReachability} = setUpClient(async () =>
    reply(),
  );
  await expect(api.listProperties(null)).rejects.toThrow(NetworkError);
  expect(onReachability.mock.calls).toEqual([[false]]);
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('does not take an empty 200 for a completed deletion', async () => {
  const {api} = setUpClient(async () => new Response(''));
  await expect(api.deleteProperty('id')).rejects.toThrow(NetworkError);
});

it("reports the API's refusal as reachable", async () => {
  const {api, onReachability} = setUpClient(replyWithError(404, 'not_found'));
  await expect(api.deleteProperty('id')).rejects.toThrow(ApiError);
  expect(onReachability.mock.calls).toEqual([[true]]);
});

it('converts Retry-After to milliseconds', async () => {
  const {api} = setUpClient(
    replyWithError(429, 'too_many_attempts', {'Retry-After': '90'}),
  );
  await expect(api.unlock('DRIVER1')).rejects.toMatchObject({
    retryAfterMs: 90_000,
  });
});

it('names the rejected token on a 401', async () => {
  const {api, onUnauthorized} = setUpClient(
    replyWithError(401, 'invalid_session'),
  );
  await expect(api.getSession()).rejects.toThrow(ApiError);
  expect(onUnauthorized).toHaveBeenCalledWith('token-1');
});
