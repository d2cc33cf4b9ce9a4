/** An account that exists only in the Auth emulator. */
export const TEST_LOGIN = { email: 'driver@darbak.test', password: 'darbak-test-1' };
