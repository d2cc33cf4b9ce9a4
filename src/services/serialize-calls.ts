import { noop } from 'es-toolkit';
import type { Services } from './services';

/** Returns a function that starts each call only after the previous one on the same `services` has settled. */
export function serializeCalls<Args extends unknown[]>(
  run: (services: Services, ...args: Args) => Promise<void>,
): (services: Services, ...args: Args) => Promise<void> {
  const previousCalls = new WeakMap<Services, Promise<void>>();
  return (services, ...args) => {
    const call = Promise.resolve(previousCalls.get(services)).then(() => run(services, ...args));
    previousCalls.set(services, call.catch(noop));
    return call;
  };
}
