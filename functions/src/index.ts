import { join } from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { defineSecret } from 'firebase-functions/params';
import { setGlobalOptions } from 'firebase-functions/v2';
import { createFunctions } from './create-functions';
import { getForwardedAddress } from './http/client-address';

const hashKey = defineSecret('HASH_KEY');
setGlobalOptions({ secrets: [hashKey] });

module.exports = createFunctions({
  app: initializeApp(),
  datasetDirectory: join(__dirname, '../data'),
  getNowMs: Date.now,
  getClientAddress: getForwardedAddress,
  getHashKey: () => hashKey.value(),
});
