import { once } from 'node:events';
import http from 'node:http';

import { createHttpRateSource } from '@/services/httpRateSource';

const clock = { getNow: () => new Date('2027-01-10T01:41:00Z') };

let server;
let requestedUrls;

async function fetchFromServer(handleRequest, options) {
  requestedUrls = [];
  server = http.createServer((request, response) => {
    requestedUrls.push(request.url);
    handleRequest(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const urlTemplate = `http://127.0.0.1:${server.address().port}/{from}?symbols={to}`;
  return createHttpRateSource({ urlTemplate, clock, ...options }).fetchRate('KRW', 'TWD');
}

function respondWith(body, status = 200) {
  return (response) => response.writeHead(status).end(body);
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

test.each([
  '{"rate":0.0234}',
  '{"rate":"0.02340"}',
  '{"base":"KRW","rates":{"USD":1,"TWD":2.34e-2}}',
])('reads the unrounded rate from %s', async (body) => {
  expect(await fetchFromServer(respondWith(body))).toEqual({
    pair: 'KRW-TWD',
    rate: '0.0234',
    fetchedAt: '2027-01-10T01:41:00.000Z',
    source: '127.0.0.1',
  });
});

test('makes one request, to the filled-in template', async () => {
  await fetchFromServer(respondWith('{"rate":1}'));

  expect(requestedUrls).toEqual(['/KRW?symbols=TWD']);
});

test.each([
  ['a non-2xx status', respondWith('{"rate":1}', 503)],
  ['bad JSON', respondWith('<html>')],
  ['a null body', respondWith('null')],
  ['a missing pair', respondWith('{"rates":{"USD":1}}')],
  ['a rate of 0', respondWith('{"rate":0}')],
  ['a negative rate', respondWith('{"rate":-1}')],
  ['a hexadecimal rate', respondWith('{"rate":"0x10"}')],
  ['another base currency', respondWith('{"base":"EUR","rates":{"TWD":35}}')],
  ['a dropped connection', (response) => response.destroy()],
])('rejects %s', async (_title, handleRequest) => {
  await expect(fetchFromServer(handleRequest)).rejects.toMatchObject({ code: 'rateUnavailable' });
});

test.each([
  ['sends no headers', () => {}],
  ['stalls in the body', (response) => response.write('{"rate"')],
])('times out when the server %s', async (_title, handleRequest) => {
  await expect(fetchFromServer(handleRequest, { timeoutMs: 100 })).rejects.toMatchObject({
    code: 'rateTimeout',
  });
});

test('explains that no URL is configured', async () => {
  const rateSource = createHttpRateSource({ urlTemplate: '', clock });

  await expect(rateSource.fetchRate('USD', 'TWD')).rejects.toMatchObject({
    code: 'rateNotConfigured',
  });
});
