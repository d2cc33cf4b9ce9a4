/** The default ports of the Firebase emulators, which a development build connects to. */
export const EMULATOR_PORTS = { functions: 5001, firestore: 8080, auth: 9099 };
