import { EMULATOR_PORTS } from '@darbak/core/emulator-ports';
import axios from 'axios';
import { HOST, PROJECT_ID } from '../addresses';

const AUTH_URL = `http://${HOST}:${EMULATOR_PORTS.auth}`;
const FIRESTORE_URL = `http://${HOST}:${EMULATOR_PORTS.firestore}`;

export async function createUser(login: {
  email: string;
  password: string;
}): Promise<{ uid: string; idToken: string }> {
  const url = `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator`;
  const { data } = await axios.post(url, { ...login, returnSecureToken: true });
  return { uid: data.localId, idToken: data.idToken };
}

export async function clearEmulatorData(): Promise<void> {
  await axios.delete(`${FIRESTORE_URL}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`);
  await axios.delete(`${AUTH_URL}/emulator/v1/projects/${PROJECT_ID}/accounts`);
}
