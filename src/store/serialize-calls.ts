import { noop } from 'es-toolkit';

/** Returns a function whose calls run one after another, for work that several triggers can start at once. */
export function serializeCalls<Args extends unknown[]>(
  run: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  let previousCall = Promise.resolve();
  return (...args) => {
    const call = previousCall.then(() => run(...args));
    previousCall = call.catch(noop);
    return call;
  };
}
