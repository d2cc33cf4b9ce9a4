import { join } from 'node:path';
import { createFunctions } from '@functions/create-functions';
import { initializeApp } from 'firebase-admin/app';
import { CLIENT_ADDRESS_HEADER, HOST } from '../addresses';
import { readSettings } from './settings';

const backendDirectory = join(__dirname, '../..');

module.exports = createFunctions({
  app: initializeApp(),
  datasetDirectory: readSettings(backendDirectory).datasetDirectory,
  getNowMs: () => Date.now() + readSettings(backendDirectory).clockOffsetMs,
  getClientAddress: (request) => request.get(CLIENT_ADDRESS_HEADER) ?? HOST,
  getHashKey: () => 'emulator',
});
