import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createCoachClient } from '../../frontend/api/coachClient';
import { CoachLimitError } from '../../frontend/domain/coach';

// The React Native build of axios needs XMLHttpRequest, which Jest lacks.
jest.mock('axios', () => jest.requireActual('../../node_modules/axios/dist/node/axios.cjs'));

const REQUEST = { text: 'Hello' };
const REPLY = { reply: 'Hi', suggestedSessionIds: ['slow-body-scan'] };

let server;
let baseUrl;
let receivedRequests;

function respondWith(status, body, headers) {
  server.on('request', async (request, response) => {
    receivedRequests.push({ method: request.method, url: request.url, body: await json(request) });
    response.writeHead(status, headers).end(JSON.stringify(body));
  });
}

function sendRequest(signal) {
  return createCoachClient({ baseUrl, isRelease: false }).sendMessage(REQUEST, signal);
}

beforeEach(async () => {
  jest.useRealTimers();
  receivedRequests = [];
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${server.address().port}/`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('posts the request as JSON and resolves to the reply', async () => {
  respondWith(200, REPLY);
  await expect(sendRequest()).resolves.toEqual(REPLY);
  expect(receivedRequests).toEqual([{ method: 'POST', url: '/coach/messages', body: REQUEST }]);
});

test.each([
  [{ 'Retry-After': '3600' }, 3600],
  [{}, null],
])('429 with headers %j is a limit with retryAfterSec %s', async (headers, retryAfterSec) => {
  respondWith(429, { error: 'limit' }, headers);
  await expect(sendRequest()).rejects.toMatchObject({ name: CoachLimitError.name, retryAfterSec });
});

test.each([413, 422, 502, 503])('%i is a failure and not a limit', async (status) => {
  respondWith(status, { error: 'other' });
  await expect(sendRequest()).rejects.toMatchObject({ name: 'AxiosError', status });
});

test.each(['<html>Sign in to Wi-Fi</html>', { ...REPLY, reply: ' ' }, { reply: 'Hi' }])(
  '200 with the body %j is a failure',
  async (body) => {
    respondWith(200, body);
    await expect(sendRequest()).rejects.toMatchObject({ name: 'ZodError' });
  },
);

test('the signal aborts an unanswered request', async () => {
  const controller = new AbortController();
  server.on('request', () => controller.abort());
  await expect(sendRequest(controller.signal)).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});

test('a release sends nothing to an http: address', async () => {
  respondWith(200, REPLY);
  const client = createCoachClient({ baseUrl, isRelease: true });
  await expect(client.sendMessage(REQUEST)).rejects.toThrow('baseUrl must be an https: URL');
  expect(receivedRequests).toEqual([]);
});

test.each([
  ['https://localhost', true],
  ['http://localhost', false],
  ['localhost', false],
  ['https://', false],
  ['', false],
  [undefined, false],
])('in a release, baseUrl %j gives isConfigured %s', (url, expectedIsConfigured) => {
  const client = createCoachClient({ baseUrl: url, isRelease: true });
  expect(client.isConfigured).toBe(expectedIsConfigured);
});
