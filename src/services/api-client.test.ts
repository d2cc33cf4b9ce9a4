import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { deleteAccountEndpoint } from '@darbak/core/api/account';
import { createApiClient } from './api-client';

const READ_ENDPOINT = { ...deleteAccountEndpoint, requiresIdentity: false };
const server = createServer();
beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

function createClient(listener: RequestListener) {
  server.removeAllListeners('request').on('request', listener);
  return createApiClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, {
    getNowMs: () => 0,
    getMonotonicMs: () => 0,
  });
}

it.each<[string, string, RequestListener]>([
  ['a refusal', 'rate_limited', (_, response) => response.writeHead(429).end('{"error":"","code":"rate_limited"}')],
  ["a captive portal's page", 'unreachable', (_, response) => response.end('<html></html>')],
  ['a dropped connection', 'unreachable', (_, response) => response.destroy()],
])('maps %s to the code %s', async (_, code, listener) => {
  await expect(createClient(listener).call(deleteAccountEndpoint, {})).rejects.toMatchObject({ code });
});

it('gives up after timeoutMs', async () => {
  const call = createClient(() => {}).call(deleteAccountEndpoint, {}, { timeoutMs: 50 });
  await expect(call).rejects.toMatchObject({ code: 'unreachable' });
});

it('answers a read from its second attempt after a timeout', async () => {
  const listener = jest.fn((_request, response) => response.end('{}')).mockImplementationOnce(() => {});
  await expect(createClient(listener).call(READ_ENDPOINT, {}, { timeoutMs: 1000 })).resolves.toEqual({});
});

it.each([
  ['a read', READ_ENDPOINT, 2],
  ['a write', deleteAccountEndpoint, 1],
])('limits the attempts at %s that keeps timing out', async (_, endpoint, expectedCount) => {
  const listener = jest.fn();
  await expect(createClient(listener).call(endpoint, {}, { timeoutMs: 500 })).rejects.toThrow();
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  [true, 'Bearer token'],
  [false, undefined],
])('with requiresIdentity %s, sends Authorization %s', async (requiresIdentity, expected) => {
  const listener = jest.fn((_request, response) => response.end('{}'));
  await createClient(listener).call(
    { ...deleteAccountEndpoint, requiresIdentity },
    {},
    { credentials: { idToken: 'token' } },
  );
  expect(listener.mock.calls[0][0].headers.authorization).toBe(expected);
});

it("corrects the device's clock by the server's time", async () => {
  const client = createClient((_, response) => response.setHeader('x-server-time', '2027-01-10T00:00:00Z').end('{}'));
  await client.call(deleteAccountEndpoint, {});
  expect(client.getServerNowMs()).toBe(Date.parse('2027-01-10T00:00:00Z'));
});

it("corrects the device's clock by the time on a refusal", async () => {
  const client = createClient((_, response) =>
    response.writeHead(410, { 'x-server-time': '2027-01-10T00:00:00Z' }).end('{}'),
  );
  await client.call(deleteAccountEndpoint, {}).catch(() => {});
  expect(client.getServerNowMs()).toBe(Date.parse('2027-01-10T00:00:00Z'));
});

it("bypasses the system's HTTP cache", async () => {
  const listener = jest.fn((_request, response) => response.end('{}'));
  await createClient(listener).call({ ...deleteAccountEndpoint, method: 'GET' }, {});
  expect(listener.mock.calls[0][0].headers['cache-control']).toBe('no-cache');
});
