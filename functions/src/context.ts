import { once } from 'es-toolkit';
import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/v2/https';
import { openDataset, type Dataset } from './dataset/dataset';

/** What each entry point passes to the handlers. */
export interface Environment {
  app: App;
  datasetDirectory: string;
  getNowMs(): number;
  getClientAddress(request: Request): string;
  /** The secret key of every stored hash of an identity or a network address. */
  getHashKey(): string;
}

export interface Context extends Environment {
  firestore: Firestore;
  auth: Auth;
  getDataset(): Dataset;
}

export function createContext(environment: Environment): Context {
  return {
    ...environment,
    firestore: getFirestore(environment.app),
    auth: getAuth(environment.app),
    getDataset: once(() => openDataset(environment.datasetDirectory)),
  };
}
