import { join } from 'node:path';
import { GUEST_ID_HEADER } from '@darbak/core/api/endpoint';
import { createFunctions } from '@functions/create-functions';
import { initializeApp } from 'firebase-admin/app';
import { readSettings } from './settings';

const backendDirectory = join(__dirname, '../..');

module.exports = createFunctions({
  app: initializeApp(),
  datasetDirectory: readSettings(backendDirectory).datasetDirectory,
  getNowMs: () => Date.now() + readSettings(backendDirectory).clockOffsetMs,
  // Every local client has the loopback address, so each identity gets its own unless the request names one.
  getClientAddress: (request) =>
    request.get('X-Forwarded-For') ?? request.get(GUEST_ID_HEADER) ?? request.get('Authorization') ?? '',
  getHashKey: () => 'emulator',
});
