import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import axios from 'axios';
import express from 'express';
import { JsonReply } from './json-reply';

let server: Server;

// The deployed Functions Framework disables Express's ETags, and the emulator does not.
beforeAll(async () => {
  const app = express().disable('etag');
  app.use((request, response) => new JsonReply({ path: request.path }).sendTo(request as never, response));
  await once((server = app.listen(0, '127.0.0.1')), 'listening');
});
afterAll(() => server.close().closeAllConnections());

function fetchPath(path: string, etag?: string) {
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`;
  return axios.get(url, { headers: { 'If-None-Match': etag }, validateStatus: null });
}

it.each([
  ['the same body', '/first', 304],
  ['another body', '/second', 200],
])('answers a request with the ETag of %s', async (_, path, expectedStatus) => {
  const { headers } = await fetchPath('/first');
  expect((await fetchPath(path, headers.etag)).status).toBe(expectedStatus);
});
